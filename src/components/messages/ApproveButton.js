import { useApproveSender } from '../../api/messages';
import Button from '../ui/Button';

export default function ApproveButton({ user, ...buttonProps }) {
  const approveSender = useApproveSender(user.id);
  return (
    <Button
      label="Approve"
      requiresConnection
      isLoading={approveSender.isPending}
      onPress={() => approveSender.mutate()}
      {...buttonProps}
    />
  );
}
