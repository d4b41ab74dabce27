import Trash from 'lucide-react-native/icons/trash';
import { useDeletePostComment, usePostComments } from '../../api/posts';
import { useAccount } from '../../contexts/AccountContext';
import { useSheet } from '../../hooks/useSheet';
import { formatRelativeTime } from '../../utils/dates';
import PersonRow from '../people/PersonRow';
import AppText from '../ui/AppText';
import ConfirmSheet from '../ui/ConfirmSheet';
import IconButton from '../ui/IconButton';
import PagedList from '../ui/PagedList';
import PostDetails from './PostDetails';

/** A post above its comments. It fills a Screen. */
export default function PostCommentList({ post }) {
  const { userId } = useAccount();
  const { query, comments } = usePostComments(post.id);
  const deleteComment = useDeletePostComment(post.id);
  const deleteSheet = useSheet();

  function renderComment({ id, author, text, createdAt, isPending }) {
    const canDelete = !isPending && [author.id, post.author.id].includes(userId);
    return (
      <PersonRow
        user={author}
        subtitle={isPending ? 'Waiting to send' : formatRelativeTime(createdAt)}
        action={
          canDelete ? (
            <IconButton
              icon={Trash}
              label={`Delete the comment by ${author.displayName}`}
              variant="plain"
              size={36}
              requiresConnection
              onPress={() => deleteSheet.openWith(id)}
            />
          ) : null
        }
      >
        <AppText selectable>{text}</AppText>
      </PersonRow>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        items={comments}
        header={<PostDetails post={post} />}
        renderItem={renderComment}
        emptyState={
          <AppText variant="caption" isCentered>
            No comments yet.
          </AppText>
        }
      />
      <ConfirmSheet
        {...deleteSheet.props}
        title="Delete this comment?"
        message="It goes for everyone who can hear this."
        confirmLabel="Delete comment"
        onConfirm={() => deleteComment.mutateAsync(deleteSheet.value)}
      />
    </>
  );
}
