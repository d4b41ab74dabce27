import { screen, waitFor } from '@testing-library/react-native';
import { createProjectOwner, formatEvents, setCreditCount } from '../../../test/support/assistant';
import { createDevice, launchApp } from '../../../test/support/devices';
import { pressButton, pressControl, typeText } from '../../../test/support/interactions';
import { readBlocks, readStoredText, sharePage } from '../../../test/support/pages';
import { createUser } from '../../../test/support/serverApi';

const MESSAGES_ROUTE = 'POST /assistant/messages';
const SCRIPTED_REPLY = /scripted reply.*from a model\./;

async function askQuestion(text = 'Is it done?') {
  await typeText('Ask about this project', text);
  await pressButton('Send');
}

async function readTexts(user, pageId) {
  return (await readBlocks(user, pageId)).map((block) => block.text);
}

/** Returns a response that sends `text` and stays open until the request is aborted. */
function createOpenResponse(request, text) {
  const stream = new ReadableStream({
    start(controller) {
      controller.enqueue(new TextEncoder().encode(text));
      request.signal.addEventListener('abort', () => controller.error(request.signal.reason));
    },
  });
  return new Response(stream);
}

test('shows a reply about the current project with the page that it used', async () => {
  await launchApp((await createProjectOwner()).user, '/assistant');

  await askQuestion();

  expect(await screen.findByText(SCRIPTED_REPLY)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ferry' })).toBeOnTheScreen();
});

test('shows the new balance after a reply', async () => {
  await launchApp((await createProjectOwner()).user, '/assistant');

  await askQuestion();

  expect(await screen.findByRole('button', { name: '19 credits' })).toBeOnTheScreen();
});

test('Stop aborts the request and keeps the text so far', async () => {
  const device = await launchApp((await createProjectOwner()).user, '/assistant');
  let sentRequest;
  device.network.stubRoute(MESSAGES_ROUTE, (request) => {
    sentRequest = request;
    return createOpenResponse(request, formatEvents({ text: { text: 'The bridge' } }));
  });
  await askQuestion();
  await screen.findByText('The bridge');

  await pressButton('Stop');

  expect(await screen.findByText(/^Stopped/)).toBeOnTheScreen();
  expect(screen.getByText('The bridge')).toBeOnTheScreen();
  expect(sentRequest.signal.aborted).toBe(true);
});

test('sends a failed question again', async () => {
  const device = await launchApp((await createProjectOwner()).user, '/assistant');
  const removeStub = device.network.stubRoute(
    MESSAGES_ROUTE,
    () => new Response(formatEvents({ error: { code: 'assistant_busy' } }))
  );
  await askQuestion();
  await screen.findByText(/The assistant is busy/);
  removeStub();

  await pressButton('Try again');

  expect(await screen.findByText(SCRIPTED_REPLY)).toBeOnTheScreen();
});

test('offers "Buy AI credits" at zero, and works again after the purchase', async () => {
  const { user } = await createProjectOwner();
  await setCreditCount(user, 0);
  await launchApp(user, '/assistant');

  await pressButton('Buy AI credits');
  await pressButton('Buy 100 AI credits for €3.00');
  await screen.findByText('100 credits left');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Tighten' })).toBeOnTheScreen();
});

test('without a model, says so and still shows the next step', async () => {
  const device = createDevice((await createProjectOwner()).user);
  device.network.stubRoute('GET /assistant', () =>
    Response.json({ modelName: null, contextLength: 16_000 })
  );

  await device.launchApp('/assistant');

  expect(await screen.findByText('No AI model is connected')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book a session' })).toBeOnTheScreen();
});

test('offline, keeps the typed question and disables Send', async () => {
  const device = await launchApp((await createProjectOwner()).user, '/assistant');
  await typeText('Ask about this project', 'Too slow?');

  await device.setIsOnline(false);

  expect(await screen.findByText('The assistant needs a connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Too slow?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('hides a cached reply as soon as its page is deleted offline', async () => {
  const { user, project } = await createProjectOwner();
  await user.post('/assistant/messages', { text: 'Is it done?', projectId: project.id });
  const device = await launchApp(user, '/assistant');
  await screen.findByText(SCRIPTED_REPLY);
  await device.setIsOnline(false);

  await pressControl('tab', 'Draft');
  await pressButton('Actions for Ferry');
  await pressButton('Delete');
  await pressButton('Delete page');
  await pressControl('tab', 'Assistant');

  await screen.findByText('The assistant needs a connection');
  expect(screen.queryByText(SCRIPTED_REPLY)).not.toBeOnTheScreen();
});

test('erases the stored copy of a reply when its page is deleted on another device', async () => {
  const { user, pageId, project } = await createProjectOwner();
  await user.post('/assistant/messages', { text: 'Is it done?', projectId: project.id });
  const device = await launchApp(user, '/assistant');
  await waitFor(async () => expect(await readStoredText(device)).toMatch(SCRIPTED_REPLY));
  await device.quitApp();
  await user.delete(`/pages/${pageId}`);

  await device.launchApp();

  await waitFor(async () => expect(await readStoredText(device)).not.toMatch(SCRIPTED_REPLY));
});

test('Undo in the editor’s panel restores a refined page', async () => {
  const { user, pageId } = await createProjectOwner();
  await launchApp(user, `/pages/${pageId}`);
  await pressButton('Ask the assistant');
  await pressButton('Tighten');
  await screen.findByText('A slow crossing');

  await pressButton('Undo');

  await screen.findByText(/^Undone/);
  expect(screen.queryByText('A slow crossing')).not.toBeOnTheScreen();
  expect(await readTexts(user, pageId)).toEqual([
    'A very slow crossing',
    'The café is just closing',
  ]);
});

test('lets a viewer ask about a page, but not refine it', async () => {
  const { user: owner, pageId } = await createProjectOwner();
  const viewer = await createUser();
  await sharePage(owner, pageId, { user: viewer, permission: 'view' });
  await launchApp(viewer, `/pages/${pageId}`);

  await pressButton('Ask the assistant');

  expect(await screen.findByLabelText('Ask about this page')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Tighten' })).not.toBeOnTheScreen();
});

test('"Start with the assistant" opens the drafted page', async () => {
  await launchApp(await createUser(), '/draft');

  await pressButton('Start with the assistant');
  await typeText('What is it about?', 'A lighthouse');
  await pressButton('Write a first draft');

  await screen.findByRole('button', { name: 'Page actions' });
  await waitFor(() => expect(screen.getByText('Scripted draft')).toBeOnTheScreen());
});

test('keeps the description when the connection drops during a draft', async () => {
  const device = await launchApp(await createUser(), '/assistant/draft');
  device.network.stubRoute(
    'POST /assistant/drafts',
    () => new Response(formatEvents({ start: {} }))
  );

  await typeText('What is it about?', 'A lighthouse');
  await pressButton('Write a first draft');

  expect(await screen.findByText(/The connection dropped/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A lighthouse')).toBeOnTheScreen();
});
