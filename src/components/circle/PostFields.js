import { useController } from 'react-hook-form';
import { MAX_MESSAGE_LENGTH } from '../../constants/limits';
import { requireText } from '../../hooks/useApiForm';
import { formatIsoDate, parseDate } from '../../utils/dates';
import DateField from '../ui/DateField';
import FormTextField from '../ui/FormTextField';

/** The `title`, `note` and `opensAt` fields of a useApiForm. */
export default function PostFields({ control }) {
  const { field } = useController({ control, name: 'opensAt' });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        rules={requireText('Give it a title.')}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="What should they listen for?"
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
      />
      <DateField
        label="Open to all followers"
        placeholder="Never: Inner Circle only"
        hint="Your Inner Circle hears it right away. It streams, with no download button."
        minDate={formatIsoDate(new Date())}
        value={field.value && formatIsoDate(field.value)}
        onChange={(day) => field.onChange(parseDate(day).toISOString())}
        onClear={() => field.onChange(null)}
      />
    </>
  );
}
