import JSZip from 'jszip';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { seedDemoData } from '../../dev/seedDemoData.js';
import { uploadFile } from '../../dev/uploads.js';
import { requestEmailCode } from '../support/emailCodes.js';
import { createFolder } from '../support/files.js';
import { createPage, createTextBlocks, savePage } from '../support/pages.js';
import {
  addVerifiedPayoutAccount,
  buyProduct,
  createLaunch,
  createOrder,
  createSale,
  getBalanceMinor,
  payOrder,
} from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function downloadExport(user) {
  const { body } = await user.get('/me/export').responseType('blob').expect(200);
  const archive = await JSZip.loadAsync(body, { checkCRC32: true });
  return {
    paths: Object.keys(archive.files),
    readText: (path) => archive.file(path).async('text'),
  };
}

async function deleteAccount(user) {
  return user.post('/me/deletion', { code: await requestEmailCode(server, user.email) });
}

function listTransfers(recipient) {
  return server.context.database.queryRows(sql`
    SELECT type, amount_minor FROM transfers WHERE recipient_id = ${recipient.id}
  `);
}

/** Returns the name of each table that has a row containing `text`. */
async function findTablesContaining(text) {
  const { database } = server.context;
  const tables = await database.queryRows(sql`
    SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename
  `);
  const rowCounts = await Promise.all(
    tables.map(({ name }) =>
      database.execute(
        sql`SELECT FROM ${raw(name)} AS record WHERE strpos(record::text, ${text}) > 0`
      )
    )
  );
  return tables.filter((_table, index) => rowCounts[index] > 0).map((table) => table.name);
}

describe('export', () => {
  test('holds each page as Markdown under its title', async () => {
    const user = await server.createUser();
    await createPage(user, { title: 'Ночь', blocks: createTextBlocks({ b1: 'First line' }) });

    const { readText } = await downloadExport(user);

    expect(await readText('Pages/Ночь.md')).toContain('First line');
  });

  test('holds the earlier versions of a page', async () => {
    const user = await server.createUser();
    const pageId = await createPage(user, { blocks: createTextBlocks({ b1: 'Cut verse' }) });
    await savePage(user, pageId, { baseVersion: 1 });

    const { readText } = await downloadExport(user);

    expect(await readText('Page history/Low Tide.jsonl')).toContain('Cut verse');
  });

  test('holds each file in its folder', async () => {
    const user = await server.createUser();
    const folder = await createFolder(user, { name: 'Demos' });
    await uploadFile(user, { folderId: folder.id, content: Buffer.from('Capo 2') });

    const { readText } = await downloadExport(user);

    expect(await readText('Drive/Demos/Notes.txt')).toBe('Capo 2');
  });

  test('gives equal and path-like titles safe, distinct names', async () => {
    const user = await server.createUser();
    await Promise.all([
      createPage(user, { title: '../A/B' }),
      createPage(user, { title: '../A/B' }),
    ]);

    const { paths } = await downloadExport(user);

    expect(paths.filter((path) => path.endsWith('.md'))).toEqual([
      'Pages/_._A_B.md',
      'Pages/_._A_B (2).md',
    ]);
  });
});

describe('deletion', () => {
  test('needs a fresh code', async () => {
    const user = await server.createUser();

    const response = await user.post('/me/deletion', { code: '123456' });

    expect(response.body.code).toBe('code_expired');
  });

  test('refunds a ticket for an event that is still ahead', async () => {
    const { seller, buyer, order } = await createSale(server);

    await deleteAccount(seller);

    expect(await listTransfers(buyer)).toEqual([
      { type: 'refund', amountMinor: order.amountMinor },
    ]);
  });

  test('pays out the remaining balance', async () => {
    const { seller, order } = await createSale(server);
    await addVerifiedPayoutAccount(server, seller);
    server.clock.advanceTime({ days: 31 });

    await deleteAccount(seller);

    expect(await listTransfers(seller)).toEqual([
      { type: 'payout', amountMinor: order.amountMinor },
    ]);
  });

  test('is refused while a balance has no payout account', async () => {
    const { seller } = await createSale(server);
    server.clock.advanceTime({ days: 31 });

    const response = await deleteAccount(seller);

    expect(response.body.code).toBe('payout_account_unverified');
  });

  test('is refused when the money for refunds has been paid out', async () => {
    const { seller, order } = await createSale(server);
    await addVerifiedPayoutAccount(server, seller);
    await seller.post('/payouts', { amountMinor: order.amountMinor }).expect(201);

    const response = await deleteAccount(seller);

    expect(response.body.code).toBe('refunds_exceed_balance');
  });

  test('leaves a released preorder downloadable for its buyer', async () => {
    const { seller, buyer, product } = await createLaunch(server, { type: 'preorder' });
    const file = await uploadFile(seller, { content: Buffer.from('Liner notes') });
    await seller.post(`/products/${product.id}/files`, { fileId: file.id });
    await buyProduct(server, buyer, product);
    await addVerifiedPayoutAccount(server, seller);
    server.clock.advanceTime({ days: 31 });
    expect((await deleteAccount(seller)).status).toBe(204);
    await server.runQueuedJobs();

    const { body: item } = await buyer.get(`/library/${product.id}`);
    const response = await buyer.get(item.files[0].downloadPath).responseType('blob');

    expect(response.body.toString()).toBe('Liner notes');
  });

  test('of a buyer leaves the seller’s balance unchanged', async () => {
    const { seller, buyer, order } = await createSale(server);

    await deleteAccount(buyer);

    expect(await getBalanceMinor(seller)).toBe(order.amountMinor);
  });

  test('of a buyer returns a payment that arrives afterwards', async () => {
    const { buyer, product } = await createLaunch(server);
    const order = await createOrder(buyer, product);
    await deleteAccount(buyer);

    payOrder(server, order);
    await server.runScheduledJob('pollRecentOrders');
    await server.runQueuedJobs();

    expect(await listTransfers(buyer)).toEqual([
      { type: 'refund', amountMinor: order.amountMinor },
    ]);
  });

  test('leaves only anonymous accounting and authorship rows of an account that used every area', async () => {
    await seedDemoData(server);
    const user = await server.createUser({ email: 'mira@example.com' });
    server.clock.advanceTime({ days: 120 });

    expect((await deleteAccount(user)).status).toBe(204);

    expect(await findTablesContaining(user.email)).toEqual([]);
    expect(await findTablesContaining(user.id)).toEqual([
      'orders',
      'ownerships',
      'products',
      'transfers',
      'users',
      'wallet_entries',
      'wallets',
    ]);
  });
});
