import MessageCircle from 'lucide-react-native/icons/message-circle';
import EmptyState from '../ui/EmptyState';
import Sheet from '../ui/Sheet';
import CommentComposer from './CommentComposer';
import CommentList from './CommentList';

export default function CommentsSheet({ pageId, blockId, ...sheetProps }) {
  const target = { blockId };
  return (
    <Sheet
      title="Comments"
      footer={<CommentComposer pageId={pageId} target={target} />}
      {...sheetProps}
    >
      <CommentList
        pageId={pageId}
        target={target}
        emptyState={
          <EmptyState
            isCompact
            icon={MessageCircle}
            title={blockId ? 'No comments on this part yet' : 'No comments yet'}
            message="Everyone who can open this page can read its comments."
          />
        }
      />
    </Sheet>
  );
}
