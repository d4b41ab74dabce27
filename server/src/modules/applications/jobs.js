import { closeApplications, expireOverdueApplications } from './service.js';

export default [
  { name: 'closeApplications', run: closeApplications },
  { name: 'expireOverdueApplications', run: expireOverdueApplications, schedule: '* * * * *' },
];
