import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { PROJECT_STAGES } from '../../constants/projects';
import { COLORS, RADII } from '../../constants/theme';
import AppText from '../ui/AppText';
import IconCircle from '../ui/IconCircle';
import Stack from '../ui/Stack';

function Stage({ label, icon, tint, isCompleted, isNext }) {
  const status = (isCompleted && 'done') || (isNext && 'next') || 'not done';
  return (
    <View accessible role="img" aria-label={`${label}: ${status}`} style={styles.stage}>
      <View style={[styles.ring, isNext && { borderColor: tint }]}>
        <IconCircle icon={icon} tint={isCompleted || isNext ? tint : COLORS.textMuted} size={36} />
        {isCompleted ? (
          <View style={styles.badge}>
            <Check size={10} strokeWidth={4} color={COLORS.background} />
          </View>
        ) : null}
      </View>
      <AppText
        variant="label"
        color={isNext ? COLORS.text : COLORS.textMuted}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

export default function StageTrack({ project: { completedStages, nextStep } }) {
  return (
    <Stack isRow gap="none" style={styles.track}>
      {Object.entries(PROJECT_STAGES).map(([stage, appearance]) => (
        <Stage
          key={stage}
          {...appearance}
          isCompleted={completedStages.includes(stage)}
          isNext={stage === nextStep.stage}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { justifyContent: 'space-between' },
  stage: { flexShrink: 1, alignItems: 'center', gap: 2 },
  label: { fontSize: 11 },
  ring: { padding: 2, borderWidth: 2, borderColor: COLORS.background, borderRadius: RADII.pill },
  badge: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.success,
  },
});
