import { createUser } from '../../test/support/serverApi';
import { clickButton, openApp, stubRoute, test } from '../support/preview';
import { captureScreen, captureScreenStates } from '../support/screenshots';

captureScreenStates('home', '/');
captureScreenStates('notifications', '/notifications');

test('home with a rejected change', async ({ page }) => {
  const [sender, recipient] = await Promise.all([
    createUser({ displayName: 'Ines Duarte' }),
    createUser({ displayName: 'Rui Costa' }),
  ]);
  await stubRoute(page, '/messages', { status: 403, json: { status: 403, code: 'forbidden' } });
  await openApp(page, sender, `/conversations/${recipient.id}`);
  await page.getByRole('textbox').fill('Are you free on Friday to double the chorus?');
  await clickButton(page, 'Send');
  await clickButton(page, 'Back');
  await page.getByRole('button', { name: 'Discard' }).waitFor();
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await captureScreen(page, 'home-rejected');

  await clickButton(page, 'Discard');
  await captureScreen(page, 'home-rejected-discard');
});
