import { StyleSheet, View } from 'react-native';
import { applyOpacity, COLORS, RADII } from '../../constants/theme';
import Touchable from '../ui/Touchable';

/** The round red button. Other props go to Touchable. */
export default function RecordButton({ isRecording, ...touchableProps }) {
  return (
    <Touchable
      label={isRecording ? 'Stop recording' : 'Record a take'}
      {...touchableProps}
      style={styles.ring}
    >
      <View style={[styles.core, isRecording && styles.stopCore]} />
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
  core: { width: 66, height: 66, borderRadius: RADII.pill, backgroundColor: COLORS.recording },
  stopCore: { width: 32, height: 32, borderRadius: RADII.sm },
});
