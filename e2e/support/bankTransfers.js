import { startBankTransferServer } from '../../test/support/bankTransfers';
import { createLaunch } from '../../test/support/sales';
import { test } from './preview';
import { signUpOnWeb } from './webSignIn';

/** Runs the calling file's tests in one worker, against one server that takes bank transfers. */
export function setUpBankTransferServer() {
  let stopServer;
  test.describe.configure({ mode: 'default' });
  test.beforeAll(async () => {
    stopServer = await startBankTransferServer();
  });
  test.afterAll(() => stopServer());
}

/** Orders a new launch's ticket as a new visitor, and returns the product. */
export async function orderOnWeb(page) {
  const { product } = await createLaunch({ timeZone: 'Europe/Lisbon' });
  await page.goto(product.publicUrl);
  await page.getByRole('button', { name: 'Get ticket' }).click();
  await signUpOnWeb(page, 'Rui Costa');
  await page.getByRole('button', { name: 'Pay €10.00' }).click();
  await page.getByRole('button', { name: 'Copy IBAN' }).waitFor();
  return product;
}
