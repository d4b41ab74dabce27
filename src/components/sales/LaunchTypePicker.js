import { StyleSheet } from 'react-native';
import { PRODUCT_TYPES } from '../../constants/productTypes';
import { COLORS } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconCircle from '../ui/IconCircle';
import ScrollContent from '../ui/ScrollContent';
import Stack from '../ui/Stack';

export default function LaunchTypePicker({ onSelect }) {
  return (
    <ScrollContent>
      <AppText role="heading" variant="title">
        What are you launching?
      </AppText>
      <AppText color={COLORS.textMuted}>
        You get a page and a link. Every cent goes to your wallet.
      </AppText>
      <Stack isRow isWrapping>
        {Object.entries(PRODUCT_TYPES).map(([type, { label, description, icon, tint }]) => (
          <Card
            key={type}
            tint={tint}
            label={label}
            accessibilityHint={description}
            onPress={() => onSelect(type)}
            style={styles.tile}
          >
            <IconCircle icon={icon} tint={tint} size={52} />
            <AppText variant="subheading">{label}</AppText>
            <AppText variant="caption">{description}</AppText>
          </Card>
        ))}
      </Stack>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, alignSelf: 'stretch' },
});
