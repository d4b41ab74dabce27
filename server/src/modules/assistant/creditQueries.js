import sql from 'sql-template-tag';

/** Takes one credit and returns the reservation's `id`, or undefined when there is no credit. */
export function insertReservation(executor, { userId, expiresAt }) {
  return executor.queryRow(sql`
    WITH charged_user AS (
      UPDATE users SET ai_credits = ai_credits - 1 WHERE id = ${userId} AND ai_credits > 0
      RETURNING id
    )
    INSERT INTO credit_reservations (user_id, expires_at) SELECT id, ${expiresAt} FROM charged_user
    RETURNING id
  `);
}

export async function deleteReservation(executor, reservationId) {
  await executor.execute(sql`DELETE FROM credit_reservations WHERE id = ${reservationId}`);
}

export async function refundReservation(executor, reservationId) {
  await executor.execute(sql`
    WITH reservation AS (
      DELETE FROM credit_reservations WHERE id = ${reservationId} RETURNING user_id
    )
    UPDATE users SET ai_credits = ai_credits + 1 FROM reservation WHERE id = user_id
  `);
}

export function selectExpiredReservations(executor, currentTime) {
  return executor.queryRows(sql`
    SELECT id, user_id FROM credit_reservations WHERE expires_at <= ${currentTime}
  `);
}
