import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { COLORS } from '../../constants/theme';
import Waveform from '../ui/Waveform';

const PEAK_COUNT = 90;
const PLAYED_FRACTION = 0.62;

// Decoration, not audio: three swells with a ripple on top.
const PEAKS = Array.from({ length: PEAK_COUNT }, (_, index) => {
  const swell = Math.abs(Math.sin((3 * Math.PI * index) / PEAK_COUNT));
  return (0.2 + 0.8 * swell) * (0.78 + 0.22 * Math.sin(index * 1.9) * Math.cos(index * 0.7));
});

export default function BrandWaveform() {
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(PLAYED_FRACTION, { duration: 600 }));
  }, [progress]);
  return (
    <Waveform
      peaks={PEAKS}
      progress={progress}
      height={height * 0.17}
      playedColor={COLORS.primaryText}
    />
  );
}
