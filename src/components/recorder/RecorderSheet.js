import { useEffect, useEffectEvent } from 'react';
import { useMedia } from '../../contexts/MediaProviders';
import Sheet from '../ui/Sheet';
import RecorderPanel from './RecorderPanel';

/**
 * Starts recording when it opens. Stopping or closing saves the take.
 *
 * @param {(fileId: string) => void} [props.onRecorded] Called once the take is in the upload queue.
 */
export default function RecorderSheet({ sessionId, onRecorded, isOpen, onClose, onDismissed }) {
  const { recorder } = useMedia();
  const handleTake = useEffectEvent(({ fileId }) => {
    onRecorded?.(fileId);
    onClose();
  });

  useEffect(() => {
    if (isOpen) {
      recorder.startRecording({ sessionId });
      return recorder.subscribeToTakes((take) => handleTake(take));
    }
    return undefined;
  }, [isOpen, recorder, sessionId]);

  return (
    <Sheet
      title="New take"
      isOpen={isOpen}
      onClose={() => recorder.stopRecording().then(onClose)}
      onDismissed={onDismissed}
    >
      <RecorderPanel sessionId={sessionId} />
    </Sheet>
  );
}
