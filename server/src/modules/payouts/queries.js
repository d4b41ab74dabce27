import sql from 'sql-template-tag';

export function selectPayoutAccount(executor, userId) {
  return executor.queryRow(sql`
    SELECT account_ref, holder_name, masked_number, verification_instructions, is_verified
    FROM payout_accounts WHERE user_id = ${userId}
  `);
}

export async function upsertPayoutAccount(executor, account) {
  const { userId, accountRef, holderName, maskedNumber, verificationInstructions } = account;
  await executor.execute(sql`
    INSERT INTO payout_accounts
      (user_id, account_ref, holder_name, masked_number, verification_instructions)
    VALUES (${userId}, ${accountRef}, ${holderName}, ${maskedNumber}, ${verificationInstructions})
    ON CONFLICT (user_id) DO UPDATE
    SET account_ref = excluded.account_ref, holder_name = excluded.holder_name,
      masked_number = excluded.masked_number,
      verification_instructions = excluded.verification_instructions, is_verified = false
  `);
}

export async function markAccountVerified(executor, { userId, accountRef }) {
  await executor.execute(sql`
    UPDATE payout_accounts SET is_verified = true
    WHERE user_id = ${userId} AND account_ref = ${accountRef}
  `);
}
