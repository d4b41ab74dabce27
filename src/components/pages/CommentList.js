import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePageCommentActions, usePageComments } from '../../api/pageComments';
import { useMe } from '../../api/users';
import { COLORS, SPACING } from '../../constants/theme';
import { usePageRecord } from '../../contexts/PagesContext';
import { useToast } from '../../contexts/ToastContext';
import { usePageAccess } from '../../hooks/usePageAccess';
import { useSheet } from '../../hooks/useSheet';
import { formatRelativeTime } from '../../utils/dates';
import { getCommentSubject, isCommentOn } from '../../utils/pages/comments';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ConfirmSheet from '../ui/ConfirmSheet';
import IconButton from '../ui/IconButton';
import QueryView from '../ui/QueryView';
import Skeleton from '../ui/Skeleton';
import Stack from '../ui/Stack';

function CommentCard({ pageId, comment, hasSubject, onDelete }) {
  const { isOwner, canComment } = usePageAccess(pageId);
  const { setResolved } = usePageCommentActions(pageId);
  const { showError } = useToast();
  const me = useMe().data;
  const { id, author = me, body, createdAt, isPending, isResolved } = comment;
  const subject = usePageRecord(
    pageId,
    ({ content }) => hasSubject && content && getCommentSubject(content.blocks, comment)
  );

  return (
    <Card style={styles.comment}>
      <Stack isRow gap="none" style={styles.header}>
        {author ? <Avatar user={author} size={32} style={styles.avatar} /> : null}
        <Stack gap="none" isFlexible>
          <AppText variant="captionStrong" numberOfLines={1}>
            {author?.displayName ?? 'You'}
          </AppText>
          <AppText variant="caption" color={isPending ? COLORS.highlight : undefined}>
            {isPending ? 'Waiting to send' : formatRelativeTime(createdAt)}
          </AppText>
        </Stack>
        {canComment ? (
          <IconButton
            icon={isResolved ? RotateCcw : Check}
            label={isResolved ? 'Reopen' : 'Resolve'}
            variant="plain"
            onPress={() => setResolved(id, !isResolved).catch(showError)}
          />
        ) : null}
        {isOwner || author?.id === me?.id ? (
          <IconButton icon={Trash} label="Delete comment" variant="plain" onPress={onDelete} />
        ) : null}
      </Stack>
      {subject ? (
        <AppText variant="caption" numberOfLines={1} style={styles.subject}>
          {subject}
        </AppText>
      ) : null}
      <AppText selectable color={isResolved ? COLORS.textMuted : undefined}>
        {body}
      </AppText>
    </Card>
  );
}

/** The comments on a card or a block, or all of the page's when `target` has no id. */
export default function CommentList({ pageId, target, emptyState }) {
  const { query, comments: pageComments } = usePageComments(pageId);
  const { deleteComment } = usePageCommentActions(pageId);
  const [isShowingResolved, setIsShowingResolved] = useState(false);
  const deleteSheet = useSheet();
  const comments = pageComments.filter((comment) => isCommentOn(comment, target));
  const openComments = comments.filter((comment) => !comment.isResolved);
  const resolvedCount = comments.length - openComments.length;

  if (comments.length === 0) {
    return query.isEnabled ? (
      <QueryView query={query} skeleton={<Skeleton rowCount={1} />} isCompact>
        {() => emptyState}
      </QueryView>
    ) : (
      emptyState
    );
  }
  return (
    <>
      {(isShowingResolved ? comments : openComments).map((comment) => (
        <CommentCard
          key={comment.id}
          pageId={pageId}
          comment={comment}
          hasSubject={!target.cardId}
          onDelete={() => deleteSheet.openWith(comment.id)}
        />
      ))}
      {resolvedCount > 0 ? (
        <Button
          variant="link"
          label={`${isShowingResolved ? 'Hide' : 'Show'} ${resolvedCount} resolved`}
          onPress={() => setIsShowingResolved(!isShowingResolved)}
        />
      ) : null}
      <ConfirmSheet
        {...deleteSheet.props}
        title="Delete this comment?"
        message="It goes for everyone on this page."
        confirmLabel="Delete"
        onConfirm={() => deleteComment(deleteSheet.value)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  comment: { paddingTop: SPACING.sm },
  header: { minHeight: 44, marginRight: -SPACING.md },
  avatar: { marginRight: 10 },
  subject: { paddingLeft: SPACING.sm, borderLeftWidth: 2, borderLeftColor: COLORS.highlight },
});
