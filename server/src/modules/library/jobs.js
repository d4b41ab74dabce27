import { notifyBuyers } from './service.js';

export default [{ name: 'notifyBuyers', run: notifyBuyers }];
