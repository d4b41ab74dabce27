import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Stack from '../ui/Stack';

/** Pills of which any number can be on, for a card's labels or assignees. */
export default function CardChoices({ title, options, values = [], onChange, children }) {
  return (
    <Stack gap="sm">
      <AppText variant="caption">{title}</AppText>
      <Stack isRow isWrapping gap="sm">
        {options.map(({ value, label }) => {
          const isChecked = values.includes(value);
          const otherValues = values.filter((otherValue) => otherValue !== value);
          return (
            <Button
              key={value}
              role="checkbox"
              aria-checked={isChecked}
              label={label}
              icon={isChecked ? Check : undefined}
              variant={isChecked ? 'primary' : 'secondary'}
              isCompact
              onPress={() => onChange(isChecked ? otherValues : [...values, value])}
              style={styles.pill}
            />
          );
        })}
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%' },
});
