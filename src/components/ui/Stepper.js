import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';
import Stack from './Stack';

/** A count from 1 to `maxValue`. `unit` is the plural noun in the buttons' labels. */
export default function Stepper({ value, maxValue, unit, onChange }) {
  return (
    <Stack isRow gap="xs">
      <IconButton
        icon={Minus}
        label={`Fewer ${unit}`}
        isDisabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="bodyStrong" aria-live="polite" isCentered isTabular style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon={Plus}
        label={`More ${unit}`}
        isDisabled={value >= maxValue}
        onPress={() => onChange(value + 1)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 28 },
});
