import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetApplicationStatus, useSubmitApplication } from '../../api/camps';
import { MAX_MESSAGE_LENGTH } from '../../constants/limits';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useCheckout } from '../../hooks/useCheckout';
import { useSheet } from '../../hooks/useSheet';
import { describeOffer } from '../../utils/launchOffers';
import { formatMoney } from '../../utils/money';
import { formatInteger } from '../../utils/text';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ConfirmSheet from '../ui/ConfirmSheet';
import ErrorText from '../ui/ErrorText';
import PromptSheet from '../ui/PromptSheet';
import Stack from '../ui/Stack';
import Stepper from '../ui/Stepper';

/** The price and the one thing that the user can do on a launch page. */
export default function OfferPanel({ page }) {
  const { id: productId, priceMinor, currency, seatsLeft, application } = page;
  const { step, label, note, canWithdraw, maxQuantity = 1 } = describeOffer(page);
  const navigation = useNavigation();
  const openPurchase = () => navigation.navigate('LibraryItem', { productId });
  const checkout = useCheckout({ onPaid: openPurchase });
  const submitApplication = useSubmitApplication(productId);
  const setApplicationStatus = useSetApplicationStatus();
  const applicationSheet = useSheet();
  const withdrawalSheet = useSheet();
  const [selectedQuantity, setSelectedQuantity] = useState(1);
  const quantity = Math.min(selectedQuantity, maxQuantity);

  const buttonPropsByStep = {
    checkout: { requiresConnection: true, onPress: () => checkout.buyItem(page, quantity) },
    apply: { onPress: applicationSheet.open },
    manage: { onPress: () => navigation.popTo('Launch', { productId }) },
    open: { onPress: openPurchase },
    transfer: { onPress: () => navigation.navigate('Order', { orderId: page.transferOrderId }) },
  };
  const buttonProps = checkout.isInterrupted
    ? { label: 'Restore purchase', onPress: checkout.restorePurchase }
    : { label, ...buttonPropsByStep[step] };

  return (
    <Card style={styles.panel}>
      <Stack isRow>
        <Stack gap="none" isFlexible>
          <AppText variant="heading" isTabular>
            {formatMoney(priceMinor * quantity, currency)}
          </AppText>
          {page.availability === 'available' && seatsLeft && !canWithdraw ? (
            <AppText variant="caption">{formatInteger(seatsLeft)} left</AppText>
          ) : null}
        </Stack>
        {maxQuantity > 1 ? (
          <Stepper
            value={quantity}
            maxValue={maxQuantity}
            unit="tickets"
            onChange={setSelectedQuantity}
          />
        ) : null}
        {canWithdraw ? (
          <Button label="Withdraw" variant="link" onPress={withdrawalSheet.open} />
        ) : null}
      </Stack>
      {note ? <AppText variant="caption">{note}</AppText> : null}
      <ErrorText message={checkout.errorMessage} />
      {buttonProps.onPress ? (
        <Button {...buttonProps} isLoading={checkout.isBusy} />
      ) : (
        <View style={styles.status}>
          <AppText variant="bodyStrong" color={COLORS.textMuted} isCentered>
            {label}
          </AppText>
        </View>
      )}
      <PromptSheet
        {...applicationSheet.props}
        title="Apply for a seat"
        label="About you and your work"
        hint="Applying is free. You pay only if you’re accepted."
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
        submitLabel="Send application"
        onSubmit={submitApplication.mutateAsync}
      />
      <ConfirmSheet
        {...withdrawalSheet.props}
        title="Withdraw your application?"
        message="Any seat that’s reserved for you goes to someone else."
        confirmLabel="Withdraw application"
        cancelLabel="Keep it"
        onConfirm={() =>
          setApplicationStatus.mutateAsync({ id: application.id, status: 'withdrawn' })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.surfaceRaised,
  },
  status: {
    padding: 14,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.pill,
  },
});
