import { randomBytes } from 'node:crypto';
import { issueAuthToken } from '../src/modules/auth/authTokens.js';
import { activateAccount, updateProfile } from '../src/modules/users/service.js';

export const DEMO_ACCOUNTS = [
  { handle: 'mira', displayName: 'Mira Solen', bio: 'Songwriter. Songs for the ride home.' },
  { handle: 'jonas', displayName: 'Jonas Weber', bio: 'Engineer and owner of Kanal Studio.' },
  { handle: 'lea', displayName: 'Lea Marin', bio: 'Director and designer.' },
  { handle: 'aiko', displayName: 'Aiko Tanaka', bio: 'Pianist and arranger.' },
  { handle: 'noor', displayName: 'Noor Haddad', bio: 'Front row, every time.' },
  { handle: 'tomas', displayName: 'Tomas Novak', bio: 'Drummer for hire.' },
].map((account) => ({ ...account, email: `${account.handle}@example.com` }));

/** Returns `{ token, user }` for a completed profile. Omitted fields get unique values. */
export async function signInWithoutCode(context, fields = {}) {
  const {
    handle = `user-${randomBytes(5).toString('hex')}`,
    email = `${handle}@example.com`,
    displayName = handle,
    bio,
  } = fields;
  const account = await activateAccount(context.database, email);
  const user = account.hasCompletedProfile
    ? account
    : await updateProfile(context, { userId: account.id, handle, displayName, bio });
  const token = await issueAuthToken(context, { userId: user.id, deviceName: 'Test login' });
  return { token, user };
}
