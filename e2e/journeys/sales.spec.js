import { expect } from '@playwright/test';
import { createLaunch } from '../../test/support/sales';
import { clickButton, openApp, test } from '../support/preview';
import { findAccessibilityViolations } from '../support/publicPages';
import { signUpOnWeb } from '../support/webSignIn';

async function payOnWeb(page) {
  await clickButton(page, 'Pay €10.00');
  await clickButton(page, 'Pay');
  await page.getByText('Thank you. It’s yours.').waitFor();
}

test('a ticket bought through the web checkout is in the library and the wallet', async ({
  page,
}) => {
  const { seller, product } = await createLaunch();
  await page.goto(product.publicUrl);

  await clickButton(page, 'Get ticket');
  await signUpOnWeb(page, 'Rui Costa');
  await payOnWeb(page);

  await page.getByRole('link', { name: 'Your library' }).click();
  await expect(page.getByRole('link', { name: product.title })).toBeVisible();
  await openApp(page, seller, '/get-paid');
  await expect(page.getByText('+€10.00', { exact: true })).toBeVisible();
});

test('a Camp goes from a template through a web application and payment to check-in', async ({
  page,
}) => {
  const { seller, product } = await createLaunch({ type: 'camp', seats: 3 });
  const template = await seller.post('/camp-templates', { productId: product.id, name: 'Weekend' });
  const fields = { ...template.fields, type: 'camp', date: product.date, status: 'live' };
  const camp = await seller.post('/products', { ...fields, templateId: template.id });

  await page.goto(camp.publicUrl);
  await clickButton(page, 'Apply');
  await signUpOnWeb(page, 'Rui Costa');
  await page.getByLabel('About you and your work').fill('I write toplines.');
  await clickButton(page, 'Send application');
  await page.getByText('Application sent').waitFor();

  await openApp(page, seller, `/launches/${camp.id}/applications`);
  await clickButton(page, 'Accept Rui Costa');
  await page.getByText('2 seats left').waitFor();

  await page.goto(camp.publicUrl);
  await clickButton(page, 'Pay for my seat');
  await payOnWeb(page);

  await openApp(page, seller, `/launches/${camp.id}/check-in`);
  await clickButton(page, 'Check in: Rui Costa');
  await expect(page.getByText('1 of 1 in')).toBeVisible();
});

test('a launch page has no serious accessibility finding', async ({ page }) => {
  await page.goto(`${process.env.TEST_API_URL}/@mira/release-show`);
  await page.getByRole('heading', { name: 'Line-up' }).waitFor();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
