import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { COLORS } from '../../constants/theme';

export default function Glow() {
  const gradientId = useId();
  return (
    <View style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx="85" cy="0" r="90" gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={COLORS.primary} stopOpacity={0.42} />
            <Stop offset="1" stopColor={COLORS.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 360, pointerEvents: 'none' },
});
