import { waitFor } from '@testing-library/react-native';
import { createFakeNetwork } from '../../../test/support/fakeNetwork';
import { createMemoryKeyValueStore } from '../../../test/support/memoryKeyValueStore';
import {
  createPage,
  createTextBlocks,
  readBlocks,
  savePage,
  sharePage,
} from '../../../test/support/pages';
import { createUser } from '../../../test/support/serverApi';
import { moveItem, spliceItems } from '../../utils/arrays';
import { createStarterContent } from '../../utils/pages/starters';
import { openAccount } from '../openAccount';
import { createConnectivityStore } from '../sync/connectivity';
import { openPageStore } from './openPageStore';
import { hasUnsentContent } from './pageRecords';

const clients = [];
afterEach(() => clients.splice(0).forEach((client) => client.quit()));

/** A device's page store against the real server, without any screen. */
async function launchClient(user, pageId) {
  const network = createFakeNetwork();
  const keyValueStore = createMemoryKeyValueStore();
  let account;

  async function fetchWithLoss(request) {
    const response = await network.fetch(request);
    if (request.method === 'PUT' && client.shouldDropResponse) {
      client.shouldDropResponse = false;
      throw new TypeError('The response was dropped');
    }
    return response;
  }

  const client = {
    network,
    keyValueStore,
    getRecord: () => client.pages.getRecord(pageId),
    hasUnsentContent: () =>
      Object.values(client.pages.store.getState().records).some(hasUnsentContent),
    async launch() {
      account = await openAccount({
        services: { apiUrl: process.env.TEST_API_URL, fetch: fetchWithLoss, keyValueStore },
        connectivity: createConnectivityStore(),
        credentials: user.credentials,
      });
      client.pages = openPageStore({ account, onPageCopied() {} });
      await waitFor(() => expect(client.pages.store.getState().isLoaded).toBe(true), {
        interval: 1,
      });
    },
    quit() {
      client.pages.close();
      account.close();
    },
    async relaunch() {
      client.quit();
      await client.launch();
    },
    reconnect() {
      network.setIsOnline(true);
      account.changeStream.openConnection();
    },
    editBlocks(blocks) {
      client.pages.editPage(pageId, { blocks });
      return client.pages.flushPage(pageId);
    },
    waitUntilSent: () => waitFor(() => expect(client.hasUnsentContent()).toBe(false)),
  };
  await client.launch();
  clients.push(client);
  await client.pages.refreshPage(pageId);
  return client;
}

async function launchWithPage() {
  const user = await createUser();
  const pageId = await createPage(user, { blocks: createTextBlocks({ a: 'one', b: 'two' }) });
  return { user, pageId, client: await launchClient(user, pageId) };
}

test('stores one version for a save whose response was lost, even across a relaunch', async () => {
  const { user, pageId, client } = await launchWithPage();
  client.network.stubRoute(`PUT /pages/${pageId}`, async (request) => {
    await fetch(request);
    client.network.setIsOnline(false);
    throw new TypeError('The response was dropped');
  });
  await client.editBlocks(createTextBlocks({ a: 'uno' }));
  await waitFor(() => expect(client.network.isOnline).toBe(false));
  client.network.stubRoute(`PUT /pages/${pageId}`, fetch);

  await client.relaunch();
  client.reconnect();

  await client.waitUntilSent();
  expect((await user.get(`/pages/${pageId}`)).version).toBe(2);
});

test('sends no content for a stale page that was only folded offline', async () => {
  const { user, pageId, client } = await launchWithPage();
  client.network.setIsOnline(false);
  await savePage(user, pageId, { baseVersion: 1, blocks: createTextBlocks({ a: 'newer' }) });
  client.pages.setFolded(pageId, 'a', true);

  client.reconnect();
  await client.pages.sendAllPages();

  expect(await user.get(`/pages/${pageId}`)).toMatchObject({ version: 2, foldState: { a: true } });
});

test('keeps a page written offline through a list refresh', async () => {
  const { client } = await launchWithPage();
  client.network.setIsOnline(false);
  const newPageId = client.pages.createPage(createStarterContent('lyrics'));
  client.network.stubProblem(`PUT /pages/${newPageId}`, { status: 503, code: 'internal_error' });

  client.reconnect();
  await client.pages.refreshPageList();

  expect(client.pages.getRecord(newPageId).content.kind).toBe('lyrics');
});

test('turns an offline edit of a deleted page into a new private page', async () => {
  const { user, pageId, client } = await launchWithPage();
  client.network.setIsOnline(false);
  await client.editBlocks(createTextBlocks({ a: 'kept' }));
  await user.delete(`/pages/${pageId}`);

  client.reconnect();

  await client.waitUntilSent();
  const { items } = await user.get('/pages');
  expect(await readBlocks(user, items[0].id)).toMatchObject([{ text: 'kept' }]);
});

test('removes a page from the device when its share is revoked', async () => {
  const [owner, user] = [await createUser(), await createUser()];
  const pageId = await createPage(owner);
  const share = await sharePage(owner, pageId, { user, permission: 'view' });
  const client = await launchClient(user, pageId);

  await owner.delete(`/shares/${share.id}`);

  await waitFor(() => expect(client.getRecord()).toBeUndefined());
});

test('downloads a page that was never opened, so that search finds its lines', async () => {
  const { user, client } = await launchWithPage();

  await createPage(user, { blocks: createTextBlocks({ a: 'First\nUn café noir' }) });

  await waitFor(() =>
    expect(client.pages.searchPages('CAFE')).toMatchObject([{ excerpt: 'Un café noir' }])
  );
});

test('finds a page on the device by words from its title and its lines, in any order', async () => {
  const { client } = await launchWithPage();

  expect(client.pages.searchPages('two ferry')).toMatchObject([{ excerpt: 'two' }]);
});

test('does not report an edit as stored when the device is full', async () => {
  const { client } = await launchWithPage();
  client.network.setIsOnline(false);
  client.keyValueStore.capacity = 0;

  await client.editBlocks(createTextBlocks({ a: 'unstored' }));

  expect(client.getRecord().writeState).toBe('failed');
});

test('writes to the device within two seconds while typing goes on', async () => {
  const { pageId, client } = await launchWithPage();
  client.network.setIsOnline(false);
  const setItem = jest.spyOn(client.keyValueStore, 'setItem');
  jest.useFakeTimers();

  for (const title of ['S', 'Sl', 'Sla', 'Slac', 'Slack']) {
    client.pages.editPage(pageId, { title });
    await jest.advanceTimersByTimeAsync(400);
  }

  expect(setItem).toHaveBeenCalledWith(expect.any(String), expect.stringContaining('Slack'));
});

/** A Lehmer generator. The returned function gives an integer from 0 to `count - 1`. */
function createRandomIndex(seed) {
  let state = seed;
  return (count) => {
    state = (state * 48271) % 2147483647;
    return state % count;
  };
}

test.each([11, 222, 3333])(
  'three unreliable clients end with equal pages and every edit in the history, seed=%i',
  async (seed) => {
    const { user, pageId } = await launchWithPage();
    await launchClient(user, pageId);
    await launchClient(user, pageId);
    const getIndex = createRandomIndex(seed);
    const words = [];

    function createWord() {
      words.push(`<${words.length}>`);
      return words.at(-1);
    }

    const insertBlock = (client, blocks, index) =>
      client.editBlocks(
        spliceItems(blocks, index, 0, createTextBlocks({ [`n${words.length}`]: createWord() }))
      );
    const appendWord = (client, blocks, index) =>
      client.editBlocks(
        spliceItems(blocks, index, 1, [
          { ...blocks[index], text: blocks[index].text + createWord() },
        ])
      );
    const actions = [
      insertBlock,
      appendWord,
      appendWord,
      (client, blocks, fromIndex) => client.editBlocks(moveItem(blocks, { fromIndex, toIndex: 0 })),
      // Deleting one's own unsent word would rightly leave it out of the history.
      (client, blocks, index) =>
        blocks.length > 1 &&
        !client.hasUnsentContent() &&
        client.editBlocks(spliceItems(blocks, index, 1)),
      (client) => Object.assign(client, { shouldDropResponse: true }),
      (client) =>
        client.network.isOnline ? client.network.setIsOnline(false) : client.reconnect(),
      (client) => client.relaunch(),
      (client) => client.pages.sendAllPages(),
      (client) => client.pages.sendAllPages(),
    ];
    for (let stepIndex = 0; stepIndex < 90; stepIndex += 1) {
      const client = clients[getIndex(clients.length)];
      const { blocks } = client.getRecord().content;
      const runAction = blocks.length === 0 ? insertBlock : actions[getIndex(actions.length)];
      await runAction(client, blocks, getIndex(blocks.length || 1));
    }

    clients.forEach((client) => client.reconnect());

    await waitFor(async () => {
      const serverBlocks = await readBlocks(user, pageId);
      for (const client of clients) {
        expect(client.hasUnsentContent()).toBe(false);
        expect(client.getRecord().content.blocks).toEqual(serverBlocks);
      }
    });
    const { version } = await user.get(`/pages/${pageId}`);
    const versions = await Promise.all(
      Array.from({ length: version }, (_, index) =>
        user.get(`/pages/${pageId}/versions/${index + 1}`)
      )
    );
    const history = JSON.stringify(versions.map(({ blocks }) => blocks));
    expect(words.filter((word) => !history.includes(word))).toEqual([]);
  }
);
