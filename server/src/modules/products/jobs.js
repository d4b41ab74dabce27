import { announceLaunch } from './announcements.js';
import { releaseDuePreorders } from './preorders.js';

export default [
  { name: 'announceLaunch', run: announceLaunch },
  { name: 'releaseDuePreorders', run: releaseDuePreorders, schedule: '* * * * *' },
];
