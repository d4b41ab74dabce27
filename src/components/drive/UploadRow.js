import X from 'lucide-react-native/icons/x';
import IconButton from '../ui/IconButton';
import FileRow from './FileRow';
import UploadProblem from './UploadProblem';
import UploadProgress from './UploadProgress';

export default function UploadRow({ upload, onPress, onCancel }) {
  return (
    <>
      <FileRow
        file={upload}
        {...(!upload.problem && { subtitle: null })}
        action={
          <IconButton
            icon={X}
            label={`Cancel upload of ${upload.name}`}
            variant="plain"
            size={36}
            onPress={onCancel}
          />
        }
        onPress={onPress}
      >
        {upload.problem ? null : <UploadProgress uploadId={upload.id} />}
      </FileRow>
      <UploadProblem upload={upload} />
    </>
  );
}
