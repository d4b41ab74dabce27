import { sendQueuedMail } from './service.js';

export default [{ name: 'sendQueuedMail', run: sendQueuedMail }];
