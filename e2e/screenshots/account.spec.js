import { openApp, test } from '../support/preview';
import { captureScreen, captureScreenStates, signInDemoUser } from '../support/screenshots';

captureScreenStates('account', '/account', { hasEmptyState: false });
captureScreenStates('account-profile', '/account/profile', { hasEmptyState: false });
captureScreenStates('account-passkeys', '/account/passkeys');
captureScreenStates('account-devices', '/account/devices', { hasEmptyState: false });
captureScreenStates('account-delete', '/account/delete');

test('account sheets and statements', async ({ page }) => {
  await openApp(page, await signInDemoUser('mira'), '/account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'account-sign-out');

  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await page.getByRole('button', { name: 'Your work and data' }).click();
  await captureScreen(page, 'account-data');
});
