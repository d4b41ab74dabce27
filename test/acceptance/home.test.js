import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/devices';
import { pressButton, pressControl, typeText } from '../support/interactions';
import { createEmailAddress, readLatestCode } from '../support/serverApi';

async function signUp() {
  const email = createEmailAddress();
  await launchApp();
  await typeText('Email', email);
  await pressButton('Send me a code');
  await screen.findByText('Check your email');
  await typeText('Code', await readLatestCode(email));
  await typeText('Name', 'Ines');
  await typeText('Handle', email.slice(0, 13));
  await pressButton('Continue');
}

test('check 1, empty start: a new account has 0 of 500 MB and no pages, files or money', async () => {
  await signUp();

  expect(await screen.findByText('0 of 500 MB')).toBeOnTheScreen();
  expect(screen.getByText('€0.00')).toBeOnTheScreen();
  await pressButton('Draft');
  expect(await screen.findByText('Start with a line')).toBeOnTheScreen();
  await pressControl('tab', 'Make');
  await pressControl('tab', 'Drive');
  expect(await screen.findByText('Your Drive is empty')).toBeOnTheScreen();
  await pressControl('tab', 'Get Paid');
  expect(await screen.findByText('No sales yet')).toBeOnTheScreen();
});
