import { expect } from '@playwright/test';
import { createUser } from '../../test/support/serverApi';
import { openApp, openWebPage, test } from '../support/preview';
import { findAccessibilityViolations } from '../support/publicPages';

test('a demo account opens Home in the preview', async ({ page }) => {
  await openApp(page);

  await page.getByRole('button', { name: 'Try a demo account' }).click();
  await page.getByRole('button', { name: 'Mira Solen' }).click();

  await expect(page.getByRole('button', { name: 'Get Paid' })).toBeVisible();
});

test('the web sign-in page has no serious accessibility finding', async ({ page }) => {
  await openWebPage(page, '/web/sign-in');

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('a registered passkey signs the user in', async ({ page, context }) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const user = await createUser({ displayName: 'Ines' });
  await openApp(page, user, '/account/passkeys');
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await page.getByText('Added · Today').waitFor();
  await user.post('/auth/sign-out');

  await page.getByRole('button', { name: 'Use a passkey' }).click();

  await expect(page.getByText('Last used · Today')).toBeVisible();
});
