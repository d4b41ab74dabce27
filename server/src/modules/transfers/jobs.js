import { pollPendingTransfers, submitTransfer } from './service.js';

export default [
  { name: 'submitTransfer', run: submitTransfer },
  { name: 'pollPendingTransfers', run: pollPendingTransfers, schedule: '*/15 * * * *' },
];
