import Copy from 'lucide-react-native/icons/copy';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useAddFileComment, useDeleteFileComment } from '../../api/fileComments';
import { MAX_MESSAGE_LENGTH } from '../../constants/limits';
import { useAccount } from '../../contexts/AccountContext';
import { useCopyText } from '../../hooks/useCopyText';
import { useSheet } from '../../hooks/useSheet';
import ConfirmSheet from '../ui/ConfirmSheet';
import MenuSheet from '../ui/MenuSheet';
import PromptSheet from '../ui/PromptSheet';

export default function FileCommentMenu({ file, comment, ...sheetProps }) {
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
