import Smartphone from 'lucide-react-native/icons/smartphone';
import { useAuthTokens, useRevokeAuthToken } from '../../api/auth';
import Button from '../../components/ui/Button';
import Chip from '../../components/ui/Chip';
import ConfirmSheet from '../../components/ui/ConfirmSheet';
import Header from '../../components/ui/Header';
import PagedList from '../../components/ui/PagedList';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import { COLORS } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { formatDay } from '../../utils/dates';

export default function DevicesScreen() {
  const authTokensQuery = useAuthTokens();
  const revokeAuthToken = useRevokeAuthToken();
  const signOutSheet = useSheet();

  const renderDevice = (authToken) => (
    <Row
      icon={Smartphone}
      tint={COLORS.blue}
      title={authToken.deviceName}
      subtitle={
        authToken.isCurrent ? 'Active now' : `Last active · ${formatDay(authToken.lastUsedAt)}`
      }
      action={
        authToken.isCurrent ? (
          <Chip label="This device" tint={COLORS.success} />
        ) : (
          <Button
            variant="link"
            label="Sign out"
            accessibilityLabel={`Sign out ${authToken.deviceName}`}
            requiresConnection
            onPress={() => signOutSheet.openWith(authToken)}
          />
        )
      }
    />
  );

  return (
    <Screen header={<Header title="Signed-in devices" />}>
      <PagedList query={authTokensQuery} renderItem={renderDevice} />
      <ConfirmSheet
        {...signOutSheet.props}
        title={`Sign out ${signOutSheet.value?.deviceName}?`}
        message="It loses access at once. Anything it hasn’t sent stays on it until you sign in there again."
        confirmLabel="Sign it out"
        onConfirm={() => revokeAuthToken.mutateAsync(signOutSheet.value.id)}
      />
    </Screen>
  );
}
