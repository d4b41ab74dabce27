import { StyleSheet, View } from 'react-native';
import { applyOpacity, COLORS, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { updateChannel } from '../../utils/mixing/mixContent';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';
import LevelMeter from './LevelMeter';
import { TRACK_HEADER_WIDTH } from './useViewport';
import { useWorkstation } from './WorkstationContext';

const SWITCHES = [
  { name: 'isMuted', label: 'Mute', activeColor: COLORS.danger },
  { name: 'isSoloed', label: 'Solo', activeColor: COLORS.highlight },
];
const SWITCH_HIT_SLOP = { top: 6, bottom: 10, left: 4, right: 4 };

export default function TrackHeader({ track, color, isSelected, onPress }) {
  const { editor } = useWorkstation();
  return (
    <View
      style={[styles.header, { backgroundColor: applyOpacity(color, isSelected ? 0.24 : 0.09) }]}
    >
      <Touchable label={`${track.name} controls`} onPress={onPress} style={styles.nameButton}>
        <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {track.name}
        </AppText>
      </Touchable>
      {SWITCHES.map(({ name, label, activeColor }, index) => (
        <Touchable
          key={name}
          role="switch"
          label={`${label} ${track.name}`}
          aria-checked={track[name]}
          hitSlop={SWITCH_HIT_SLOP}
          onPress={() => editor.applyEdit(updateChannel, track.id, { [name]: !track[name] })}
          style={[
            styles.switch,
            { left: SPACING.lg + index * TOUCH_TARGET_SIZE },
            track[name] && { backgroundColor: activeColor },
          ]}
        >
          <AppText
            variant="label"
            color={track[name] ? COLORS.background : COLORS.text}
            maxFontSizeMultiplier={1.3}
          >
            {label[0]}
          </AppText>
        </Touchable>
      ))}
      <LevelMeter channelId={track.id} style={styles.meter} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { width: TRACK_HEADER_WIDTH },
  nameButton: {
    flex: 1,
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  switch: {
    position: 'absolute',
    bottom: 10,
    width: 36,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
    backgroundColor: COLORS.fill,
  },
  meter: { position: 'absolute', top: 10, right: 5, bottom: 10 },
});
