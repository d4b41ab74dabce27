import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { formatDuration } from '../../utils/dates';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';
import CommentAvatar from './CommentAvatar';

const HEADING_HEIGHT = 32;

/** The text runs below the time and the menu button, so a long comment has the row's width. */
export default function FileCommentRow({ comment, shownVersion, onSelectTime, onOpenMenu }) {
  const { authorName, timeMs, version } = comment;
  const headingParts = [
    authorName,
    comment.isPending && 'not sent yet',
    version && version !== shownVersion && `v${version}`,
  ];
  return (
    <Stack gap="none">
      <Stack isRow style={styles.heading}>
        <CommentAvatar comment={comment} size={HEADING_HEIGHT} />
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.author}>
          {headingParts.filter(Boolean).join(' · ')}
        </AppText>
        {Number.isFinite(timeMs) ? (
          <Chip
            label={formatDuration(timeMs)}
            tint={COLORS.accent}
            onPress={() => onSelectTime(timeMs)}
            style={styles.time}
          />
        ) : null}
        {onOpenMenu ? (
          <IconButton
            icon={Ellipsis}
            label={`Options for the comment by ${authorName}`}
            variant="plain"
            size={HEADING_HEIGHT}
            onPress={onOpenMenu}
          />
        ) : null}
      </Stack>
      <AppText color={COLORS.textMuted} style={styles.text}>
        {comment.text}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // A control's hit slop ends at the edge of its parent.
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  author: { flex: 1, minWidth: 0 },
  time: { alignSelf: 'center', flexShrink: 0 },
  text: {
    marginTop: -SPACING.xs,
    marginBottom: SPACING.md,
    marginLeft: HEADING_HEIGHT + SPACING.md,
  },
});
