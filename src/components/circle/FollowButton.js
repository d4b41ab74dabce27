import { useFollowUser } from '../../api/circle';
import Button from '../ui/Button';

export default function FollowButton({ user, ...buttonProps }) {
  const followUser = useFollowUser();
  return (
    <Button
      label="Follow"
      accessibilityLabel={`Follow ${user.displayName}`}
      isCompact
      requiresConnection
      isLoading={followUser.isPending}
      onPress={() => followUser.mutate(user.id)}
      {...buttonProps}
    />
  );
}
