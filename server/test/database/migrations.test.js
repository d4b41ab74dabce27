import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pino from 'pino';
import sql from 'sql-template-tag';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { createDatabase } from '../../src/database/createDatabase.js';

const logger = pino({ level: 'silent' });

let databaseUrl;
let database;

/** Applies the migrations up to `lastNumber`. The suites below run in the order of theirs. */
function migrateTo(lastNumber) {
  return runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    count: lastNumber,
    timestamp: true,
    migrationsTable: 'migrations',
    logger,
  });
}

function insertUser(handle, { hasCompletedProfile = false } = {}) {
  return database.queryRow(sql`
    INSERT INTO users (handle, display_name, has_completed_profile)
    VALUES (${handle}, ${handle}, ${hasCompletedProfile}) RETURNING id
  `);
}

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  database = createDatabase({ databaseUrl, logger });
});

afterAll(async () => {
  await database.close();
  await dropDatabase(databaseUrl);
});

describe('012_approval_links', () => {
  const APPROVAL_DATE = '2026-03-10';
  const LINK_DATES_BY_CASE = {
    oneLink: ['2026-03-01'],
    twoLinks: ['2026-03-01', '2026-03-02'],
    laterLink: ['2026-03-20'],
    noLink: [],
  };
  const fixturesByCase = {};

  async function insertApprovedFile(ownerId, linkDates) {
    const [objectId, fileId, versionId] = [randomUUID(), randomUUID(), randomUUID()];
    await database.execute(sql`
      INSERT INTO stored_objects (id, storage_key, size_bytes, content_type)
      VALUES (${objectId}, ${randomUUID()}, 1, 'audio/wav')
    `);
    await database.execute(sql`
      INSERT INTO files (id, owner_id, name, kind, stored_object_id)
      VALUES (${fileId}, ${ownerId}, 'Mix.wav', 'other', ${objectId})
    `);
    await database.execute(sql`
      INSERT INTO file_versions (id, file_id, version, stored_object_id, uploaded_name)
      VALUES (${versionId}, ${fileId}, 1, ${objectId}, 'Mix.wav')
    `);
    await database.execute(sql`
      INSERT INTO file_approvals (version_id, guest_name, created_at)
      VALUES (${versionId}, 'Kemi', ${APPROVAL_DATE})
    `);
    const links = await database.queryRows(sql`
      INSERT INTO review_links (id, file_id, token_hash, allows_download, created_at)
      SELECT gen_random_uuid(), ${fileId}, gen_random_uuid(), false, created_at
      FROM unnest(${linkDates}::timestamptz[]) AS created_at
      RETURNING id
    `);
    return { versionId, links };
  }

  function selectApproval({ versionId }) {
    return database.queryRow(
      sql`SELECT guest_name, review_link_id FROM file_approvals WHERE version_id = ${versionId}`
    );
  }

  beforeAll(async () => {
    await migrateTo(11);
    const owner = await insertUser('rosa');
    for (const [caseName, linkDates] of Object.entries(LINK_DATES_BY_CASE)) {
      fixturesByCase[caseName] = await insertApprovedFile(owner.id, linkDates);
    }
    await migrateTo(12);
  });

  test('assigns an approval to the only link of its file', async () => {
    const fixture = fixturesByCase.oneLink;

    expect(await selectApproval(fixture)).toEqual({
      guestName: 'Kemi',
      reviewLinkId: fixture.links[0].id,
    });
  });

  test.each([
    ['two links', 'twoLinks'],
    ['one link that is newer than the approval', 'laterLink'],
    ['no link', 'noLink'],
  ])('keeps an approval unassigned when its file has %s', async (_description, caseName) => {
    const approval = await selectApproval(fixturesByCase[caseName]);

    expect(approval).toEqual({ guestName: 'Kemi', reviewLinkId: null });
  });
});

test('013_claimed_handles claims each chosen handle', async () => {
  await migrateTo(12);
  const user = await insertUser('ada', { hasCompletedProfile: true });
  await insertUser('member-0a1b2c');

  await migrateTo(13);

  expect(await database.queryRows(sql`SELECT handle, user_id FROM claimed_handles`)).toEqual([
    { handle: 'ada', userId: user.id },
  ]);
});

test('014_launch_announcements leaves only drafts to announce', async () => {
  await migrateTo(13);
  const seller = await insertUser('kemi');
  await database.execute(sql`
    INSERT INTO products (
      owner_id, type, title, slug, status, price_minor, currency, date, time_zone, venue,
      description, blocks, payment_window_days
    )
    SELECT ${seller.id}, 'ticket', 'Show', status, status, 1000, 'EUR', now(), 'UTC', '', '', '[]', 7
    FROM unnest(ARRAY['draft', 'live', 'closed']) AS status
  `);

  await migrateTo(14);

  expect(await database.queryRows(sql`SELECT status FROM products WHERE NOT is_announced`)).toEqual(
    [{ status: 'draft' }]
  );
});
