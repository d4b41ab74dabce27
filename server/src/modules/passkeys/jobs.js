import { deleteExpiredChallenges } from './service.js';

export default [
  { name: 'deleteExpiredChallenges', run: deleteExpiredChallenges, schedule: '20 * * * *' },
];
