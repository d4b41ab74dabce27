import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PenLine from 'lucide-react-native/icons/pen-line';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useCreateShare, useRevokeShare, useUpdateShare } from '../../api/shares';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import PersonRow from '../people/PersonRow';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import MenuSheet from '../ui/MenuSheet';
import RowGroup from '../ui/RowGroup';

const PERMISSION_ICONS = { view: Eye, comment: MessageCircle, edit: PenLine };

export default function ShareList({ shares }) {
  const createShare = useCreateShare();
  const updateShare = useUpdateShare();
  const revokeShare = useRevokeShare();
  const { showToast } = useToast();
  const menu = useSheet();

  function revokeWithUndo({ id, user, resourceType, resourceId, permission }) {
    const restoreShare = () =>
      createShare.mutate({ resourceType, resourceId, permission, userId: user.id });
    revokeShare.mutate(id, {
      onSuccess: () =>
        showToast(`${user.displayName} no longer has access`, {
          label: 'Undo',
          onPress: restoreShare,
        }),
    });
  }

  if (shares.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={Lock}
        title="Not shared with anyone"
        message="Find someone by name above, or invite them by email."
      />
    );
  }
  return (
    <>
      <AppText variant="overline">Shared with</AppText>
      <RowGroup>
        {shares.map((share) => (
          <PersonRow
            key={share.id}
            user={share.user}
            action={
              <Button
                variant="link"
                label={`Can ${share.permission}`}
                accessibilityLabel={`${share.user.displayName} can ${share.permission}. Change`}
                requiresConnection
                onPress={() => menu.openWith(share)}
              />
            }
          />
        ))}
      </RowGroup>
      <MenuSheet
        {...menu.props}
        title={menu.value?.user.displayName}
        items={[
          ...Object.entries(PERMISSION_ICONS).map(([permission, icon]) => ({
            icon,
            label: `Can ${permission}`,
            isSelected: menu.value?.permission === permission,
            onPress: () => updateShare.mutate({ id: menu.value.id, permission }),
          })),
          {
            icon: UserMinus,
            label: 'Remove access',
            isDestructive: true,
            onPress: () => revokeWithUndo(menu.value),
          },
        ]}
      />
    </>
  );
}
