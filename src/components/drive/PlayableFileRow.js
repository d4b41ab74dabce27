import { useNavigation } from '@react-navigation/native';
import { createFileTrack } from '../../utils/files';
import TrackRow from '../player/TrackRow';
import FileRow from './FileRow';
import UploadProblem from './UploadProblem';
import UploadStatusChip from './UploadStatusChip';

/** A file or a pending upload that opens when pressed. Audio also plays in place. */
export default function PlayableFileRow({ file, caption }) {
  const navigation = useNavigation();
  const rowProps = {
    onPress: () => navigation.navigate('File', { fileId: file.id }),
    ...(file.isPending && !file.problem && { trailing: <UploadStatusChip upload={file} /> }),
  };
  return (
    <>
      {file.mediaType === 'audio' ? (
        <TrackRow track={createFileTrack(file)} caption={caption} {...rowProps} />
      ) : (
        <FileRow file={file} {...rowProps} />
      )}
      <UploadProblem upload={file} />
    </>
  );
}
