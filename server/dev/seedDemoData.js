import { readdirSync } from 'node:fs';
import sql from 'sql-template-tag';
import { DEMO_ACCOUNTS } from './accounts.js';
import { createUserClient } from './apiClients.js';

const SEED_DIRECTORY_URL = new URL('seed/', import.meta.url);

/**
 * Creates the demo accounts once, then runs the numbered files of seed/ in order. Each receives
 * the accounts' API clients by handle, and `{ context, url }`.
 */
export async function seedDemoData(server) {
  const isSeeded = await server.context.database.queryRow(sql`
    SELECT id FROM users WHERE email = ANY(${DEMO_ACCOUNTS.map((account) => account.email)})
  `);
  if (isSeeded) {
    return;
  }
  const users = {};
  for (const account of DEMO_ACCOUNTS) {
    users[account.handle] = await createUserClient(server, account);
  }
  const fileNames = readdirSync(SEED_DIRECTORY_URL).filter((name) => /^\d+-/.test(name));
  for (const fileName of fileNames.sort()) {
    const { default: seedArea } = await import(new URL(fileName, SEED_DIRECTORY_URL));
    await seedArea(users, server);
  }
  await Promise.all(Object.values(users).map((user) => user.post('/auth/sign-out').expect(204)));
}
