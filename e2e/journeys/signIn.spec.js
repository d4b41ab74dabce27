import { expect } from '@playwright/test';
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
