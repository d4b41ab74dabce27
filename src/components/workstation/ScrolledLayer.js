import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ViewportContext } from './useViewport';

/** Its children are positioned in points from the start of the mix, and scroll on the UI thread. */
export default function ScrolledLayer({ children }) {
  const { scrollX, endX } = useContext(ViewportContext);
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <Animated.View style={[styles.layer, { width: endX }, scrollStyle]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
