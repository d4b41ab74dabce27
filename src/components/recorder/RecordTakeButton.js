import { useSheet } from '../../hooks/useSheet';
import RecordButton from './RecordButton';
import RecorderSheet from './RecorderSheet';

/** The red button together with the sheet that it opens. */
export default function RecordTakeButton({ sessionId, onRecorded }) {
  const sheet = useSheet();
  return (
    <>
      <RecordButton onPress={sheet.open} />
      <RecorderSheet {...sheet.props} sessionId={sessionId} onRecorded={onRecorded} />
    </>
  );
}
