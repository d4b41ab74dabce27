import Coins from 'lucide-react-native/icons/coins';
import { formatMoney, parseMoney } from '../../utils/money';
import FormTextField from '../ui/FormTextField';

/** A useApiForm field for an amount from one minor unit to `maxAmountMinor`. Read it with parseMoney. */
export default function MoneyField({ currency, maxAmountMinor, ...fieldProps }) {
  function validateAmount(text) {
    const { amountMinor, errorMessage } = parseMoney(text, currency);
    if (amountMinor < 1) {
      return `Enter at least ${formatMoney(1, currency)}.`;
    }
    if (amountMinor > maxAmountMinor) {
      return `Enter at most ${formatMoney(maxAmountMinor, currency)}.`;
    }
    return errorMessage ?? true;
  }

  return (
    <FormTextField
      // useController keeps the rules that it was mounted with.
      key={`${currency}:${maxAmountMinor}`}
      icon={Coins}
      inputMode="decimal"
      placeholder={formatMoney(0, currency)}
      rules={{ validate: validateAmount }}
      {...fieldProps}
    />
  );
}
