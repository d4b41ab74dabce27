import { StyleSheet, View } from 'react-native';
import { applyOpacity, COLORS, RADII, SPACING } from '../../constants/theme';
import Touchable from '../ui/Touchable';

/** The round red button. Other props go to Touchable. */
export default function RecordButton({ isRecording, isCompact, ...touchableProps }) {
  return (
    <Touchable
      label={isRecording ? 'Stop recording' : 'Record a take'}
      {...touchableProps}
      style={[styles.ring, isCompact && styles.compactRing]}
    >
      <View
        style={[styles.core, isCompact && styles.compactCore, isRecording && styles.stopCore]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 84,
    height: 84,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: COLORS.white,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.background,
    boxShadow: `0 0 36px ${applyOpacity(COLORS.recording, 0.35)}`,
  },
  compactRing: { width: 68, height: 68, marginVertical: SPACING.md },
  core: { width: 66, height: 66, borderRadius: RADII.pill, backgroundColor: COLORS.recording },
  compactCore: { width: 52, height: 52 },
  stopCore: { width: 32, height: 32, borderRadius: RADII.sm },
});
