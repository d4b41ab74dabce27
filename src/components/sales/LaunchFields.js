import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useController, useWatch } from 'react-hook-form';
import { MAX_MESSAGE_LENGTH } from '../../constants/limits';
import { MAX_PRICE_MINOR, MAX_SEAT_COUNT, PRODUCT_TYPES } from '../../constants/productTypes';
import { requireText } from '../../hooks/useApiForm';
import { formatIsoDate, getDeviceTimeZone } from '../../utils/dates';
import { formatTimeZone } from '../../utils/launchDates';
import { parseSeatCount } from '../../utils/launchForms';
import { formatCount, formatInteger } from '../../utils/text';
import AppText from '../ui/AppText';
import ChoicePills from '../ui/ChoicePills';
import DateField from '../ui/DateField';
import FormTextField from '../ui/FormTextField';
import SectionHeader from '../ui/SectionHeader';
import Stack from '../ui/Stack';
import TimeField from '../ui/TimeField';
import MoneyField from '../wallet/MoneyField';

const PAYMENT_WINDOW_OPTIONS = [1, 3, 7, 14].map((value) => ({
  value,
  label: formatCount(value, 'day'),
}));

function validateSeats(text) {
  const seatCount = parseSeatCount(text);
  const isValid = seatCount === null || (seatCount >= 1 && seatCount <= MAX_SEAT_COUNT);
  return isValid || `Enter a whole number from 1 to ${formatInteger(MAX_SEAT_COUNT)}.`;
}

function ChoiceField({ control, name, label, options }) {
  const { field } = useController({ control, name });
  return (
    <Stack gap="sm">
      <AppText variant="caption">{label}</AppText>
      <ChoicePills options={options} value={field.value} onChange={field.onChange} isScrollable />
    </Stack>
  );
}

function ScheduleFields({ control, dateLabel }) {
  const day = useController({ control, name: 'day', rules: { required: 'Pick a day.' } });
  const time = useController({ control, name: 'time' });
  return (
    <>
      <DateField
        label={dateLabel}
        value={day.field.value}
        onChange={day.field.onChange}
        minDate={formatIsoDate(new Date())}
        error={day.fieldState.error?.message}
      />
      <TimeField
        label="Time"
        hint={formatTimeZone(getDeviceTimeZone())}
        value={time.field.value}
        onChange={time.field.onChange}
      />
    </>
  );
}

/** The fields of a new or an edited launch, for a useApiForm with convertToLaunchValues. */
export default function LaunchFields({ control, type, currencies = [] }) {
  const { dateLabel, seatsLabel, isEvent } = PRODUCT_TYPES[type];
  const currency = useWatch({ control, name: 'currency' });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        rules={requireText('Give it a title.')}
      />
      <MoneyField
        control={control}
        name="price"
        label="Price"
        hint={`In ${currency}, including any tax`}
        currency={currency}
        maxAmountMinor={MAX_PRICE_MINOR}
      />
      {currencies.length > 1 ? (
        <ChoiceField
          control={control}
          name="currency"
          label="Currency of all your launches. You choose it once."
          options={currencies.map((value) => ({ value, label: value }))}
        />
      ) : null}
      <ScheduleFields control={control} dateLabel={dateLabel} />

      <SectionHeader title="Optional" />
      {isEvent ? (
        <FormTextField control={control} name="venue" label="Venue" icon={MapPin} />
      ) : null}
      <FormTextField
        control={control}
        name="seats"
        label={seatsLabel}
        icon={Users}
        placeholder="No limit"
        inputMode="numeric"
        rules={{ validate: validateSeats }}
      />
      {type === 'camp' ? (
        <ChoiceField
          control={control}
          name="paymentWindowDays"
          label="Time to pay once accepted"
          options={PAYMENT_WINDOW_OPTIONS}
        />
      ) : null}
      <FormTextField
        control={control}
        name="description"
        label="Description"
        maxLength={MAX_MESSAGE_LENGTH}
        multiline
      />
    </>
  );
}
