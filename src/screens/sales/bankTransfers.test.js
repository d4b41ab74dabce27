import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { createPendingOrder, startBankTransferServer } from '../../../test/support/bankTransfers';
import { createDevice, launchApp } from '../../../test/support/devices';
import { pressButton, typeText } from '../../../test/support/interactions';
import { createLaunch } from '../../../test/support/sales';
import { anonymous, createUser, readLatestCode } from '../../../test/support/serverApi';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

let stopServer;

beforeAll(async () => {
  stopServer = await startBankTransferServer();
});

afterAll(() => stopServer());

test('shows the transfer instructions without calling Billing', async () => {
  const { buyer, pagePath } = await createLaunch();
  const billing = { purchase: jest.fn() };
  await createDevice(buyer, { billing }).launchApp(pagePath);

  await pressButton('Get ticket');

  expect(await screen.findByRole('img', { name: 'QR code for your banking app' })).toBeVisible();
  expect(billing.purchase).not.toHaveBeenCalled();
});

test('orders a pack on a device that has no Billing', async () => {
  await createDevice(await createUser(), { billing: null }).launchApp('/packs/storage');

  await pressButton('Buy 5 GB of space for €9.00');

  expect(await screen.findByText('Pay by bank transfer')).toBeVisible();
});

test('copies the reference without spaces', async () => {
  const { buyer, order, pagePath } = await createPendingOrder();
  await launchApp(buyer, pagePath);
  await pressButton('Show payment details');

  await pressButton('Copy Reference');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(order.checkout.bankTransfer.reference);
});

test('cancels an order from the library', async () => {
  const { buyer } = await createPendingOrder();
  await launchApp(buyer, '/make?segment=library');
  await pressButton(/Awaiting payment/);

  await pressButton('Cancel this order');
  await pressButton('Cancel order');

  expect(await screen.findByText('This order has ended')).toBeVisible();
});

test('leads to the ticket when the payment arrives', async () => {
  const { buyer, order, orderPath } = await createPendingOrder();
  await launchApp(buyer, orderPath);
  await screen.findByText('Awaiting payment');

  await anonymous.post('/dev/payments', { orderId: order.id });
  await pressButton('Open in your library');

  expect(await screen.findByText('Show this at the door')).toBeVisible();
});

test('changes the payout account with an email code', async () => {
  const user = await createUser();
  await user.put('/payout-account', { holderName: 'Ada', accountNumber: 'NL91ABNA0417164300' });
  await launchApp(user, '/wallet/payout');
  await pressButton(/^Change/);
  await typeText('Account holder', 'Ada Lind');
  await typeText('IBAN', 'AT61 1904 3002 3457 3201');
  await pressButton('Save account');
  const emailCode = await waitFor(async () => {
    const code = await readLatestCode(user.email);
    expect(code).toBeDefined();
    return code;
  });

  await typeText('Code', emailCode);

  expect(await screen.findByText('AT •••• 3201 · Not verified yet')).toBeVisible();
  await waitFor(() => expect(screen.queryByText('Save account')).not.toBeOnTheScreen());
});
