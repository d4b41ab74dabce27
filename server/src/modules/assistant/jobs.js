import { refundExpiredCredits } from './credits.js';
import { deleteUnreadableReplies } from './service.js';

export default [
  { name: 'refundExpiredCredits', run: refundExpiredCredits, schedule: '*/10 * * * *' },
  { name: 'deleteUnreadableReplies', run: deleteUnreadableReplies, schedule: '35 * * * *' },
];
