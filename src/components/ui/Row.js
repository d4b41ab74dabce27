import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from './AppText';
import IconCircle from './IconCircle';
import Touchable from './Touchable';

/**
 * A list row. `leading` (or `icon` and `tint`), `trailing` and `children` are part of its press
 * area. `leadingAction` and `action` are controls of their own, which screen readers reach apart.
 */
export default function Row({
  title,
  titleColor,
  titleLineCount = 2,
  subtitle,
  icon,
  tint,
  leading,
  trailing,
  leadingAction,
  action,
  hasChevron,
  children,
  ...touchableProps
}) {
  const Content = touchableProps.onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      {leadingAction}
      <Content {...touchableProps} style={styles.content}>
        {icon ? <IconCircle icon={icon} tint={tint} /> : leading}
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={titleColor} numberOfLines={titleLineCount}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" numberOfLines={3}>
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing ? <View>{trailing}</View> : null}
        {hasChevron ? <ChevronRight size={18} color={COLORS.textMuted} /> : null}
      </Content>
      {action ? <View>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
});
