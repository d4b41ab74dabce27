import { describe, expect, test } from 'vitest';
import { uploadFile } from '../../dev/uploads.js';
import { createProject, getCreditCount } from '../support/assistant.js';
import { uploadTrack } from '../support/circle.js';
import { createCollaborator, createPage } from '../support/pages.js';
import { listItems } from '../support/requests.js';
import { createSale, launchProduct } from '../support/sales.js';
import { buildSlot, createMember, createSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ overrideAdapters: () => ({ languageModel: null }) });

function createProjectWith(owner, type, { id: itemId }) {
  return createProject(owner, { items: [{ type, itemId }] });
}

async function getHomeStep(user) {
  return (await user.get('/home').expect(200)).body.nextStep;
}

describe('items', () => {
  test('lists pages, sessions, files and launches in that order', async () => {
    const owner = await server.createUser();
    const { path } = await createProject(owner);
    const idsByType = {
      product: (await launchProduct(owner)).id,
      file: (await uploadFile(owner)).id,
      session: (await createSession(owner)).id,
      page: await createPage(owner),
    };

    for (const [type, id] of Object.entries(idsByType)) {
      await owner.put(`${path}/items/${type}/${id}`).expect(204);
    }

    const items = await listItems(owner, `${path}/items`);
    expect(items.map(({ type, id }) => [type, id])).toEqual(Object.entries(idsByType).reverse());
  });

  test('holds an item once when it is added twice', async () => {
    const owner = await server.createUser();
    const pageId = await createPage(owner);

    const project = await createProject(owner, { pageIds: [pageId, pageId] });

    expect(project.pageIds).toEqual([pageId]);
  });

  test('hides an item that is no longer shared', async () => {
    const owner = await server.createUser();
    const pageId = await createPage(owner);
    const reader = await createCollaborator(server, owner, { pageId, permission: 'view' });
    const { path } = await createProject(reader, { pageIds: [pageId] });

    await owner.delete(`/shares/${reader.share.id}`).expect(204);

    expect(await listItems(reader, `${path}/items`)).toEqual([]);
  });

  test('creates no project when one of its pages is unreadable', async () => {
    const pageId = await createPage(await server.createUser());
    const stranger = await server.createUser();

    await stranger.post('/projects', { name: 'EP', pageIds: [pageId] }).expect(403);

    expect(await listItems(stranger, '/projects')).toEqual([]);
  });

  test('keeps the items of a deleted project', async () => {
    const owner = await server.createUser();
    const pageId = await createPage(owner);
    const { path } = await createProject(owner, { pageIds: [pageId] });

    await owner.delete(path).expect(204);

    expect(await listItems(owner, '/pages')).toMatchObject([{ id: pageId }]);
  });
});

describe('the next step', () => {
  test('of an empty project is to write a page', async () => {
    const project = await createProject(await server.createUser());

    expect(project).toMatchObject({ completedStages: [], nextStep: { action: 'writePage' } });
  });

  test('after a page is to book a session', async () => {
    const owner = await server.createUser();

    const project = await createProject(owner, { pageIds: [await createPage(owner)] });

    expect(project).toMatchObject({
      completedStages: ['draft'],
      nextStep: { action: 'bookSession' },
    });
  });

  test.each([
    [['screenplay', 'blank'], true],
    [['screenplay', 'lyrics'], false],
  ])('with pages of the kinds %j has isFilm=%s', async (kinds, isFilm) => {
    const owner = await server.createUser();
    const pageIds = await Promise.all(kinds.map((kind) => createPage(owner, { kind })));

    expect((await createProject(owner, { pageIds })).nextStep).toMatchObject({ isFilm });
  });

  test.each([
    ['without a time', {}, 'scheduleSession'],
    ['with a time', buildSlot('10:00', '12:00'), 'recordTake'],
  ])('after a session %s opens that session', async (_description, fields, action) => {
    const owner = await server.createUser();
    const session = await createSession(owner, fields);

    const { nextStep } = await createProjectWith(owner, 'session', session);

    expect(nextStep).toMatchObject({ action, targetId: session.id });
  });

  test('after a take in one of its sessions is to share that take', async () => {
    const owner = await server.createUser();
    const session = await createSession(owner);
    const take = await uploadTrack(owner, { sessionId: session.id });

    const { nextStep } = await createProjectWith(owner, 'session', session);

    expect(nextStep).toMatchObject({ action: 'shareRecording', targetId: take.id });
  });

  test('ignores a session’s take that the user may not see', async () => {
    const owner = await server.createUser();
    const session = await createSession(owner, buildSlot('10:00', '12:00'));
    await uploadTrack(owner, { sessionId: session.id });
    const member = await createMember(server, owner, { session, canSeeFiles: false });

    const { completedStages } = await createProjectWith(member, 'session', session);

    expect(completedStages).toEqual(['book']);
  });

  test('after an early access post is to launch', async () => {
    const owner = await server.createUser();
    const track = await uploadTrack(owner);
    await owner.post('/posts', { fileId: track.id }).expect(201);

    const { nextStep } = await createProjectWith(owner, 'file', track);

    expect(nextStep.action).toBe('createLaunch');
  });

  test('after a launch is to promote it', async () => {
    const owner = await server.createUser();
    const product = await launchProduct(owner);

    const { nextStep } = await createProjectWith(owner, 'product', product);

    expect(nextStep).toMatchObject({ action: 'promoteLaunch', targetId: product.id });
  });

  test('after a sale opens the wallet', async () => {
    const { seller, product } = await createSale(server);

    const { nextStep } = await createProjectWith(seller, 'product', product);

    expect(nextStep).toMatchObject({ stage: null, action: 'openWallet' });
  });
});

describe('Home', () => {
  test('suggests a first page to a new account', async () => {
    expect(await getHomeStep(await server.createUser())).toEqual({
      stage: 'draft',
      action: 'writePage',
    });
  });

  test('suggests a project once there is a page', async () => {
    const user = await server.createUser();
    await createPage(user);

    expect((await getHomeStep(user)).action).toBe('createProject');
  });

  test('shows the step of the latest project that has no sale yet', async () => {
    const { seller, product } = await createSale(server);
    const project = await createProject(seller);
    await createProjectWith(seller, 'product', product);

    expect((await getHomeStep(seller)).projectId).toBe(project.id);
  });
});

test('without a model, a question about a project is refused and costs nothing', async () => {
  const user = await server.createUser();
  const project = await createProject(user);

  const response = await user.post('/assistant/messages', { text: 'Hi', projectId: project.id });

  expect(response.body).toMatchObject({ status: 503, code: 'assistant_unavailable' });
  expect(await getCreditCount(user)).toBe(20);
});
