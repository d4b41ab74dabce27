import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useDeletePasskey, usePasskeys, useRegisterPasskey } from '../../api/passkeys';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import ConfirmSheet from '../../components/ui/ConfirmSheet';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import PagedList from '../../components/ui/PagedList';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import { useServices } from '../../contexts/ServicesContext';
import { useSheet } from '../../hooks/useSheet';
import { formatDay } from '../../utils/dates';

function AddPasskeyButton() {
  const { passkeyClient } = useServices();
  const registerPasskey = useRegisterPasskey();
  if (!passkeyClient) {
    return (
      <AppText variant="caption" isCentered>
        Passkeys aren’t available in this build of the app.
      </AppText>
    );
  }
  return (
    <Button
      icon={Plus}
      label="Add a passkey"
      requiresConnection
      isLoading={registerPasskey.isPending}
      onPress={() => registerPasskey.mutate()}
    />
  );
}

export default function PasskeysScreen() {
  const passkeysQuery = usePasskeys();
  const deletePasskey = useDeletePasskey();
  const removalSheet = useSheet();

  return (
    <Screen header={<Header title="Passkeys" />} footer={<AddPasskeyButton />}>
      <PagedList
        query={passkeysQuery}
        renderItem={(passkey) => (
          <Row
            icon={KeyRound}
            title={passkey.deviceName}
            subtitle={
              passkey.lastUsedAt
                ? `Last used · ${formatDay(passkey.lastUsedAt)}`
                : `Added · ${formatDay(passkey.createdAt)}`
            }
            action={
              <Button
                variant="link"
                label="Remove"
                accessibilityLabel={`Remove the passkey of ${passkey.deviceName}`}
                requiresConnection
                onPress={() => removalSheet.openWith(passkey)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={KeyRound}
            title="No passkeys yet"
            message="Sign in with your face or fingerprint instead of waiting for a code."
          />
        }
      />
      <ConfirmSheet
        {...removalSheet.props}
        title="Remove this passkey?"
        message="It will no longer sign you in. Email codes keep working."
        confirmLabel="Remove passkey"
        onConfirm={() => deletePasskey.mutateAsync(removalSheet.value.id)}
      />
    </Screen>
  );
}
