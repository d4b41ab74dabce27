import Copy from 'lucide-react-native/icons/copy';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useAddFileComment, useDeleteFileComment, useFileComments } from '../../api/fileComments';
import { MAX_MESSAGE_LENGTH } from '../../constants/limits';
import { useAccount } from '../../contexts/AccountContext';
import { useCopyText } from '../../hooks/useCopyText';
import { useSheet } from '../../hooks/useSheet';
import AppText from '../ui/AppText';
import ConfirmSheet from '../ui/ConfirmSheet';
import MenuSheet from '../ui/MenuSheet';
import PagedList from '../ui/PagedList';
import PromptSheet from '../ui/PromptSheet';
import FileCommentRow from './FileCommentRow';
import FilePreview from './FilePreview';

function CommentMenu({ file, comment, ...sheetProps }) {
  const { userId } = useAccount();
  const addComment = useAddFileComment(file.id);
  const deleteComment = useDeleteFileComment(file.id);
  const copyText = useCopyText();
  const replySheet = useSheet();
  const deleteSheet = useSheet();
  const isOwner = file.permission === 'owner';
  const { reviewLinkId, authorName } = comment;

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={authorName}
        items={[
          isOwner &&
            reviewLinkId && {
              icon: Reply,
              label: 'Reply on the review link',
              onPress: replySheet.open,
            },
          { icon: Copy, label: 'Copy text', onPress: () => copyText(comment.text) },
          (isOwner || comment.authorId === userId) && {
            icon: Trash,
            label: 'Delete',
            isDestructive: true,
            requiresConnection: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <PromptSheet
        {...replySheet.props}
        title={`Reply to ${authorName}`}
        label="Reply"
        hint="Everyone with that link sees it."
        submitLabel="Send reply"
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
        onSubmit={(text) =>
          addComment({
            text,
            reviewLinkId,
            versionId: file.versionId,
            timeMs: comment.timeMs ?? undefined,
          })
        }
      />
      <ConfirmSheet
        {...deleteSheet.props}
        title="Delete this comment?"
        message="It’s removed for everyone."
        confirmLabel="Delete comment"
        onConfirm={() => deleteComment.mutateAsync(comment.id)}
      />
    </>
  );
}

/** A file's preview above its comments, which are in the order of their times. */
export default function FileCommentList({ file, playback }) {
  const { query, comments: newestComments } = useFileComments(file.id);
  const comments = [...newestComments]
    .reverse()
    .sort((first, second) => (first.timeMs ?? 0) - (second.timeMs ?? 0));
  const menu = useSheet();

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
          <AppText variant="caption" isCentered>
            No comments yet.
          </AppText>
        }
      />
      {menu.value ? <CommentMenu {...menu.props} file={file} comment={menu.value} /> : null}
    </>
  );
}
