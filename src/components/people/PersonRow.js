import Avatar from '../ui/Avatar';
import Row from '../ui/Row';

/** A Row for a UserSummary. */
export default function PersonRow({ user, ...rowProps }) {
  return (
    <Row
      leading={<Avatar user={user} />}
      title={user.displayName}
      subtitle={user.isInvited ? 'Invited by email' : `@${user.handle}`}
      {...rowProps}
    />
  );
}
