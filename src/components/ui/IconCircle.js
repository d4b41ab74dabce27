import { StyleSheet, View } from 'react-native';
import { applyOpacity, COLORS, RADII, TINT_OPACITY } from '../../constants/theme';

export default function IconCircle({ icon: Icon, tint = COLORS.primaryText, size = 44 }) {
  const backgroundColor = applyOpacity(tint, TINT_OPACITY);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon size={Math.round(size * 0.46)} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
