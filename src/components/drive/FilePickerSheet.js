import Images from 'lucide-react-native/icons/images';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect, useRef, useState } from 'react';
import { useMedia } from '../../contexts/MediaProviders';
import { usePickAndUpload } from '../../hooks/useUploads';
import { getErrorMessage } from '../../utils/errors';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';
import FileChoiceList from './FileChoiceList';
import UploadProgress from './UploadProgress';

function UploadControls({ mediaType, onUploaded }) {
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
    const [upload] = await pickAndUpload({ source, mediaType });
    if (upload) {
      setState({ uploadId: upload.id });
      const file = await uploadQueue.waitForUpload(upload.id);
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

/**
 * Picks one of the user's own drive files, or uploads one from the phone.
 *
 * @param {'audio' | 'video' | 'image'} [props.mediaType]
 * @param {(file: import('../../api/schema').components['schemas']['File']) => void} props.onSelect
 */
export default function FilePickerSheet({ mediaType, onSelect, ...sheetProps }) {
  function selectFile(file) {
    onSelect(file);
    sheetProps.onClose();
  }

  return (
    <Sheet title="Choose a file" isTall isScrollable={false} {...sheetProps}>
      <FileChoiceList
        filter={{ mediaType }}
        getRowProps={(file) => ({ onPress: () => selectFile(file) })}
      >
        <UploadControls mediaType={mediaType} onUploaded={selectFile} />
      </FileChoiceList>
    </Sheet>
  );
}
