import Sheet from '../ui/Sheet';
import CommentComposer from './CommentComposer';
import CommentList from './CommentList';

export default function CommentsSheet({ pageId, blockId, ...sheetProps }) {
  const target = { blockId };
  return (
    <Sheet
      title={blockId ? 'Comments on this block' : 'Comments'}
      footer={<CommentComposer pageId={pageId} target={target} />}
      {...sheetProps}
    >
      <CommentList pageId={pageId} target={target} />
    </Sheet>
  );
}
