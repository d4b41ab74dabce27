import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Library from 'lucide-react-native/icons/library';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useDeleteAccount, useDeletionPreview } from '../../api/accountDeletion';
import ConfirmWithCodeSheet from '../../components/auth/ConfirmWithCodeSheet';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import ErrorText from '../../components/ui/ErrorText';
import Header from '../../components/ui/Header';
import QueryView from '../../components/ui/QueryView';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import { COLORS } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import { useSignOut } from '../../hooks/useSignOut';
import { getErrorMessage } from '../../utils/errors';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';

function DeletionSummary({ preview, onDelete }) {
  const navigation = useNavigation();
  const { refundCount, refundMinor, payoutMinor, currency, blockerCode } = preview;
  return (
    <>
      <AppText color={COLORS.textMuted}>
        This can’t be undone. Export your data first if you want to keep any of it.
      </AppText>
      <RowGroup>
        <Row
          icon={Trash}
          tint={COLORS.danger}
          title="Your work is erased"
          subtitle="Pages, files, mixes, sessions, messages, studio page"
        />
        {refundCount > 0 ? (
          <Row
            icon={Undo2}
            tint={COLORS.blue}
            title={`${formatMoney(refundMinor, currency)} is refunded`}
            subtitle={`For ${formatCount(refundCount, 'order')} not delivered yet`}
          />
        ) : null}
        {payoutMinor > 0 ? (
          <Row
            icon={Landmark}
            tint={COLORS.highlight}
            title={`${formatMoney(payoutMinor, currency)} is paid out`}
            subtitle="To your payout account"
          />
        ) : null}
        <Row
          icon={Library}
          tint={COLORS.success}
          title="Buyers keep their purchases"
          subtitle="Sales records stay, without your name"
        />
      </RowGroup>
      <ErrorText message={blockerCode && getErrorMessage({ code: blockerCode })} />
      {blockerCode === 'payout_account_unverified' ? (
        <Button label="Set up payouts" onPress={() => navigation.navigate('Payout')} />
      ) : null}
      <Button
        label="Delete my account"
        variant="danger"
        requiresConnection
        isDisabled={blockerCode !== null}
        onPress={onDelete}
      />
    </>
  );
}

export default function DeleteAccountScreen() {
  const previewQuery = useDeletionPreview();
  const deleteAccount = useDeleteAccount();
  const signOut = useSignOut();
  const { showToast } = useToast();
  const codeSheet = useSheet();

  async function deleteAndSignOut(code) {
    await deleteAccount.mutateAsync(code);
    await signOut();
    showToast('Your account is deleted.');
  }

  return (
    <Screen header={<Header title="Delete account" />}>
      <ScrollContent>
        <QueryView query={previewQuery}>
          {(preview) => <DeletionSummary preview={preview} onDelete={codeSheet.open} />}
        </QueryView>
      </ScrollContent>
      <ConfirmWithCodeSheet
        {...codeSheet.props}
        title="Delete your account?"
        message="Everything you made in Roomtone is erased for good."
        confirmLabel="Delete for good"
        isDestructive
        onConfirm={deleteAndSignOut}
      />
    </Screen>
  );
}
