import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Landmark from 'lucide-react-native/icons/landmark';
import { useVerifyPayoutAccount } from '../../api/wallet';
import { COLORS } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import PromptSheet from '../ui/PromptSheet';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionHeader from '../ui/SectionHeader';
import PayoutAccountSheet from './PayoutAccountSheet';

/** The payout account with its next step: add it, verify it or change it. */
export default function PayoutAccountCard({ account }) {
  const accountSheet = useSheet();
  const codeSheet = useSheet();
  const verifyAccount = useVerifyPayoutAccount();

  return (
    <>
      <SectionHeader
        title="Payout account"
        action={account && { label: 'Change', onPress: accountSheet.open }}
      />
      {account ? (
        <RowGroup>
          <Row
            icon={account.isVerified ? BadgeCheck : Landmark}
            tint={account.isVerified ? COLORS.success : COLORS.highlight}
            title={account.holderName}
            subtitle={`${account.maskedNumber} · ${account.isVerified ? 'Verified' : 'Not verified yet'}`}
          />
        </RowGroup>
      ) : (
        <Card>
          <EmptyState
            isCompact
            icon={Landmark}
            tint={COLORS.highlight}
            title="Where should it go?"
            message="Add and verify a bank account once. After that, a payout is one tap."
            action={{ label: 'Add an account', onPress: accountSheet.open }}
          />
        </Card>
      )}
      {account?.isVerified === false ? (
        <>
          <AppText color={COLORS.textMuted} selectable>
            {account.verificationInstructions}
          </AppText>
          <Button label="Enter the code" onPress={codeSheet.open} />
        </>
      ) : null}
      <PayoutAccountSheet {...accountSheet.props} />
      <PromptSheet
        {...codeSheet.props}
        title="Verify your account"
        label="Code"
        hint="It’s in the description of our transfer to you."
        inputMode="numeric"
        submitLabel="Verify"
        onSubmit={(code) => verifyAccount.mutateAsync({ code })}
      />
    </>
  );
}
