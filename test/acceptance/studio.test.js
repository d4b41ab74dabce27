import { act, screen } from '@testing-library/react-native';
import { launchApp } from '../support/devices';
import { pressButton, typeText } from '../support/interactions';
import { anonymous, createUser } from '../support/serverApi';
import { createFollower, createInnerCircleMember, createStudioTeam } from '../support/studio';

test('check 9, Circle limit: adding a 41st Inner Circle member is blocked', async () => {
  const owner = await createUser();
  await Promise.all(Array.from({ length: 40 }, () => createInnerCircleMember(owner)));
  await createFollower(owner, { displayName: 'Rui Costa' });
  await launchApp(owner, '/my-studio?segment=circle');

  await pressButton('Add Rui Costa to your Inner Circle');

  expect(await screen.findByText(/Your Inner Circle is full at 40/)).toBeOnTheScreen();
  expect((await owner.get('/circle')).innerCircleCount).toBe(40);
});

test("check 10, message approval: a non-follower's message shows as needing approval", async () => {
  const [sender, recipient] = await Promise.all([createUser(), createUser()]);
  await launchApp(sender, `/conversations/${recipient.id}`);

  await typeText('Message', 'Are you free in June?');
  await pressButton('Send');

  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  expect(await recipient.get('/messages/counts')).toEqual({ unreadCount: 0, requestCount: 1 });
});

test("check 10, message approval: a follower's message arrives directly", async () => {
  const recipient = await createUser();
  const follower = await createFollower(recipient);
  await launchApp(recipient, '/conversations');
  await screen.findByText('No messages yet');

  await act(() => follower.post('/messages', { toId: recipient.id, body: 'Loved the show' }));

  expect(await screen.findByText('Loved the show')).toBeOnTheScreen();
});

test('check 11, designer drafts: the public link changes only when the owner publishes', async () => {
  const { owner, designer } = await createStudioTeam();
  const getPublicHtml = () => anonymous.get(`/@${owner.handle}`);
  const originalHtml = await getPublicHtml();
  const designerDevice = await launchApp(designer, '/my-studio');
  await pressButton(/Ines Duarte/);
  await pressButton('Edit Banner');
  await typeText('Title', 'Winter tour');
  await pressButton('Save to draft');
  await screen.findByText('Winter tour');
  await designerDevice.quitApp();
  expect(await getPublicHtml()).toBe(originalHtml);

  await launchApp(owner, '/my-studio');
  await pressButton(/Ben made 1 change/);
  await pressButton('Publish this version');
  await screen.findByText('Your page is live');

  expect(await getPublicHtml()).toContain('Winter tour');
});
