import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { formatMoney } from '../../utils/money';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import QrCode from '../ui/QrCode';
import RowGroup from '../ui/RowGroup';
import SectionHeader from '../ui/SectionHeader';
import Stack from '../ui/Stack';

function groupCharacters(identifier) {
  return identifier.match(/.{1,4}/g).join(' ');
}

/** A field shows its `text` and copies its `value`, which banking apps accept as it is. */
function listFields({ amountMinor, currency, checkout }) {
  const { amount, accountName, iban, bic, reference } = checkout.bankTransfer;
  return [
    { label: 'Recipient', value: accountName },
    { label: 'IBAN', value: iban, text: groupCharacters(iban) },
    { label: 'BIC', value: bic },
    { label: 'Amount', value: amount, text: formatMoney(amountMinor, currency) },
    { label: 'Reference', value: reference, text: groupCharacters(reference) },
  ].map((field) => ({ text: field.value, ...field }));
}

export default function TransferInstructions({ order }) {
  const copyText = useCopyText();
  const fields = listFields(order);
  const summary = fields.map(({ label, text }) => `${label}: ${text}`).join('\n');

  return (
    <>
      <SectionHeader title="Pay by bank transfer" />
      <RowGroup>
        {fields.map(({ label, text, value }) => (
          <Stack key={label} isRow gap="xs" style={styles.field}>
            <Stack gap="none" isFlexible>
              <AppText variant="caption">{label}</AppText>
              <AppText variant="bodyStrong" isTabular selectable>
                {text}
              </AppText>
            </Stack>
            <IconButton
              icon={Copy}
              label={`Copy ${label}`}
              variant="plain"
              color={COLORS.primaryText}
              onPress={() => copyText(value, `${label} copied`)}
            />
          </Stack>
        ))}
      </RowGroup>
      <AppText variant="caption">
        Send the exact amount with the reference. A transfer can take a working day or two, and
        we’ll tell you when yours arrives. These details are in your inbox too.
      </AppText>
      <Card style={styles.qrCard}>
        <AppText variant="subheading">Or scan to pay</AppText>
        <QrCode
          value={order.checkout.bankTransfer.qrCodeText}
          label="QR code for your banking app"
        />
        <Button
          label="Copy all details"
          icon={Copy}
          variant="link"
          onPress={() => copyText(summary)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: SPACING.sm },
  qrCard: { alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.sm },
});
