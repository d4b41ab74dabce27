import { createEmailAddress, readLatestCode } from '../../test/support/serverApi';
import { clickButton, openApp, openWebPage, test } from '../support/preview';
import { captureScreen, captureWebPage } from '../support/screenshots';

test('sign-in steps', async ({ page }) => {
  const email = createEmailAddress();
  await openApp(page);
  await page.getByLabel('Email').waitFor();
  await captureScreen(page, 'sign-in');

  await page.getByLabel('Email').fill('ines@example');
  await clickButton(page, 'Send me a code');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-failed');

  await page.getByLabel('Email').fill(email);
  await clickButton(page, 'Send me a code');
  await page.getByLabel('Code', { exact: true }).fill('482');
  await captureScreen(page, 'sign-in-code');

  await clickButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-code-failed');

  await page.getByLabel('Code', { exact: true }).fill(await readLatestCode(email));
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'sign-in-profile-failed');

  await page.getByLabel('Name').fill('Inês da Luz');
  await captureScreen(page, 'sign-in-profile');
});

test('sign-in offline', async ({ page, context }) => {
  await openApp(page);
  await page.getByLabel('Email').fill('ines@example.com');
  await context.setOffline(true);
  await clickButton(page, 'Send me a code');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-offline');
});

test('sign-in demo accounts', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Try a demo account' }).click();
  await page.getByText('Mira Solen').waitFor();
  await captureScreen(page, 'sign-in-demo-accounts');
});

for (const [name, path] of [
  ['home', '/'],
  ['sign-in', '/web/sign-in'],
  ['not-found', '/web/missing'],
]) {
  test(`web ${name}`, async ({ page }) => {
    await openWebPage(page, path);
    await captureWebPage(page, name);
  });
}

test('web sign-in code and name steps', async ({ page }) => {
  const email = createEmailAddress();
  await openWebPage(page, '/web/sign-in');
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Code').waitFor();
  await captureWebPage(page, 'sign-in-code');

  await page.getByLabel('Code').fill(await readLatestCode(email));
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Name').waitFor();
  await captureWebPage(page, 'sign-in-name');
});
