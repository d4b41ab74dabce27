import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../test/support/devices';
import { receiveLink } from '../../../test/support/fakeLinking';
import { pressButton, typeText } from '../../../test/support/interactions';
import {
  anonymous,
  createEmailAddress,
  createRequestMethods,
  createUser,
  readLatestCode,
} from '../../../test/support/serverApi';

async function requestCode(email) {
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
  await launchApp();
  await signInByEmail(createEmailAddress());

  await typeText('Name', 'Ines');
  await typeText('Handle', handle);
  await pressButton('Continue');

  expect(await screen.findByText('Someone already has that handle.')).toBeVisible();
});

test('suggests a handle from the name', async () => {
  await launchApp();
  await signInByEmail(createEmailAddress());

  await typeText('Name', 'Inês da Luz');

  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('ines-da-luz');
});

test('keeps a typed handle when the name changes', async () => {
  await launchApp();
  await signInByEmail(createEmailAddress());
  await typeText('Handle', 'cellist');

  await typeText('Name', 'Inês da Luz');

  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('cellist');
});

test('offers the name that a buyer gave on the web', async () => {
  const email = createEmailAddress();
  await anonymous.post('/auth/code', { email });
  const code = await readLatestCode(email);
  const { token } = await anonymous.post('/auth/verify', { email, code });
  await createRequestMethods(token).patch('/me', { displayName: 'Rui Costa' });
  await launchApp();

  await signInByEmail(email);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Rui Costa');
});

test('opens a link that arrived during sign-in', async () => {
  const { email } = await createUser();
  await launchApp();
  receiveLink('roomtone://notifications');

  await signInByEmail(email);

  expect(await screen.findByText('All quiet')).toBeOnTheScreen();
});

test('does not open the previous account’s link for the next one', async () => {
  const { email } = await createUser();
  await launchApp(await createUser(), '/account');
  await pressButton('Sign out');
  await pressButton('Sign out');

  await signInByEmail(email);

  expect(await screen.findByRole('button', { name: 'Draft' })).toBeOnTheScreen();
});

test('keeps a mistyped address beside its error', async () => {
  await launchApp();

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
