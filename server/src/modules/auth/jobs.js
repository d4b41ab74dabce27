import { deleteExpiredRateLimits } from '../../http/rateLimits.js';
import { deleteExpiredAuthTokens } from './authTokens.js';
import { deleteExpiredCodes } from './emailCodes.js';

export default [
  { name: 'deleteExpiredCodes', run: deleteExpiredCodes, schedule: '5 * * * *' },
  { name: 'deleteExpiredRateLimits', run: deleteExpiredRateLimits, schedule: '10 * * * *' },
  { name: 'deleteExpiredAuthTokens', run: deleteExpiredAuthTokens, schedule: '15 3 * * *' },
];
