import { useState } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { usePendingUploads } from '../../hooks/useUploads';
import FilePickerSheet from '../drive/FilePickerSheet';
import Segments from '../ui/Segments';
import { useMixSessionId, useWorkstation } from './WorkstationContext';

const SOURCE_OPTIONS = [
  { value: true, label: 'This session' },
  { value: false, label: 'All files' },
];

export default function AddTrackSheet(sheetProps) {
  const { addFile } = useWorkstation();
  const { showToast } = useToast();
  const sessionId = useMixSessionId();
  const [isSessionOnly, setIsSessionOnly] = useState(Boolean(sessionId));
  const pendingFiles = usePendingUploads().filter(
    (upload) =>
      upload.mediaType === 'audio' &&
      !upload.fileId &&
      (!isSessionOnly || upload.sessionId === sessionId)
  );

  function selectFile(file) {
    if (sessionId && file.sessionId !== sessionId) {
      showToast('This file isn’t in the session. Only people it’s shared with will hear it.');
    }
    addFile(file);
  }

  return (
    <FilePickerSheet
      {...sheetProps}
      title="Add a track"
      mediaType="audio"
      filter={isSessionOnly ? { sessionId } : { scope: 'readable' }}
      destination={{ sessionId }}
      pendingFiles={pendingFiles}
      controls={
        sessionId ? (
          <Segments options={SOURCE_OPTIONS} value={isSessionOnly} onChange={setIsSessionOnly} />
        ) : null
      }
      onSelect={selectFile}
    />
  );
}
