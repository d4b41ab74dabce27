import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { COLORS } from '../../constants/theme';
import { formatDuration } from '../../utils/dates';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import CommentAvatar from './CommentAvatar';

export default function FileCommentRow({ comment, shownVersion, onSelectTime, onOpenMenu }) {
  const { timeMs, version } = comment;
  const notes = [
    comment.isPending && 'not sent yet',
    version && version !== shownVersion && `v${version}`,
  ];
  const timeProps = Number.isFinite(timeMs) && {
    trailing: <Chip label={formatDuration(timeMs)} tint={COLORS.accent} />,
    onPress: () => onSelectTime(timeMs),
  };
  return (
    <Row
      leading={<CommentAvatar comment={comment} size={32} />}
      title={[comment.authorName, ...notes].filter(Boolean).join(' · ')}
      action={
        onOpenMenu ? (
          <IconButton
            icon={Ellipsis}
            label={`Options for the comment by ${comment.authorName}`}
            variant="plain"
            size={32}
            onPress={onOpenMenu}
          />
        ) : null
      }
      {...timeProps}
    >
      <AppText variant="caption">{comment.text}</AppText>
    </Row>
  );
}
