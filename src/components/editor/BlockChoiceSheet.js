import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useDeferredChoice } from '../../hooks/useDeferredChoice';
import AppText from '../ui/AppText';
import Sheet from '../ui/Sheet';
import Touchable from '../ui/Touchable';

/** A grid of block types. `onChoose` runs once the sheet has gone, so it can take the focus. */
export default function BlockChoiceSheet({ choices, onChoose, ...sheetProps }) {
  const { selectChoice, onDismissed } = useDeferredChoice({
    onClose: sheetProps.onClose,
    onChoose,
  });

  return (
    <Sheet {...sheetProps} onDismissed={onDismissed}>
      <View style={styles.grid}>
        {choices.map((choice) => (
          <View key={choice.label} style={styles.cell}>
            <Touchable
              label={choice.label}
              onPress={() => selectChoice(choice)}
              style={styles.tile}
            >
              <choice.icon size={22} color={choice.tint ?? COLORS.primaryText} />
              <AppText variant="label" isCentered>
                {choice.label}
              </AppText>
            </Touchable>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
});
