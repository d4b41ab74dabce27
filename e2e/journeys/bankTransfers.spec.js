import { expect } from '@playwright/test';
import { anonymous } from '../../test/support/serverApi';
import { orderOnWeb, setUpBankTransferServer } from '../support/bankTransfers';
import { test } from '../support/preview';
import { findAccessibilityViolations } from '../support/publicPages';

setUpBankTransferServer();

test('a web buyer pays by bank transfer and gets the ticket', async ({ page }) => {
  await orderOnWeb(page);
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await page.getByRole('button', { name: 'Copy Reference' }).click();
  await page.getByText('Copied').waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^RF\d{14}$/);

  await anonymous.post('/dev/payments', { orderId: page.url().split('/').at(-1) });
  await page.reload();
  await expect(page.getByText('Show this at the door')).toBeVisible();
});
