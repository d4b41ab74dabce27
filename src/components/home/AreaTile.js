import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AREAS } from '../../constants/areas';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconCircle from '../ui/IconCircle';
import Stack from '../ui/Stack';

export default function AreaTile({ routeName, summary }) {
  const navigation = useNavigation();
  const { title, icon, tint } = AREAS[routeName];
  return (
    <Card
      tint={tint}
      label={title}
      accessibilityHint={summary}
      onPress={() => navigation.navigate('Areas', { screen: routeName })}
      style={styles.tile}
    >
      <IconCircle icon={icon} tint={tint} />
      <Stack gap="none">
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="caption">{summary}</AppText>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, alignSelf: 'stretch', gap: 10, padding: 14 },
});
