import { useAddInnerCircleMember } from '../../api/circle';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { playHaptic } from '../../services/device/haptics';
import PersonRow from '../people/PersonRow';
import Button from '../ui/Button';
import InnerCircleBadge from './InnerCircleBadge';

export default function FollowerRow({ member: { user, relationship }, onOpenMenu }) {
  const addMember = useAddInnerCircleMember();
  const isNarrow = useIsNarrow();
  if (relationship.isInnerCircleMember) {
    return (
      <PersonRow user={user} trailing={isNarrow ? null : <InnerCircleBadge />} onPress={onOpenMenu}>
        {isNarrow ? <InnerCircleBadge /> : null}
      </PersonRow>
    );
  }
  return (
    <PersonRow
      user={user}
      onPress={onOpenMenu}
      action={
        <Button
          variant="link"
          label="Add"
          accessibilityLabel={`Add ${user.displayName} to your Inner Circle`}
          requiresConnection
          isLoading={addMember.isPending}
          onPress={() => addMember.mutate(user.id, { onSuccess: () => playHaptic('success') })}
        />
      }
    />
  );
}
