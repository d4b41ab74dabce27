import { deleteExpiredReservations } from './quota.js';

export default [
  {
    name: 'deleteExpiredStorageReservations',
    run: deleteExpiredReservations,
    schedule: '*/5 * * * *',
  },
];
