import Mic from 'lucide-react-native/icons/mic';
import { useFiles } from '../../api/files';
import { COLORS } from '../../constants/theme';
import { useFilesWithUploads } from '../../hooks/useUploads';
import { getFirstName } from '../../utils/text';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import PlayableFileRow from './PlayableFileRow';

function getOwnerName(file) {
  return file.isPending || file.permission === 'owner' ? 'You' : getFirstName(file.owner);
}

/**
 * A session's files below its pending takes. A member who may not see files gets only their own.
 * It fills a Screen; other props, such as `header`, go to PagedList.
 */
export default function SessionFileList({ sessionId, ...listProps }) {
  const filesQuery = useFiles({ sessionId });
  const files = useFilesWithUploads(filesQuery.data, (upload) => upload.sessionId === sessionId);
  return (
    <PagedList
      query={filesQuery}
      items={files}
      renderItem={(file) => <PlayableFileRow file={file} caption={getOwnerName(file)} />}
      emptyState={
        <EmptyState
          isCompact
          icon={Mic}
          tint={COLORS.accent}
          title="No takes yet"
          message="What you record here is saved to this session."
        />
      }
      {...listProps}
    />
  );
}
