import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../test/support/devices';
import { pressButton, typeText } from '../../../test/support/interactions';
import { createEmailAddress, createUser, readLatestCode } from '../../../test/support/serverApi';

async function requestCode(email) {
  await launchApp();
  await typeText('Email', email);
  await pressButton('Send me a code');
}

async function signInByEmail(email) {
  await requestCode(email);
  await screen.findByText('Check your email');
  await typeText('Code', await readLatestCode(email));
}

test('says that a handle is taken', async () => {
  const { handle } = await createUser();
  await signInByEmail(createEmailAddress());

  await typeText('Name', 'Ines');
  await typeText('Handle', handle);
  await pressButton('Continue');

  expect(await screen.findByText('Someone already has that handle.')).toBeVisible();
});

test('keeps a mistyped address beside its error', async () => {
  await requestCode('ines@example');

  await screen.findByText('That doesn’t look like an email address.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ines@example');
});

test('returns to sign-in when the server answers 401', async () => {
  const user = await createUser();
  await user.post('/auth/sign-out');

  await launchApp(user);

  expect(await screen.findByText('Send me a code')).toBeVisible();
});
