import { createPage } from '../../test/support/pages';
import { createUser } from '../../test/support/serverApi';
import { LONG_NAME } from '../support/longNames';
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

test('account with a long name', async ({ page }) => {
  await openApp(page, await createUser({ displayName: LONG_NAME }));
  await page.getByText('Wallet').waitFor();
  await captureScreen(page, 'home-long-name');
  await clickButtons(page, ['Account']);
  await captureScreen(page, 'account-long-name');
});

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

test('account discard guard', async ({ page }) => {
  await openApp(page, await signInDemoUser('mira'), '/account/profile');
  await page.getByLabel('Bio').fill('Songs for the ride home');
  await clickButtons(page, ['Back']);
  await page.getByText('Discard your changes?').waitFor();
  await captureScreen(page, 'account-profile-discard');
});

test('account deletion code', async ({ page }) => {
  await openApp(page, await createUser(), '/account/delete');
  await clickButtons(page, ['Delete my account']);
  await page.getByText('Send a new code').waitFor();
  await captureScreen(page, 'account-delete-code');
});

test('account sign-out with unsent work', async ({ page }) => {
  const user = await createUser();
  const pagePath = `/pages/${await createPage(user)}`;
  await openApp(page, user, pagePath);
  await page.getByLabel('Title').waitFor();
  await page.route(process.env.TEST_API_URL + pagePath, (route) => route.abort());
  const saveRequest = page.waitForRequest((request) => request.method() === 'PUT');
  await page.getByLabel('Title').fill('Slack Water');
  await saveRequest;
  await openApp(page, user, '/account');
  await clickButtons(page, ['Sign out']);
  await page.getByText('Some work isn’t sent yet').waitFor();
  await captureScreen(page, 'account-sign-out-unsent');
});
