import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { launchApp } from '../../../test/support/devices';
import { pressButton, typeText } from '../../../test/support/interactions';
import { createUser, readLatestCode } from '../../../test/support/serverApi';

async function signOut() {
  await screen.findByText('Free space');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByText('Send me a code');
}

test('shows an edited bio on the account screen', async () => {
  await launchApp(await createUser(), '/account/profile');

  await typeText('Bio', 'Cellist in Lisbon');
  await pressButton('Save');

  expect(await screen.findByText('Cellist in Lisbon')).toBeOnTheScreen();
});

test('leaves nothing of the account on the phone after signing out', async () => {
  const device = await launchApp(await createUser(), '/account');

  await signOut();

  expect(await device.services.keyValueStore.getAllKeys()).toEqual([]);
});

test('erases the cached pictures when signing out', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await launchApp(await createUser(), '/account');

  await signOut();

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});

test('revokes the token when signing out', async () => {
  const user = await createUser();
  await launchApp(user, '/account');

  await signOut();

  await expect(user.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('names unsent work before signing out', async () => {
  const device = await launchApp(await createUser(), '/draft');
  await device.setIsOnline(false);
  await pressButton('New page');
  await pressButton('Lyrics');
  await screen.findByText('Offline – saved on device');
  await device.quitApp();
  await device.launchApp('/account');

  await pressButton('Sign out');

  expect(await screen.findByText(/only on this phone: 1 edited page\./)).toBeOnTheScreen();
});

test('erases the account from the phone after deleting it with a code', async () => {
  const user = await createUser();
  const device = await launchApp(user, '/account/delete');
  await pressButton('Delete my account');
  await waitFor(async () => expect(await readLatestCode(user.email)).toBeDefined());

  await typeText('Code', await readLatestCode(user.email));
  await pressButton('Delete for good');

  await screen.findByText('Your account is deleted.');
  expect(await device.services.keyValueStore.getAllKeys()).toEqual([]);
});
