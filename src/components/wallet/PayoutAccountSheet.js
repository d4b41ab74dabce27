import Landmark from 'lucide-react-native/icons/landmark';
import UserRound from 'lucide-react-native/icons/user-round';
import { useSetPayoutAccount } from '../../api/wallet';
import { requireText, useApiForm } from '../../hooks/useApiForm';
import { useSheet } from '../../hooks/useSheet';
import ConfirmWithCodeSheet from '../auth/ConfirmWithCodeSheet';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import FormTextField from '../ui/FormTextField';
import Sheet from '../ui/Sheet';

function PayoutAccountForm({ onClose }) {
  const setPayoutAccount = useSetPayoutAccount();
  const codeSheet = useSheet();
  const form = useApiForm({
    defaultValues: { holderName: '', accountNumber: '' },
    fieldsByErrorCode: {
      invalid_account_number: 'accountNumber',
      invalid_holder_name: 'holderName',
    },
    async onSubmit(account) {
      try {
        await setPayoutAccount.mutateAsync(account);
        onClose();
      } catch (error) {
        if (error.code !== 'email_code_required') {
          throw error;
        }
        codeSheet.openWith(account);
      }
    },
  });

  // iOS dismisses one modal at a time, so this sheet closes after the one inside it.
  function closeIfSaved() {
    if (setPayoutAccount.isSuccess) {
      onClose();
    }
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="holderName"
        label="Account holder"
        icon={UserRound}
        rules={requireText('Enter the name on the account.')}
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('accountNumber')}
      />
      <FormTextField
        control={form.control}
        name="accountNumber"
        label="IBAN"
        icon={Landmark}
        rules={requireText('Enter the IBAN.')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <ErrorText message={form.errorMessage} />
      <Button
        label="Save account"
        requiresConnection
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      <ConfirmWithCodeSheet
        {...codeSheet.props}
        title="Is this you?"
        message="Payouts pause until the new account is verified."
        confirmLabel="Change account"
        onConfirm={(emailCode) => setPayoutAccount.mutateAsync({ ...codeSheet.value, emailCode })}
        onDismissed={closeIfSaved}
      />
    </>
  );
}

export default function PayoutAccountSheet(sheetProps) {
  return (
    <Sheet title="Payout account" {...sheetProps}>
      <PayoutAccountForm onClose={sheetProps.onClose} />
    </Sheet>
  );
}
