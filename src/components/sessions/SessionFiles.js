import Mic from 'lucide-react-native/icons/mic';
import Upload from 'lucide-react-native/icons/upload';
import { useFiles } from '../../api/files';
import { COLORS } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { useFilesWithUploads } from '../../hooks/useUploads';
import { getFirstName } from '../../utils/text';
import PlayableFileRow from '../drive/PlayableFileRow';
import UploadMenu from '../drive/UploadMenu';
import AppText from '../ui/AppText';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import SectionHeader from '../ui/SectionHeader';

function getOwnerName(file) {
  return file.isPending || file.permission === 'owner' ? 'You' : getFirstName(file.owner);
}

/** A session's files below its pending takes. A member who may not see files gets only their own. */
export default function SessionFiles({ session, header }) {
  const { id: sessionId, canSeeFiles } = session;
  const filesQuery = useFiles({ sessionId });
  const files = useFilesWithUploads(filesQuery.data, (upload) => upload.sessionId === sessionId);
  const uploadMenu = useSheet();
  const isCancelled = session.status === 'cancelled';

  return (
    <>
      <PagedList
        query={filesQuery}
        items={files}
        header={
          <>
            {header}
            <SectionHeader
              title={canSeeFiles ? 'Takes and files' : 'Your takes'}
              action={{ icon: Upload, label: 'Upload', onPress: uploadMenu.open }}
            />
            {canSeeFiles ? null : (
              <AppText variant="caption">
                {session.owner.displayName} can give you access to the other files.
              </AppText>
            )}
          </>
        }
        renderItem={(file) => <PlayableFileRow file={file} caption={getOwnerName(file)} />}
        emptyState={
          <EmptyState
            isCompact
            icon={Mic}
            tint={COLORS.accent}
            title="No takes yet"
            message={isCancelled ? 'You can still upload files.' : 'Record one, or upload stems.'}
          />
        }
      />
      <UploadMenu
        {...uploadMenu.props}
        title="Add to the session"
        destination={{ sessionId }}
        isMultiple
      />
    </>
  );
}
