import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../constants/theme';
import Button from './Button';
import Stack from './Stack';

/**
 * One choice among more options than Segments can hold. The pills wrap, or scroll sideways.
 *
 * @param {{ value: any, label: string, icon?: Function }[]} props.options
 */
export default function ChoicePills({ options, value, onChange, isScrollable }) {
  const scrollViewRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  const [centersByIndex, setCentersByIndex] = useState({});
  const selectedCenterX = centersByIndex[options.findIndex((option) => option.value === value)];

  useEffect(() => {
    if (selectedCenterX) {
      const x = Math.max(SPACING.gutter + selectedCenterX - windowWidth / 2, 0);
      scrollViewRef.current?.scrollTo({ x });
    }
  }, [selectedCenterX, windowWidth]);

  function recordLayout(index, { x, width }) {
    setCentersByIndex((centers) => ({ ...centers, [index]: x + width / 2 }));
  }

  const pills = (
    <Stack role="radiogroup" isRow isWrapping={!isScrollable} gap="sm">
      {options.map((option, index) => (
        <Button
          key={index}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          variant={option.value === value ? 'primary' : 'secondary'}
          isCompact
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent }) => isScrollable && recordLayout(index, nativeEvent.layout)}
          style={!isScrollable && styles.wrappingPill}
        />
      ))}
    </Stack>
  );
  if (!isScrollable) {
    return pills;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {pills}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingPill: { maxWidth: '100%' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  scrollContent: { paddingHorizontal: SPACING.gutter },
});
