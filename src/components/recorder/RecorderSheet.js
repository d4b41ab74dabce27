import { useEffect, useEffectEvent } from 'react';
import { useMedia } from '../../contexts/MediaProviders';
import { useIsRecording } from '../../hooks/useIsRecording';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import RecorderPanel from './RecorderPanel';

/**
 * Starts recording when it opens. Stopping or closing saves the take.
 *
 * @param {(fileId: string) => void} [props.onRecorded] Called once the take is in the upload queue.
 * @param {boolean} [props.canHide] Offers to go on recording, for a screen that has a MiniPlayer.
 */
export default function RecorderSheet({
  sessionId,
  canHide,
  onRecorded,
  isOpen,
  onClose,
  onDismissed,
}) {
  const { recorder } = useMedia();
  const isRecording = useIsRecording();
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
      headerAction={
        canHide && isRecording ? (
          <Button
            variant="link"
            label="Hide"
            accessibilityLabel="Hide and keep recording"
            onPress={onClose}
          />
        ) : null
      }
      isOpen={isOpen}
      onClose={() => recorder.stopRecording().then(onClose)}
      onDismissed={onDismissed}
    >
      <RecorderPanel sessionId={sessionId} />
    </Sheet>
  );
}
