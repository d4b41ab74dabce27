import { useState } from 'react';
import { useCreateReport } from '../../api/reports';
import { MAX_MESSAGE_LENGTH } from '../../constants/limits';
import { useToast } from '../../contexts/ToastContext';
import { useApiForm } from '../../hooks/useApiForm';
import Button from '../ui/Button';
import ChoicePills from '../ui/ChoicePills';
import ErrorText from '../ui/ErrorText';
import FormTextField from '../ui/FormTextField';
import Sheet from '../ui/Sheet';

const SUBJECT_NOUNS = { user: 'person', message: 'message', studio: 'page', product: 'page' };
const REASON_OPTIONS = [
  { value: 'spam', label: 'Spam or scam' },
  { value: 'harassment', label: 'Harassment' },
  { value: 'copyright', label: 'Stolen work' },
  { value: 'illegal', label: 'Illegal content' },
  { value: 'other', label: 'Something else' },
];

function ReportForm({ subject, onClose }) {
  const createReport = useCreateReport();
  const { showToast } = useToast();
  const [reason, setReason] = useState(null);
  const form = useApiForm({
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      await createReport.mutateAsync({ ...subject, reason, note });
      onClose();
      showToast('Report sent. Thank you.');
    },
  });
  return (
    <>
      <ChoicePills options={REASON_OPTIONS} value={reason} onChange={setReason} />
      <FormTextField
        control={form.control}
        name="note"
        label="What happened?"
        hint="They won’t see who reported them."
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
      />
      <ErrorText message={form.errorMessage} />
      <Button
        label="Send report"
        requiresConnection
        isDisabled={!reason}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

/** @param {keyof typeof SUBJECT_NOUNS} props.subjectType A studio's `subjectId` is its owner's id. */
export default function ReportSheet({ subjectType, subjectId, ...sheetProps }) {
  return (
    <Sheet title={`Report this ${SUBJECT_NOUNS[subjectType]}`} {...sheetProps}>
      <ReportForm subject={{ subjectType, subjectId }} onClose={sheetProps.onClose} />
    </Sheet>
  );
}
