import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { createLanguageModel } from '../../src/adapters/languageModel.js';
import { createLogger } from '../../src/http/logging.js';
import { reserveCredit } from '../../src/modules/assistant/credits.js';
import { eraseProjectsAndThreads } from '../../src/modules/assistant/service.js';
import {
  askQuestion,
  createProject,
  getCreditCount,
  listThread,
  postForEvents,
} from '../support/assistant.js';
import { finishReply, startModelEndpoint, writeText } from '../support/modelEndpoint.js';
import { createCollaborator, createPage, createTextBlocks } from '../support/pages.js';
import { listItems, runInParallel } from '../support/requests.js';
import { createSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/testServer.js';

const SECRET = 'marzipan lighthouse';
const CONTEXT_LENGTH = 4000;
const logLines = [];
const endpoint = await startModelEndpoint();
const server = setUpTestServer({
  variables: {
    ...endpoint.variables,
    AI_CONTEXT_CHARACTERS: String(CONTEXT_LENGTH),
    LOG_LEVEL: 'info',
  },
  overrideAdapters({ aiEndpoint }) {
    const logger = createLogger('info', { write: (line) => logLines.push(line) });
    return { logger, languageModel: createLanguageModel(aiEndpoint, logger) };
  },
});

function createTextPage(owner, text, title = 'Notes') {
  return createPage(owner, { title, blocks: createTextBlocks({ a: text }) });
}

async function countStoredMessages(user) {
  const statement = sql`SELECT count(*) FROM assistant_messages WHERE user_id = ${user.id}`;
  return (await server.context.database.queryRow(statement)).count;
}

/** Returns a reader whose project thread has one reply that quotes the owner's page. */
async function createQuotingThread() {
  const owner = await server.createUser();
  const pageId = await createTextPage(owner, SECRET);
  const reader = await createCollaborator(server, owner, { pageId, permission: 'view' });
  const thread = { projectId: (await createProject(reader, { pageIds: [pageId] })).id };
  endpoint.setReply(`It says ${SECRET}`);
  await askQuestion(reader, thread);
  return { owner, reader, pageId, thread };
}

describe('replies', () => {
  test('names the pages, streams the text, then sends the stored message', async () => {
    const user = await server.createUser();
    const pageId = await createTextPage(user, 'Salt');

    const events = await postForEvents(user, '/assistant/messages', { text: 'Any good?', pageId });

    expect(events).toMatchObject([
      { name: 'start', data: { pages: [{ id: pageId, title: 'Notes' }] } },
      { name: 'text', data: { text: 'A reply' } },
      { name: 'done', data: { requestText: 'Any good?', replyText: 'A reply', isComplete: true } },
    ]);
  });

  test('keeps a stopped reply as far as it got', async () => {
    const user = await server.createUser();
    endpoint.handleRequest = (response) => writeText(response, 'First words');
    const response = await fetch(`${server.url}/assistant/messages`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${user.token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ text: 'Go on' }),
    });

    for await (const chunk of response.body.pipeThrough(new TextDecoderStream())) {
      if (chunk.includes('First words')) {
        break;
      }
    }

    await expect
      .poll(() => listThread(user))
      .toMatchObject([{ replyText: 'First words', isComplete: false }]);
  });

  test('keeps a thread about a shared page from the page’s other readers', async () => {
    const { owner, reader, pageId } = await createQuotingThread();

    await askQuestion(reader, { pageId });

    expect(await listThread(owner, { pageId })).toEqual([]);
  });
});

describe('context', () => {
  test('puts the page that matches the question first', async () => {
    const user = await server.createUser();
    await createTextPage(user, 'The trombone enters late', 'Arrangement');
    await createTextPage(user, 'The van leaves at noon', 'Tour');

    const { pages } = await askQuestion(user, { text: 'Is the trombone in?' });

    expect(pages.map((page) => page.title)).toEqual(['Arrangement', 'Tour']);
  });

  test('leaves out pages that are not in the project', async () => {
    const user = await server.createUser();
    await createTextPage(user, SECRET);

    await askQuestion(user, { projectId: (await createProject(user)).id });

    expect(endpoint.getLastPrompt()).not.toContain(SECRET);
  });

  test('includes the sessions of the project and their plans', async () => {
    const user = await server.createUser();
    const session = await createSession(user, { name: 'Choir day' });
    const project = await createProject(user, { items: [{ type: 'session', itemId: session.id }] });

    const { pages } = await askQuestion(user, { projectId: project.id });

    expect(endpoint.getLastPrompt()).toContain('session: Choir day');
    expect(pages).toMatchObject([{ id: session.planPageId }]);
  });

  test('cuts a long page down to the budget, keeping the passage that was asked about', async () => {
    const user = await server.createUser();
    const pageId = await createTextPage(
      user,
      `${'Waves on the wall\n'.repeat(3000)}A trombone in F`
    );

    await askQuestion(user, { pageId, text: 'Which key is the trombone in?' });

    const [, pageText] = endpoint.getLastPrompt().match(/<page .*?>\n(.*)\n<\/page>/s);
    expect(pageText).toContain('A trombone in F');
    expect(pageText.length).toBeLessThanOrEqual(CONTEXT_LENGTH);
  });
});

describe.each([
  ['deleted', ({ owner, pageId }) => owner.delete(`/pages/${pageId}`).expect(204)],
  ['unshared', ({ owner, reader }) => owner.delete(`/shares/${reader.share.id}`).expect(204)],
])('a page that is %s', (_description, removePage) => {
  test('is in the prompt and its history before, and in neither afterwards', async () => {
    const fixture = await createQuotingThread();
    await askQuestion(fixture.reader, fixture.thread);
    const quotingMessages = endpoint.requests
      .at(-1)
      .body.messages.filter(({ content }) => content.includes(SECRET));
    expect(quotingMessages.map(({ role }) => role)).toEqual(['system', 'assistant']);

    await removePage(fixture);
    await askQuestion(fixture.reader, fixture.thread);

    expect(endpoint.getLastPrompt()).not.toContain(SECRET);
  });

  test('takes with it a reply that saw it only through the history', async () => {
    const fixture = await createQuotingThread();
    const { reader, thread, pageId } = fixture;
    await reader.delete(`/projects/${thread.projectId}/items/page/${pageId}`).expect(204);
    await askQuestion(reader, thread);

    await removePage(fixture);

    expect(await listThread(reader, thread)).toEqual([]);
  });

  test('leaves no stored reply in a thread that is never opened again', async () => {
    const fixture = await createQuotingThread();

    await removePage(fixture);
    await server.runScheduledJob('deleteUnreadableReplies');

    expect(await countStoredMessages(fixture.reader)).toBe(0);
  });

  test('during a reply keeps that reply from being stored', async () => {
    const fixture = await createQuotingThread();
    endpoint.handleRequest = (response) =>
      removePage(fixture).then(() => finishReply(response, SECRET));

    const error = await askQuestion(fixture.reader, fixture.thread);

    expect(error.code).toBe('assistant_source_removed');
    expect(await listThread(fixture.reader, fixture.thread)).toEqual([]);
  });
});

describe('privacy', () => {
  test('logs no content when the endpoint’s error quotes the prompt', async () => {
    const { reader, thread } = await createQuotingThread();
    endpoint.handleRequest = (response) => response.writeHead(400).end(endpoint.getLastPrompt());

    await askQuestion(reader, { ...thread, text: SECRET });

    expect(logLines.join('')).toContain('Language model request failed');
    expect(logLines.join('')).not.toContain(SECRET);
  });

  test('erases a user’s projects and threads', async () => {
    const { reader } = await createQuotingThread();
    await askQuestion(reader);

    await eraseProjectsAndThreads(server.context.database, reader.id);

    expect(await countStoredMessages(reader)).toBe(0);
    expect(await listItems(reader, '/projects')).toEqual([]);
  });
});

describe('credits', () => {
  test('charges one credit for a reply', async () => {
    const user = await server.createUser();

    await askQuestion(user);

    expect(await getCreditCount(user)).toBe(19);
  });

  test.each([
    ['assistant_busy', (response) => response.writeHead(429).end()],
    ['assistant_failed', (response) => writeText(response, 'Half').then(() => response.destroy())],
    ['assistant_reply_malformed', (response) => finishReply(response, ' ')],
  ])('refunds a request that ends with %s', async (expectedCode, handleRequest) => {
    const user = await server.createUser();
    endpoint.handleRequest = handleRequest;

    const error = await askQuestion(user);

    expect(error.code).toBe(expectedCode);
    expect(await getCreditCount(user)).toBe(20);
  });

  test('accepts only as many parallel requests as there are credits', async () => {
    const user = await server.createUser();

    const responses = await runInParallel(25, () =>
      user.post('/assistant/messages', { text: 'Hi' }).buffer()
    );

    const refusals = responses.filter(({ status }) => status === 402);
    expect(refusals.map(({ body }) => body.code)).toEqual(Array(5).fill('ai_credits_exhausted'));
    expect(await getCreditCount(user)).toBe(0);
  });

  test('refunds an expired reservation, but not a spent credit', async () => {
    const user = await server.createUser();
    await askQuestion(user);
    await reserveCredit(server.context, user.id);

    server.clock.advanceTime({ hours: 1 });
    await server.runScheduledJob('refundExpiredCredits');

    expect(await getCreditCount(user)).toBe(19);
  });
});
