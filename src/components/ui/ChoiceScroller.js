import { Children, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** A row of radio controls that scrolls sideways through the gutters, centring the selected one. */
export default function ChoiceScroller({ selectedIndex, children }) {
  const scrollViewRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  const [centersByIndex, setCentersByIndex] = useState({});
  const selectedCenterX = centersByIndex[selectedIndex];

  useEffect(() => {
    if (selectedCenterX) {
      scrollViewRef.current.scrollTo({ x: Math.max(selectedCenterX - windowWidth / 2, 0) });
    }
  }, [selectedCenterX, windowWidth]);

  function recordLayout(index, { x, width }) {
    setCentersByIndex((centers) => ({ ...centers, [index]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" style={styles.row}>
        {Children.map(children, (child, index) => (
          <View onLayout={({ nativeEvent }) => recordLayout(index, nativeEvent.layout)}>
            {child}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
