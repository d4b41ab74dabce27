import { formatLaunchDate } from '../../formats/launchDates.js';
import { formatMoney } from '../../formats/money.js';
import { formatIdentifier } from '../../formats/sepa/identifiers.js';
import { queueMail } from '../mail/service.js';
import { getProduct } from '../products/availability.js';
import { createQrCodeAttachment } from './attachments.js';
import { getOrder } from './orderState.js';

async function formatDeadline({ database, clock }, { packId, productId, expiresAt }) {
  const { timeZone } = packId
    ? { timeZone: 'UTC' }
    : await getProduct(database, { productId, currentTime: clock.getCurrentTime() });
  return formatLaunchDate({ date: expiresAt, timeZone });
}

/** Returns what the buyer enters at their bank. A field shows its `text` and copies its `value`. */
export async function getTransferInstructions(context, order) {
  const { amount, accountName, iban, bic, reference, qrCodeText } = order.checkout.bankTransfer;
  const fields = [
    { label: 'Recipient', text: accountName, value: accountName },
    { label: 'IBAN', text: formatIdentifier(iban), value: iban },
    { label: 'BIC', text: bic, value: bic },
    { label: 'Amount', text: formatMoney(order.amountMinor, order.currency), value: amount },
    { label: 'Reference', text: formatIdentifier(reference), value: reference },
  ];
  return {
    fields,
    summary: fields.map(({ label, text }) => `${label}: ${text}`).join('\n'),
    qrCodeText,
    deadline: await formatDeadline(context, order),
  };
}

export async function sendTransferInstructions(context, { orderId }) {
  const { database, settings } = context;
  const order = await getOrder(database, orderId);
  if (order.status !== 'pending') {
    return;
  }
  const { summary, qrCodeText, deadline } = await getTransferInstructions(context, order);
  await queueMail(database, {
    userId: order.buyerId,
    subject: `How to pay for “${order.title}”`,
    text: [
      `To finish your order of ${order.title} × ${order.quantity}, make this bank transfer:`,
      summary,
      'Send the exact amount with the reference, or scan the attached code in your banking app.',
      `Your order is held until ${deadline}. A transfer can take a working day or two, and we’ll email you when yours arrives.`,
      `See or cancel your order:\n${settings.publicUrl}/web/orders/${orderId}`,
    ].join('\n\n'),
    attachments: [await createQrCodeAttachment('bank-transfer.png', qrCodeText)],
  });
}
