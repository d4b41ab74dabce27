import { StyleSheet, View } from 'react-native';
import { STUDIO_BLOCK_TYPES } from '../../constants/studio';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

/** The builder's bottom bar, which adds a block of each type. It is a Screen's footer. */
export default function BlockBar({ isDisabled, onAdd }) {
  return (
    <View style={styles.bar}>
      {Object.entries(STUDIO_BLOCK_TYPES).map(([type, { label, icon: Icon }]) => (
        <Touchable
          key={type}
          label={`Add ${label}`}
          isDisabled={isDisabled}
          requiresConnection
          onPress={() => onAdd(type)}
          style={styles.item}
        >
          <Icon size={22} color={COLORS.primaryText} />
          <AppText variant="label" maxFontSizeMultiplier={1.1}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: -SPACING.gutter,
    marginVertical: -SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderColor: COLORS.border,
  },
  item: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
});
