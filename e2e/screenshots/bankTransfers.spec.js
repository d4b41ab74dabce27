import { createPendingOrder } from '../../test/support/bankTransfers';
import { createLaunch } from '../../test/support/sales';
import { anonymous, createUser } from '../../test/support/serverApi';
import { orderOnWeb, setUpBankTransferServer } from '../support/bankTransfers';
import { clickButton, clickControl, openApp, openWebPage, test } from '../support/preview';
import { captureScreen, captureScreenStates, captureWebPage } from '../support/screenshots';

setUpBankTransferServer();

captureScreenStates('order', async (user) => {
  const { product } = await createLaunch();
  const order = await user.post('/orders', { productId: product.id, quantity: 2 });
  return `/orders/${order.id}`;
});

test('order outcomes', async ({ page }) => {
  const { seller, buyer, order, pagePath } = await createPendingOrder();
  await openApp(page, buyer, pagePath);
  await page.getByText('Show payment details').waitFor();
  await captureScreen(page, 'product-awaiting-payment');

  await page.getByRole('button', { name: 'Show payment details' }).click();
  await page.getByRole('button', { name: 'Cancel this order' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-qr-code');

  await page.getByRole('button', { name: 'Cancel this order' }).click();
  await captureScreen(page, 'order-cancel');

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByText('Keep it').waitFor({ state: 'hidden' });
  await captureScreen(page, 'order-ended');

  await anonymous.post('/dev/payments', { orderId: order.id });
  await page.getByText('Your payment arrived').waitFor();
  await captureScreen(page, 'order-paid');

  await seller.post(`/orders/${order.id}/refund`);
  await page.getByText('Refunded').waitFor();
  await captureScreen(page, 'order-refunded');
});

test('payout account change', async ({ page }) => {
  const user = await createUser({ handle: 'ines' });
  await user.put('/payout-account', {
    holderName: 'Ines Duarte',
    accountNumber: 'NL91ABNA0417164300',
  });
  await openApp(page, user, '/wallet/payout');
  await page.getByText('Enter the code').waitFor();
  await captureScreen(page, 'payout-unverified');

  await clickButton(page, 'Enter the code');
  await captureScreen(page, 'payout-verify');
  await clickButton(page, 'Close');

  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByLabel('Account holder').fill('Ines Duarte');
  await page.getByLabel('IBAN').fill('AT61 1904 3002 3457 3201');
  await page.getByRole('button', { name: 'Save account' }).click();
  await page.getByText('Is this you?').waitFor();
  await captureScreen(page, 'payout-email-code');
});

test('web bank transfer', async ({ page }) => {
  const product = await orderOnWeb(page);
  await captureWebPage(page, 'order-transfer');
  await openWebPage(page, '/web/library');
  await captureWebPage(page, 'library-awaiting-payment');
  await page.goto(product.publicUrl);
  await captureWebPage(page, 'launch-awaiting-payment');
  await clickControl(page, 'link', 'Show payment details');
  await clickControl(page, 'link', 'Cancel this order');
  await page.getByText('Keep it').waitFor();
  await captureWebPage(page, 'order-cancel');
  await clickButton(page, 'Cancel order');
  await page.getByText('This order has ended').waitFor();
  await captureWebPage(page, 'order-ended');
});
