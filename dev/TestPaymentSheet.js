import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { Modal, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import AppText from '../src/components/ui/AppText';
import Button from '../src/components/ui/Button';
import Chip from '../src/components/ui/Chip';
import Stack from '../src/components/ui/Stack';
import { COLORS, RADII, SPACING } from '../src/constants/theme';
import { ConnectivityProvider } from '../src/contexts/ConnectivityContext';
import { ServicesProvider } from '../src/contexts/ServicesContext';
import { ToastProvider } from '../src/contexts/ToastContext';
import { formatMoney } from '../src/utils/money';

const store = createStore(() => ({ request: null }));

/** Shows the sheet, and resolves to the outcome that the developer picks. */
export function requestPaymentOutcome(order) {
  return new Promise((resolve) => store.setState({ request: { order, resolve } }));
}

function PaymentPanel({ order, onSelect }) {
  return (
    <Stack style={styles.panel}>
      <Chip icon={FlaskConical} label="Test payment · no money moves" tint={COLORS.highlight} />
      <AppText variant="display">{formatMoney(order.amountMinor, order.currency)}</AppText>
      <AppText color={COLORS.textMuted}>{order.title}</AppText>
      <Button label="Pay" onPress={() => onSelect('paid')} />
      <Stack isRow gap="sm">
        <Button label="Fail" variant="danger" isFlexible onPress={() => onSelect('failed')} />
        <Button
          label="Cancel"
          variant="secondary"
          isFlexible
          onPress={() => onSelect('cancelled')}
        />
      </Stack>
    </Stack>
  );
}

/** Like a store's own sheet, it is outside the app's tree, so it brings the providers that Button needs. */
export default function TestPaymentSheet({ services }) {
  const request = useStore(store, (state) => state.request);
  if (!request) {
    return null;
  }

  function selectOutcome(status) {
    store.setState({ request: null });
    request.resolve(status);
  }

  return (
    <Modal transparent statusBarTranslucent onRequestClose={() => selectOutcome('cancelled')}>
      <View style={styles.backdrop}>
        <ServicesProvider services={services}>
          <ConnectivityProvider>
            <ToastProvider>
              <PaymentPanel order={request.order} onSelect={selectOutcome} />
            </ToastProvider>
          </ConnectivityProvider>
        </ServicesProvider>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: COLORS.backdrop },
  panel: {
    padding: SPACING.gutter,
    // Clears the home indicator and Android's navigation bar.
    paddingBottom: 60,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surfaceRaised,
  },
});
