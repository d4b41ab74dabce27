import { addMinutes } from 'date-fns/addMinutes';
import { HttpError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import * as queries from './creditQueries.js';

export { deleteReservation as spendReservedCredit } from './creditQueries.js';

const RESERVATION_MINUTES = 30;

/** Returns the reservation's id. The caller then spends or refunds it. */
export async function reserveCredit({ database, clock }, userId) {
  const expiresAt = addMinutes(clock.getCurrentTime(), RESERVATION_MINUTES);
  const reservation = await queries.insertReservation(database, { userId, expiresAt });
  if (!reservation) {
    throw new HttpError(402, 'ai_credits_exhausted', `userId=${userId} has aiCredits=0`);
  }
  publishChange(database, { userIds: [userId], resource: 'me' });
  return reservation.id;
}

export async function refundReservedCredit(executor, { userId, reservationId }) {
  await queries.refundReservation(executor, reservationId);
  publishChange(executor, { userIds: [userId], resource: 'me' });
}

export async function refundExpiredCredits({ database, clock }) {
  const reservations = await queries.selectExpiredReservations(database, clock.getCurrentTime());
  for (const { id: reservationId, userId } of reservations) {
    await refundReservedCredit(database, { userId, reservationId });
  }
}
