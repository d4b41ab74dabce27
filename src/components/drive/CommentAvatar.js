import Avatar from '../ui/Avatar';

// Guests have no id, so they share one colour.
const GUEST_COLOR_ID = '0004';

export default function CommentAvatar({ comment: { author, authorName }, size }) {
  return <Avatar user={author ?? { id: GUEST_COLOR_ID, displayName: authorName }} size={size} />;
}
