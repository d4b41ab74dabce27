import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { encode } from 'uqr';
import { COLORS, RADII } from '../../constants/theme';

const QUIET_ZONE_MODULE_COUNT = 4;

export default function QrCode({ value, label, size = 220 }) {
  const { data, size: moduleCount } = encode(value, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  const pathData = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={pathData} fill={COLORS.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADII.lg, backgroundColor: COLORS.white },
});
