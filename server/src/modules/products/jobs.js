import { releaseDuePreorders } from './preorders.js';

export default [{ name: 'releaseDuePreorders', run: releaseDuePreorders, schedule: '* * * * *' }];
