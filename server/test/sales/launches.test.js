import { describe, expect, test } from 'vitest';
import { uploadFile } from '../../dev/uploads.js';
import { listItems } from '../support/requests.js';
import {
  buildProductFields,
  buyProduct,
  createLaunch,
  createSale,
  getFutureDate,
  launchProduct,
  uploadCover,
} from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';
import { createWebVisitor } from '../support/webVisitors.js';

const server = setUpTestServer();

function openPublicPage(product) {
  return createWebVisitor(server).get(new URL(product.publicUrl).pathname);
}

describe('launching', () => {
  test('makes a public link from the title', async () => {
    const { seller, product } = await createLaunch(server, { title: ' Première: Zoë’s Cut! ' });

    expect(product.publicUrl).toBe(`${server.url}/@${seller.handle}/premiere-zoes-cut`);
  });

  test('keeps the link working when the seller changes handle', async () => {
    const { seller, product } = await createLaunch(server);
    await seller.patch('/me', { handle: `${seller.handle}-new` }).expect(200);

    const response = await openPublicPage(product);

    expect(response.status).toBe(200);
  });

  test('gives parallel launches with one title different links', async () => {
    const seller = await server.createUser();

    const products = await Promise.all([launchProduct(seller), launchProduct(seller)]);

    expect(products.map(({ slug }) => slug).sort()).toEqual(['release-show', 'release-show-2']);
  });

  test.each([
    ['invalid_request', { priceMinor: 0 }],
    ['date_in_past', { date: getFutureDate(-1) }],
    ['currency_unsupported', { currency: 'XXX' }],
    ['currency_mismatch', { currency: 'GBP' }],
    ['invalid_time_zone', { timeZone: 'Europe/Atlantis' }],
  ])('answers %s for a second launch with %o', async (expectedCode, overrides) => {
    const { seller } = await createLaunch(server);

    const response = await seller.post('/products', buildProductFields(overrides));

    expect(response.body.code).toBe(expectedCode);
  });

  test('refuses fewer seats than are sold', async () => {
    const { seller, buyer, product } = await createLaunch(server);
    await buyProduct(server, buyer, product, { quantity: 2 });

    const response = await seller.patch(`/products/${product.id}`, { seats: 1 });

    expect(response.body.code).toBe('seats_already_taken');
  });

  test('refuses a block with the file of another user', async () => {
    const { seller, buyer, product } = await createLaunch(server);
    const blocks = [{ id: 'b1', type: 'audio', fileId: (await uploadFile(buyer)).id }];

    const response = await seller.patch(`/products/${product.id}`, { blocks });

    expect(response.status).toBe(403);
  });

  test('serves no drive file that the page does not show', async () => {
    const { seller, product } = await createLaunch(server);
    const file = await uploadCover(seller);

    const response = await server.anonymous.get(`/products/${product.id}/media/${file.id}`);

    expect(response.status).toBe(404);
  });
});

describe('public page', () => {
  test('has link-preview tags with the cover', async () => {
    const seller = await server.createUser();
    const product = await launchProduct(seller, { coverFileId: (await uploadCover(seller)).id });

    const response = await openPublicPage(product);

    expect(response.text).toContain(
      `property="og:image" content="${server.url}${product.coverPath}"`
    );
  });

  test('shows user text as text', async () => {
    const blocks = [
      { id: 'b1', type: 'questions', title: '<b>', items: [{ label: '<b>', detail: '<b>' }] },
    ];
    const { product } = await createLaunch(server, {
      title: '<b>',
      venue: '<b>',
      description: '<b>',
      blocks,
    });

    const response = await openPublicPage(product).expect(200);

    expect(response.text).not.toContain('<b>');
  });

  test('says that the tickets are sold out', async () => {
    const { product } = await createSale(server, { seats: 1 });

    expect((await openPublicPage(product)).text).toContain('Sold out');
  });

  test('says that sales are closed', async () => {
    const { product } = await createLaunch(server, { status: 'closed' });

    expect((await openPublicPage(product)).text).toContain('Sales closed');
  });

  test('does not find a draft', async () => {
    const { product } = await createLaunch(server, { status: 'draft' });

    expect((await openPublicPage(product)).status).toBe(404);
  });
});

describe('preorders', () => {
  async function attachFile({ seller, product }, text) {
    const file = await uploadFile(seller, { name: `${text}.txt`, content: Buffer.from(text) });
    await seller.post(`/products/${product.id}/files`, { fileId: file.id }).expect(204);
    return file;
  }

  async function createSoldPreorder() {
    const launch = await createLaunch(server, { type: 'preorder', title: 'Demos' });
    const file = await attachFile(launch, 'master');
    await buyProduct(server, launch.buyer, launch.product);
    return { ...launch, file };
  }

  async function removeFirstFile({ seller, product }) {
    const { files } = (await seller.get(`/products/${product.id}`)).body;
    return seller.delete(`/products/${product.id}/files/${files[0].id}`);
  }

  async function passReleaseDate() {
    server.clock.advanceTime({ days: 31 });
    await server.runScheduledJob('releaseDuePreorders');
    await server.runQueuedJobs();
  }

  async function downloadTexts({ buyer, product }) {
    const { files } = (await buyer.get(`/library/${product.id}`)).body;
    return Promise.all(
      files.map(async ({ downloadPath }) => (await fetch(server.url + downloadPath)).text())
    );
  }

  test('lists no file before the date', async () => {
    expect(await downloadTexts(await createSoldPreorder())).toEqual([]);
  });

  test('refuses a download before the date', async () => {
    const { seller, buyer, product } = await createSoldPreorder();
    const { files } = (await seller.get(`/products/${product.id}`)).body;

    expect((await buyer.get(`/purchased-files/${files[0].id}`)).status).toBe(403);
  });

  test('mails the buyer once on the date', async () => {
    const { buyer } = await createSoldPreorder();

    await passReleaseDate();
    await passReleaseDate();

    const mails = await server.listMails(buyer.email);
    expect(mails.filter(({ subject }) => subject === '“Demos” is out')).toHaveLength(1);
  });

  test('delivers the bytes after the seller deletes the file and the product', async () => {
    const preorder = await createSoldPreorder();
    await preorder.seller.delete(`/files/${preorder.file.id}`).expect(204);
    await preorder.seller.delete(`/products/${preorder.product.id}`).expect(204);

    await passReleaseDate();

    expect(await downloadTexts(preorder)).toEqual(['master']);
  });

  test('delivers only the replacement of a file that was swapped before the date', async () => {
    const preorder = await createSoldPreorder();
    await attachFile(preorder, 'remaster');
    await removeFirstFile(preorder);

    await passReleaseDate();

    expect(await downloadTexts(preorder)).toEqual(['remaster']);
  });

  test('refuses to remove the last file before the date', async () => {
    const response = await removeFirstFile(await createSoldPreorder());

    expect(response.body.code).toBe('last_preorder_file');
  });

  test('keeps a file that is removed after the date', async () => {
    const preorder = await createSoldPreorder();
    await passReleaseDate();

    await removeFirstFile(preorder);

    expect(await downloadTexts(preorder)).toEqual(['master']);
  });

  test('refuses to delete a sold preorder that has no file', async () => {
    const { seller, product } = await createSale(server, { type: 'preorder' });

    expect((await seller.delete(`/products/${product.id}`)).body.code).toBe('launch_undelivered');
  });

  test('refuses to postpone a preorder that is out', async () => {
    const { seller, product } = await createSoldPreorder();
    await passReleaseDate();

    const response = await seller.patch(`/products/${product.id}`, { date: getFutureDate(90) });

    expect(response.body.code).toBe('already_delivered');
  });
});

describe('followers', () => {
  async function createFollowedLaunch(overrides) {
    const [seller, follower] = [await server.createUser(), await server.createUser()];
    await follower.post('/follows', { followeeId: seller.id }).expect(201);
    const { id } = await launchProduct(seller, overrides);
    const setStatus = (status) => seller.patch(`/products/${id}`, { status }).expect(200);
    return { seller, follower, setStatus };
  }

  async function listNotifications(user) {
    await server.runQueuedJobs();
    return listItems(user, '/notifications');
  }

  test('are told of a new launch', async () => {
    const { seller, follower } = await createFollowedLaunch();

    expect(await listNotifications(follower)).toMatchObject([
      { linkPath: `/studios/${seller.handle}/release-show` },
    ]);
  });

  test('are not told of a draft', async () => {
    const { follower } = await createFollowedLaunch({ status: 'draft' });

    expect(await listNotifications(follower)).toEqual([]);
  });

  test('are told once of a draft that is published twice', async () => {
    const { follower, setStatus } = await createFollowedLaunch({ status: 'draft' });

    for (const status of ['live', 'draft', 'live']) {
      await setStatus(status);
    }

    expect(await listNotifications(follower)).toHaveLength(1);
  });
});
