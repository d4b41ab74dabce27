import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useFileComments } from '../../api/fileComments';
import { useSheet } from '../../hooks/useSheet';
import PagedList from '../ui/PagedList';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import FileCommentMenu from './FileCommentMenu';
import FileCommentRow from './FileCommentRow';
import FilePreview from './FilePreview';

/** A file's preview above its comments, which are in the order of their times. */
export default function FileCommentList({ file, playback, onOpenReviewLinks }) {
  const { query, comments: newestComments } = useFileComments(file.id);
  const comments = [...newestComments]
    .reverse()
    .sort((first, second) => (first.timeMs ?? 0) - (second.timeMs ?? 0));
  const menu = useSheet();
  const reviewPromptProps = file.permission === 'owner' && {
    subtitle: 'Ask with a review link',
    hasChevron: true,
    onPress: onOpenReviewLinks,
  };

  return (
    <>
      <PagedList
        query={query}
        items={comments}
        header={<FilePreview file={file} playback={playback} comments={comments} />}
        renderItem={(comment) => (
          <FileCommentRow
            comment={comment}
            shownVersion={playback.version.version}
            onSelectTime={playback.playFrom}
            onOpenMenu={comment.isPending ? null : () => menu.openWith(comment)}
          />
        )}
        emptyState={
          <RowGroup>
            <Row icon={MessageCircle} title="No comments yet" {...reviewPromptProps} />
          </RowGroup>
        }
      />
      {menu.value ? <FileCommentMenu {...menu.props} file={file} comment={menu.value} /> : null}
    </>
  );
}
