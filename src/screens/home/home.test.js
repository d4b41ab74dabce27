import { screen, waitFor } from '@testing-library/react-native';
import { createDevice, launchApp } from '../../../test/support/devices';
import { pressButton, typeText } from '../../../test/support/interactions';
import { createUser } from '../../../test/support/serverApi';

async function sendRejectedMessage(text) {
  const [sender, recipient] = await Promise.all([createUser(), createUser()]);
  const device = await launchApp(sender, `/conversations/${recipient.id}`);
  const removeStub = device.network.stubProblem('POST /messages', {
    status: 403,
    code: 'forbidden',
  });
  await typeText('Message', text);
  await pressButton('Send');
  await pressButton('Back');
  await screen.findByRole('button', { name: 'Discard' });
  removeStub();
  return { sender, recipient };
}

test('keeps the text of a rejected message on Home', async () => {
  await sendRejectedMessage('Friday at six?');

  expect(screen.getByText('Friday at six?')).toBeOnTheScreen();
});

test('sends a rejected message on Try again', async () => {
  const { sender, recipient } = await sendRejectedMessage('Friday at six?');

  await pressButton('Try again');

  await waitFor(async () => {
    const { items } = await sender.get(`/conversations/${recipient.id}/messages`);
    expect(items).toMatchObject([{ body: 'Friday at six?' }]);
  });
});

test('discards a rejected message after asking', async () => {
  await sendRejectedMessage('Friday at six?');

  await pressButton('Discard');
  await pressButton('Discard it');

  await waitFor(() => expect(screen.queryByText('Friday at six?')).toBeNull());
});

test('loads notifications on Retry after a failure', async () => {
  const device = createDevice(await createUser());
  const removeStub = device.network.stubProblem('GET /notifications', {
    status: 500,
    code: 'internal_error',
  });
  await device.launchApp('/notifications');
  await screen.findByText('That didn’t load');
  removeStub();

  await pressButton('Retry');

  expect(await screen.findByText('All quiet')).toBeVisible();
});

test('shows "Not allowed" for a 403', async () => {
  const device = createDevice(await createUser());
  device.network.stubProblem('GET /notifications', { status: 403, code: 'forbidden' });

  await device.launchApp('/notifications');

  expect(await screen.findByText('Not allowed')).toBeVisible();
});

test('shows cached notifications after an offline relaunch', async () => {
  const device = await launchApp(await createUser(), '/notifications');
  await screen.findByText('All quiet');
  await device.quitApp();
  await device.setIsOnline(false);

  await device.launchApp('/notifications');

  expect(await screen.findByText('All quiet')).toBeVisible();
});

test('loads notifications when the connection returns', async () => {
  const device = createDevice(await createUser());
  await device.setIsOnline(false);
  await device.launchApp('/notifications');
  await screen.findByText('You’re offline');

  await device.setIsOnline(true);

  expect(await screen.findByText('All quiet')).toBeVisible();
});
