import { screen } from '@testing-library/react-native';
import { createDevice, launchApp } from '../../../test/support/devices';
import { pressButton } from '../../../test/support/interactions';
import { createUser } from '../../../test/support/serverApi';

test('loads the list on Retry after a failure', async () => {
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

test('shows the cached list after an offline relaunch', async () => {
  const device = await launchApp(await createUser(), '/notifications');
  await screen.findByText('All quiet');
  await device.quitApp();
  await device.setIsOnline(false);

  await device.launchApp('/notifications');

  expect(await screen.findByText('All quiet')).toBeVisible();
});

test('loads the list by itself when the connection returns', async () => {
  const device = createDevice(await createUser());
  await device.setIsOnline(false);
  await device.launchApp('/notifications');
  await screen.findByText('You’re offline');

  await device.setIsOnline(true);

  expect(await screen.findByText('All quiet')).toBeVisible();
});
