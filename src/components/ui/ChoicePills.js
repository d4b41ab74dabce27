import { StyleSheet } from 'react-native';
import Button from './Button';
import ChoiceScroller from './ChoiceScroller';
import Stack from './Stack';

/**
 * One choice among more options than Segments can hold. The pills wrap, or scroll sideways.
 *
 * @param {{ value: any, label: string, icon?: Function }[]} props.options
 */
export default function ChoicePills({ options, value, onChange, isScrollable }) {
  const selectedIndex = options.findIndex((option) => option.value === value);
  const pills = options.map((option, index) => (
    <Button
      key={index}
      role="radio"
      aria-checked={index === selectedIndex}
      label={option.label}
      icon={option.icon}
      variant={index === selectedIndex ? 'primary' : 'secondary'}
      isCompact
      onPress={() => onChange(option.value)}
      style={!isScrollable && styles.wrappingPill}
    />
  ));
  return isScrollable ? (
    <ChoiceScroller selectedIndex={selectedIndex}>{pills}</ChoiceScroller>
  ) : (
    <Stack role="radiogroup" isRow isWrapping gap="sm">
      {pills}
    </Stack>
  );
}

const styles = StyleSheet.create({
  wrappingPill: { maxWidth: '100%' },
});
