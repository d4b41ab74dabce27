import { useBlockUser } from '../../api/circle';
import ConfirmSheet from '../ui/ConfirmSheet';

export default function BlockUserSheet({ user, ...sheetProps }) {
  const blockUser = useBlockUser();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Block ${user.displayName}?`}
      message="You stop following each other, and they can’t message you, invite you or share with you. They get no notification."
      confirmLabel="Block"
      onConfirm={() => blockUser.mutateAsync(user.id)}
    />
  );
}
