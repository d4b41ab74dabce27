import { usePageCommentActions } from '../../api/pageComments';
import { usePageAccess } from '../../hooks/usePageAccess';
import Composer from '../ui/Composer';

/** @param {{ blockId?: string, cardId?: string }} props.target */
export default function CommentComposer({ pageId, target }) {
  const { canComment } = usePageAccess(pageId);
  const { addComment } = usePageCommentActions(pageId);
  return canComment ? (
    <Composer placeholder="Add a comment" onSend={(body) => addComment({ ...target, body })} />
  ) : null;
}
