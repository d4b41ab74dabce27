import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDuration } from '../../utils/dates';
import { getCountdown } from '../../utils/sessionTimes';
import AppText from '../ui/AppText';
import Meter from '../ui/Meter';
import Stack from '../ui/Stack';

function formatCountdown({ isOvertime, displayMs }) {
  return `${isOvertime ? '+' : ''}${formatDuration(displayMs)}`;
}

/** The shared clock of a live session. It keeps the screen awake while it is mounted. */
export default function Countdown({ session }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const serverTimeMs = useServerTime();
  const countdown = serverTimeMs === null ? null : getCountdown(session, serverTimeMs);
  const overtimeColor = countdown?.isOvertime ? COLORS.danger : undefined;

  return (
    <Stack gap="sm">
      <Stack accessible role="timer" isRow gap="sm" style={styles.readout}>
        <AppText
          variant="display"
          color={overtimeColor}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.digits}
        >
          {countdown ? formatCountdown(countdown) : '–:––'}
        </AppText>
        <AppText variant="caption" color={overtimeColor}>
          {countdown?.isOvertime ? 'overtime' : 'left'}
        </AppText>
      </Stack>
      <Meter
        label="Session time used"
        fraction={countdown?.elapsedFraction ?? 0}
        color={overtimeColor ?? COLORS.blue}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'baseline' },
  digits: { flexShrink: 1, fontSize: 48, lineHeight: 56 },
});
