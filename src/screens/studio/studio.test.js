import { act, screen, waitFor } from '@testing-library/react-native';
import { createDevice, launchApp } from '../../../test/support/devices';
import { uploadFile } from '../../../test/support/files';
import { pressButton, typeText } from '../../../test/support/interactions';
import { createUser } from '../../../test/support/serverApi';
import {
  createFollower,
  createInnerCircleMember,
  createStudioTeam,
} from '../../../test/support/studio';
import { updateItem } from '../../utils/arrays';

describe('the builder', () => {
  /** Opens the owner's banner editor, types a title, then lets the designer change a block. */
  async function editDuringDesignerChange(blockId) {
    const { owner, designer, builderPath, draftPath } = await createStudioTeam();
    const { blocks } = await designer.get(draftPath);
    await launchApp(owner, builderPath);
    await pressButton('Edit Banner');
    await typeText('Title', 'By the owner');
    const changedBlocks = updateItem(blocks, blockId, { title: 'By the designer' });
    await act(() => designer.put(draftPath, { blocks: changedBlocks, baseVersion: 0 }));
    await screen.findByText('By the designer', { includeHiddenElements: true });
  }

  test("keeps a designer's change to another block", async () => {
    await editDuringDesignerChange('circle');

    await pressButton('Save to draft');

    expect(await screen.findByText('By the owner')).toBeVisible();
    expect(screen.getByText('By the designer')).toBeVisible();
  });

  test("warns before replacing a designer's change to the same block", async () => {
    await editDuringDesignerChange('banner');

    await pressButton('Save to draft');

    expect(await screen.findByText(/Someone else changed this block/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('By the owner');
  });

  test('withholds Publish when the draft changes during a preview', async () => {
    const { owner, designer, builderPath, draftPath } = await createStudioTeam();
    await launchApp(owner, `${builderPath}/preview`);
    await screen.findByText('Publish this version');

    await act(() => designer.put(draftPath, { blocks: [], baseVersion: 0 }));

    await screen.findByText('The draft has changed since this preview.');
    expect(screen.queryByText('Publish this version')).toBeNull();
  });

  test('moves a block from its menu', async () => {
    const { owner, builderPath, draftPath } = await createStudioTeam();
    await launchApp(owner, builderPath);

    await pressButton('Options for Circle');
    await pressButton('Move up');

    await screen.findByText('Discard draft');
    const { blocks } = await act(() => owner.get(draftPath));
    expect(blocks.map(({ type }) => type)).toEqual(['banner', 'circle', 'products']);
  });

  test('names a link that is not a web address', async () => {
    const { owner, builderPath } = await createStudioTeam();
    await launchApp(owner, `${builderPath}/blocks/socials/new`);

    await typeText('Web or email address', '@ines');
    await pressButton('Save to draft');

    expect(await screen.findByText(/“@ines” isn’t a web or email address/)).toBeVisible();
  });
});

describe('the Circle', () => {
  test('follows a studio that was never published', async () => {
    const owner = await createUser({ displayName: 'Ines Duarte' });
    await launchApp(await createUser(), `/studios/${owner.handle}`);

    await pressButton('Follow Ines Duarte');

    expect(await screen.findByText('1 follower')).toBeVisible();
  });

  test('posts the file that the link names to the Inner Circle', async () => {
    const author = await createUser();
    const member = await createInnerCircleMember(author);
    const file = await uploadFile(author, { name: 'Low Tide.wav' });
    await launchApp(author, `/new-post?fileId=${file.id}`);

    await pressButton('Share with Circle');

    await screen.findByText('No comments yet.');
    expect((await act(() => member.get('/posts'))).items).toMatchObject([{ title: 'Low Tide' }]);
  });
});

describe('messages', () => {
  async function openRequest() {
    const [sender, recipient] = await Promise.all([
      createUser({ displayName: 'Rui Costa' }),
      createUser(),
    ]);
    await sender.post('/messages', { toId: recipient.id, body: 'Free in June?' });
    await launchApp(recipient, `/conversations/${sender.id}`);
    await screen.findByText('Needs approval');
  }

  test('offers a reply once a request is approved', async () => {
    await openRequest();

    await pressButton('Approve');

    expect(await screen.findByLabelText('Message')).toBeVisible();
  });

  test('blocks the sender of a request after asking', async () => {
    await openRequest();

    await pressButton('Block');
    await screen.findByText('Block Rui Costa?');
    await pressButton('Block');

    expect(await screen.findByText('You blocked Rui Costa.')).toBeVisible();
  });

  test('sends a message written offline when the connection returns', async () => {
    const [sender, recipient] = await Promise.all([createUser(), createUser()]);
    const device = await launchApp(sender, `/conversations/${recipient.id}`);
    await screen.findByText('No messages yet');
    await device.setIsOnline(false);
    await typeText('Message', 'On the train');
    await pressButton('Send');
    await screen.findByText('Waiting to send');

    await device.setIsOnline(true);

    expect(await screen.findByText('Waiting for approval')).toBeVisible();
  });

  test('sends a first message that was written offline', async () => {
    const recipient = await createUser();
    const device = await launchApp(await createFollower(recipient), `/studios/${recipient.handle}`);
    await screen.findByText('Message');
    await device.setIsOnline(false);
    await pressButton(`Message ${recipient.displayName}`);
    await typeText('Message', 'On the train');
    await pressButton('Send');
    await screen.findByText('Waiting to send');

    await device.setIsOnline(true);

    await waitFor(async () =>
      expect((await recipient.get('/conversations?mailbox=inbox')).items).toHaveLength(1)
    );
  });

  test('clears the unread count of a conversation that is opened', async () => {
    const recipient = await createUser();
    const sender = await createFollower(recipient);
    await sender.post('/messages', { toId: recipient.id, body: 'Soundcheck at five' });
    await launchApp(recipient, '/conversations');

    await pressButton(/1 new/);

    await waitFor(() =>
      expect(screen.queryByText('1 new', { includeHiddenElements: true })).not.toBeOnTheScreen()
    );
  });
});

describe('notifications', () => {
  test('a notification opens its subject', async () => {
    const { designer } = await createStudioTeam();
    await launchApp(designer, '/notifications');

    await pressButton(/invited you to design/);

    expect(await screen.findByText('Your changes go live when Ines publishes.')).toBeOnTheScreen();
  });

  test('a push message opens its subject', async () => {
    const { designer, builderPath } = await createStudioTeam();
    const pushGateway = { register: async () => {}, onMessage: jest.fn(() => () => {}) };
    await createDevice(designer, { pushGateway }).launchApp();
    await waitFor(() => expect(pushGateway.onMessage).toHaveBeenCalled());
    const [deliverMessage] = pushGateway.onMessage.mock.lastCall;

    await act(async () => deliverMessage({ text: 'Ines invited you', linkPath: builderPath }));
    await pressButton('Open');

    expect(await screen.findByText('Your changes go live when Ines publishes.')).toBeOnTheScreen();
  });
});
