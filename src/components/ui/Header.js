import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import House from 'lucide-react-native/icons/house';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Stack from './Stack';

/**
 * A back button, a title and the screen's actions as children.
 *
 * @param {boolean} [props.isArea] For a tab: a Home button and a large title.
 */
export default function Header({
  title,
  subtitle,
  isArea,
  titleLineCount = isArea || subtitle ? 1 : 2,
  onBack,
  children,
}) {
  const navigation = useNavigation();
  return (
    <Stack isRow gap="sm" style={styles.header}>
      {isArea ? (
        <IconButton icon={House} label="Home" onPress={() => navigation.popTo('Home')} />
      ) : (
        <IconButton
          icon={ChevronLeft}
          label="Back"
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <Stack gap="none" isFlexible style={styles.titles}>
        {title ? (
          <AppText
            role="heading"
            variant={isArea ? 'title' : 'subheading'}
            numberOfLines={titleLineCount}
            adjustsFontSizeToFit={isArea}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  titles: { marginLeft: SPACING.xs },
});
