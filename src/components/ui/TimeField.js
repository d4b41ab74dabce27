import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { useSheet } from '../../hooks/useSheet';
import AppText from './AppText';
import Button from './Button';
import PickerField from './PickerField';
import Sheet from './Sheet';

const formatTwoDigits = (number) => String(number).padStart(2, '0');
const HOURS = Array.from({ length: 24 }, (_, index) => formatTwoDigits(index));
const MINUTES = Array.from({ length: 12 }, (_, index) => formatTwoDigits(index * 5));

function NumberGrid({ title, options, value, onChange }) {
  return (
    <>
      <AppText variant="overline">{title}</AppText>
      <View role="radiogroup" style={styles.grid}>
        {options.map((option) => (
          <View key={option} style={styles.cell}>
            <Button
              role="radio"
              aria-checked={option === value}
              label={option}
              accessibilityLabel={`${title} ${option}`}
              variant={option === value ? 'primary' : 'secondary'}
              isCompact
              onPress={() => onChange(option)}
              style={styles.option}
            />
          </View>
        ))}
      </View>
    </>
  );
}

/** Picks a time of day. `value` is HH:mm, or null. */
export default function TimeField({ label, value, onChange, ...fieldProps }) {
  const sheet = useSheet();
  const [hour, minute] = value?.split(':') ?? [];
  return (
    <>
      <PickerField
        label={label}
        icon={Clock}
        placeholder="Pick a time"
        valueText={value}
        onPress={sheet.open}
        {...fieldProps}
      />
      <Sheet
        {...sheet.props}
        title={value ? `${label} · ${value}` : label}
        footer={<Button label="Done" onPress={sheet.close} />}
      >
        <NumberGrid
          title="Hour"
          options={HOURS}
          value={hour}
          onChange={(nextHour) => onChange(`${nextHour}:${minute ?? '00'}`)}
        />
        <NumberGrid
          title="Minute"
          options={MINUTES}
          value={minute}
          onChange={(nextMinute) => onChange(`${hour ?? '12'}:${nextMinute}`)}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { width: '16.66%', padding: 2 },
  option: { paddingHorizontal: 0 },
});
