import { expireOrders, pollRecentOrders, syncOrderPayments } from './payments.js';
import { sendReceipt } from './receipts.js';
import { refundProductOrders } from './refunds.js';

export default [
  { name: 'sendReceipt', run: sendReceipt },
  { name: 'refundProductOrders', run: refundProductOrders },
  { name: 'syncOrderPayments', run: syncOrderPayments },
  { name: 'pollRecentOrders', run: pollRecentOrders, schedule: '*/5 * * * *' },
  { name: 'expireOrders', run: expireOrders, schedule: '* * * * *' },
];
