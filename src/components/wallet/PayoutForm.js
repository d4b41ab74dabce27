import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useRequestPayout } from '../../api/wallet';
import { COLORS } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { useApiForm } from '../../hooks/useApiForm';
import { playHaptic } from '../../services/device/haptics';
import { formatMoney, formatMoneyInput, parseMoney } from '../../utils/money';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import MoneyField from './MoneyField';

export default function PayoutForm({ wallet, onRequested }) {
  const { balanceMinor, currency } = wallet;
  const requestPayout = useRequestPayout();
  const { showToast } = useToast();
  // A retry after a lost response sends the same id, so it pays once.
  const [payoutId] = useState(() => randomUUID());
  const form = useApiForm({
    defaultValues: { amount: formatMoneyInput(balanceMinor, currency) },
    fieldsByErrorCode: { insufficient_balance: 'amount' },
    async onSubmit({ amount }) {
      const { amountMinor } = parseMoney(amount, currency);
      await requestPayout.mutateAsync({ id: payoutId, amountMinor });
      playHaptic('success');
      showToast(`${formatMoney(amountMinor, currency)} is on its way to your bank`);
      onRequested();
    },
  });

  if (balanceMinor <= 0) {
    return (
      <AppText color={COLORS.textMuted}>
        {balanceMinor < 0
          ? 'Refunds took your balance below zero. New sales cover that first.'
          : 'There’s nothing to pay out yet.'}
      </AppText>
    );
  }
  return (
    <>
      <MoneyField
        control={form.control}
        name="amount"
        label="Amount"
        hint="All of it is yours. Roomtone takes no cut."
        currency={currency}
        maxAmountMinor={balanceMinor}
      />
      <ErrorText message={form.errorMessage} />
      <Button
        label="Send to my bank"
        requiresConnection
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
