import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useIsOnline } from '../../contexts/ConnectivityContext';
import { useToast } from '../../contexts/ToastContext';
import { useOfflineFiles } from '../../hooks/useDriveFile';
import { usePendingUploads, usePickAndUpload } from '../../hooks/useUploads';
import { removeItem } from '../../utils/arrays';
import { formatCount } from '../../utils/text';
import { buildCheckboxRowProps } from '../drive/checkboxRowProps';
import FileChoiceList from '../drive/FileChoiceList';
import Button from '../ui/Button';
import Segments from '../ui/Segments';
import Sheet from '../ui/Sheet';
import { useMixSessionId, useWorkstation } from './WorkstationContext';

const SOURCE_OPTIONS = [
  { value: true, label: 'This session' },
  { value: false, label: 'All files' },
];
const PICKER_OPTIONS = { source: 'documents', mediaType: 'audio', isMultiple: true };

/** Returns the audio that the server cannot list: new unsent files, and offline the kept ones. */
function useLocalAudioFiles() {
  const uploads = usePendingUploads().filter((upload) => !upload.fileId);
  const offlineFiles = useOfflineFiles();
  const files = useIsOnline() ? uploads : [...uploads, ...offlineFiles];
  return files.filter((file) => file.mediaType === 'audio');
}

/** Adds one track for each chosen file, in the order of choosing. */
export default function AddTrackSheet(sheetProps) {
  const { addFiles } = useWorkstation();
  const { showToast, showError } = useToast();
  const pickAndUpload = usePickAndUpload();
  const sessionId = useMixSessionId();
  const [isSessionOnly, setIsSessionOnly] = useState(Boolean(sessionId));
  const [selectedFiles, setSelectedFiles] = useState([]);
  const localFiles = useLocalAudioFiles();

  function getRowProps(file) {
    const isSelected = selectedFiles.some(({ id }) => id === file.id);
    const toggledFiles = isSelected ? removeItem(selectedFiles, file.id) : [...selectedFiles, file];
    return { ...buildCheckboxRowProps(isSelected), onPress: () => setSelectedFiles(toggledFiles) };
  }

  function addTracks(uploads = []) {
    if (sessionId && selectedFiles.some((file) => file.sessionId !== sessionId)) {
      showToast('A file from outside the session plays only for people it’s shared with.');
    }
    addFiles([...selectedFiles, ...uploads]);
    sheetProps.onClose();
  }

  async function uploadTracks() {
    const uploads = await pickAndUpload({ ...PICKER_OPTIONS, destination: { sessionId } });
    if (uploads.length > 0) {
      addTracks(uploads);
    }
  }

  return (
    <Sheet
      {...sheetProps}
      title="Add tracks"
      isTall
      isScrollable={false}
      onDismissed={() => setSelectedFiles([])}
      headerAction={
        <Button
          variant="link"
          icon={Upload}
          label="Upload"
          onPress={() => uploadTracks().catch(showError)}
        />
      }
      footer={
        selectedFiles.length > 0 ? (
          <Button
            label={`Add ${formatCount(selectedFiles.length, 'track')}`}
            onPress={() => addTracks()}
          />
        ) : null
      }
    >
      <FileChoiceList
        filter={{ mediaType: 'audio', ...(isSessionOnly ? { sessionId } : { scope: 'readable' }) }}
        localFiles={localFiles.filter((file) => !isSessionOnly || file.sessionId === sessionId)}
        getRowProps={getRowProps}
      >
        {sessionId ? (
          <Segments options={SOURCE_OPTIONS} value={isSessionOnly} onChange={setIsSessionOnly} />
        ) : null}
      </FileChoiceList>
    </Sheet>
  );
}
