import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect, useRef, useState } from 'react';
import { useFiles } from '../../api/files';
import { useMedia } from '../../contexts/MediaProviders';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePickAndUpload } from '../../hooks/useUploads';
import { getErrorMessage } from '../../utils/errors';
import { matchesSearch } from '../../utils/text';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import ErrorText from '../ui/ErrorText';
import PagedList from '../ui/PagedList';
import SearchField from '../ui/SearchField';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';
import FileRow from './FileRow';
import UploadProgress from './UploadProgress';

function UploadControls({ mediaType, destination, onUploaded }) {
  const { uploadQueue } = useMedia();
  const pickAndUpload = usePickAndUpload();
  const [{ uploadId, error }, setState] = useState({});
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function uploadFrom(source) {
    const [queuedId] = await pickAndUpload({ source, mediaType, destination });
    if (queuedId) {
      setState({ uploadId: queuedId });
      const file = await uploadQueue.waitForUpload(queuedId);
      // After the sheet has closed, the file only goes to the drive.
      if (isMountedRef.current) {
        onUploaded(file);
      }
    }
  }

  const renderButton = (source, icon, label) => (
    <Button
      icon={icon}
      label={label}
      variant="secondary"
      isCompact
      isFlexible
      requiresConnection
      onPress={() => uploadFrom(source).catch((cause) => setState({ error: cause }))}
    />
  );

  if (uploadId) {
    return (
      <Stack isRow>
        <Stack isFlexible>
          <UploadProgress uploadId={uploadId} />
        </Stack>
        <Button variant="link" label="Cancel" onPress={() => uploadQueue.cancelUpload(uploadId)} />
      </Stack>
    );
  }
  return (
    <>
      <Stack isRow gap="sm">
        {renderButton('documents', Upload, 'Upload')}
        {mediaType === 'audio' ? null : renderButton('cameraRoll', Images, 'Camera roll')}
      </Stack>
      <ErrorText message={error && getErrorMessage(error)} />
    </>
  );
}

function FileChoices({ mediaType, filter, destination, pendingFiles = [], controls, onSelect }) {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const filesQuery = useFiles({ ...filter, mediaType, query });
  const storedFiles = filesQuery.data ?? [];
  const matchingPendingFiles = pendingFiles.filter(
    ({ id, name }) =>
      matchesSearch(name, query ?? '') && !storedFiles.some((file) => file.id === id)
  );
  return (
    <PagedList
      query={filesQuery}
      items={[...matchingPendingFiles, ...storedFiles]}
      header={
        <>
          {controls}
          <SearchField
            placeholder="Search your Drive"
            value={searchText}
            onChangeText={setSearchText}
          />
          <UploadControls mediaType={mediaType} destination={destination} onUploaded={onSelect} />
        </>
      }
      renderItem={(file) => (
        <FileRow file={file} label={file.name} onPress={() => onSelect(file)} />
      )}
      emptyState={
        <EmptyState
          isCompact
          icon={FolderOpen}
          title={query ? 'No matches' : 'Nothing to choose yet'}
          message="Upload a file from your phone."
        />
      }
    />
  );
}

/**
 * Picks one of the user's own drive files, or uploads one from the phone.
 *
 * @param {'audio' | 'video' | 'image'} [props.mediaType]
 * @param {object} [props.filter] Parameters of `GET /files` that select other files.
 * @param {object} [props.destination] Further fields of an upload, such as `sessionId`.
 * @param {object[]} [props.pendingFiles] Unsent uploads that can be picked too.
 * @param {import('react').ReactNode} [props.controls] Shown above the search field.
 * @param {(file: import('../../api/schema').components['schemas']['File']) => void} props.onSelect
 */
export default function FilePickerSheet({
  mediaType,
  filter,
  destination,
  pendingFiles,
  controls,
  onSelect,
  ...sheetProps
}) {
  function selectFile(file) {
    onSelect(file);
    sheetProps.onClose();
  }

  return (
    <Sheet title="Choose a file" isTall isScrollable={false} {...sheetProps}>
      <FileChoices
        {...{ mediaType, filter, destination, pendingFiles, controls }}
        onSelect={selectFile}
      />
    </Sheet>
  );
}
