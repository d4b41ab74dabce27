import ImageIcon from 'lucide-react-native/icons/image';
import { useDeleteAvatar, useSetAvatar } from '../../api/users';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import Stack from '../ui/Stack';

export default function AvatarEditor({ account }) {
  const { deviceFileStore } = useServices();
  const { showError } = useToast();
  const setAvatar = useSetAvatar();
  const deleteAvatar = useDeleteAvatar();

  async function pickPicture() {
    const [picture] = await deviceFileStore.pickFromCameraRoll({ mediaType: 'image' });
    if (picture) {
      setAvatar.mutate(picture.uri);
    }
  }

  return (
    <Stack isRow gap="lg">
      <Avatar user={account} size={88} />
      <Stack gap="none" isFlexible>
        <Button
          icon={ImageIcon}
          label="Choose picture"
          variant="secondary"
          isCompact
          requiresConnection
          isLoading={setAvatar.isPending}
          onPress={() => pickPicture().catch(showError)}
        />
        {account.avatarPath ? (
          <Button
            label="Remove picture"
            variant="link"
            requiresConnection
            isLoading={deleteAvatar.isPending}
            onPress={() => deleteAvatar.mutate()}
          />
        ) : null}
      </Stack>
    </Stack>
  );
}
