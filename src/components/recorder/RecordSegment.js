import Mic from 'lucide-react-native/icons/mic';
import { useFiles } from '../../api/files';
import { COLORS } from '../../constants/theme';
import { useFilesWithUploads } from '../../hooks/useUploads';
import { formatRelativeTime } from '../../utils/dates';
import PlayableFileRow from '../drive/PlayableFileRow';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import SectionHeader from '../ui/SectionHeader';
import RecorderPanel from './RecorderPanel';

export default function RecordSegment() {
  const takesQuery = useFiles({ kind: 'take' });
  const takes = useFilesWithUploads(takesQuery.data, (upload) => upload.kind === 'take');
  return (
    <PagedList
      query={takesQuery}
      items={takes}
      header={
        <>
          <Card tint={COLORS.recording}>
            <RecorderPanel />
          </Card>
          {takes.length > 0 ? <SectionHeader title="Your takes" /> : null}
        </>
      }
      renderItem={(take) => (
        <PlayableFileRow
          file={take}
          caption={take.isPending ? null : (take.sessionName ?? formatRelativeTime(take.createdAt))}
        />
      )}
      emptyState={
        <EmptyState
          isCompact
          icon={Mic}
          tint={COLORS.accent}
          title="No takes yet"
          message="Each one is saved when you stop."
        />
      }
    />
  );
}
