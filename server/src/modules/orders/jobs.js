import { pollRecentOrders, syncOrderPayments } from './payments.js';
import { sendReceipt } from './receipts.js';
import { refundProductOrders } from './refunds.js';
import { sendTransferInstructions } from './transferInstructions.js';
import { expireOrders, failPendingOrders } from './unpaidOrders.js';

export default [
  { name: 'sendTransferInstructions', run: sendTransferInstructions },
  { name: 'sendReceipt', run: sendReceipt },
  { name: 'refundProductOrders', run: refundProductOrders },
  { name: 'failPendingOrders', run: failPendingOrders },
  { name: 'syncOrderPayments', run: syncOrderPayments },
  { name: 'pollRecentOrders', run: pollRecentOrders, schedule: '*/5 * * * *' },
  { name: 'expireOrders', run: expireOrders, schedule: '* * * * *' },
];
