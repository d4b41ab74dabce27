import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/devices';
import { setUsedStorage } from '../support/files';
import { pressButton } from '../support/interactions';
import { createUser } from '../support/serverApi';

const MEGABYTE = 1024 ** 2;

test('check 6, storage limit: with 499 MB used, a 5 MB file is rejected', async () => {
  const user = await createUser();
  await setUsedStorage(user, 499 * MEGABYTE);
  const { services } = await launchApp(user, '/make?segment=drive');
  await screen.findByText('499 of 500 MB');
  services.deviceFileStore.addPickedFile({ name: 'Bass.wav', content: Buffer.alloc(5 * MEGABYTE) });

  await pressButton('Add to Drive');
  await pressButton('Upload from Files');

  expect(await screen.findByRole('button', { name: 'Drive full – buy space' })).toBeOnTheScreen();
  expect((await user.get('/files')).items).toEqual([]);
});
