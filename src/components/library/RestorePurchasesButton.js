import Button from '../ui/Button';

/** @param {object} props.checkout The result of useCheckout. */
export default function RestorePurchasesButton({ checkout }) {
  return checkout.canRestore ? (
    <Button
      label="Restore purchases"
      variant="link"
      requiresConnection
      isLoading={checkout.isRestoring}
      onPress={checkout.restorePurchase}
    />
  ) : null;
}
