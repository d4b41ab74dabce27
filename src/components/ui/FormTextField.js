import { useController } from 'react-hook-form';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { formatLengthLimit } from '../../utils/text';
import TextField from './TextField';

/** A TextField bound to a useApiForm field. Text past `maxLength` is refused, never cut off. */
export default function FormTextField({
  control,
  name,
  rules,
  maxLength = MAX_NAME_LENGTH,
  ...fieldProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: { maxLength: { value: maxLength, message: formatLengthLimit(maxLength) }, ...rules },
  });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...fieldProps}
    />
  );
}
