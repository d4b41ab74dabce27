import { clickButtons, openApp, stubRoute, test } from '../support/preview';
import {
  captureScreen,
  captureScreenStates,
  captureSheets,
  signInDemoUser,
} from '../support/screenshots';

captureScreenStates('account', '/account', { hasEmptyState: false });
captureScreenStates('account-profile', '/account/profile', { hasEmptyState: false });
captureScreenStates('account-passkeys', '/account/passkeys', { hasEmptyState: false });
captureScreenStates('account-devices', '/account/devices', { hasEmptyState: false });
captureScreenStates('account-delete', '/account/delete');

test('account with a passkey', async ({ page }) => {
  const items = [{ id: crypto.randomUUID(), deviceName: 'Mira’s phone', createdAt: new Date() }];
  await stubRoute(page, '/auth/passkeys', { json: { items, nextCursor: null } });
  await openApp(page, await signInDemoUser('mira'), '/account/passkeys');
  await page.getByText('Mira’s phone').waitFor();
  await captureScreen(page, 'account-passkeys-filled');
  await clickButtons(page, [/^Remove the passkey/]);
  await captureScreen(page, 'account-passkeys-remove');
});

test('account sheets and statements', async ({ page }) => {
  await openApp(page, await signInDemoUser('mira'), '/account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'account-sign-out');

  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await page.getByRole('button', { name: 'Your work and data' }).click();
  await captureScreen(page, 'account-data');
});

captureSheets('account-devices', '/account/devices', { 'sign-out': ['Sign out Test login'] });
