import { act, screen, waitFor } from '@testing-library/react-native';
import { createDevice, launchApp } from '../../../test/support/devices';
import { fakeAudio } from '../../../test/support/fakeExpoAudio';
import { pressButton, typeText } from '../../../test/support/interactions';
import { createLaunch, createSale } from '../../../test/support/sales';
import { createUser } from '../../../test/support/serverApi';

test('says that a payment failed', async () => {
  const { buyer, pagePath } = await createLaunch();
  const device = await launchApp(buyer, pagePath);
  device.services.billing.outcome = 'failed';

  await pressButton('Get ticket');

  expect(await screen.findByText(/The payment didn’t go through/)).toBeVisible();
});

test('gives up the order when the payment is cancelled', async () => {
  const { buyer, pagePath } = await createLaunch();
  const { services, network } = await launchApp(buyer, pagePath);
  services.billing.outcome = 'cancelled';

  await pressButton('Get ticket');

  await waitFor(() => expect(network.requestLog).toContainEqual(expect.stringMatching(/cancel$/)));
});

test('restores a purchase that lost its connection after the payment', async () => {
  const { buyer, pagePath } = await createLaunch();
  const device = await launchApp(buyer, pagePath);
  const { purchase } = device.services.billing;
  device.services.billing.purchase = (productId) =>
    purchase(productId).finally(() => device.network.setIsOnline(false));
  await pressButton('Get ticket');
  await screen.findByText(/we couldn’t finish the order/);
  await device.setIsOnline(true);

  await pressButton('Restore purchase');

  expect(await screen.findByText('Show this at the door')).toBeVisible();
});

test('pays an open order from its own screen', async () => {
  const { buyer, product } = await createLaunch();
  const order = await buyer.post('/orders', { productId: product.id, quantity: 2 });
  await launchApp(buyer, `/orders/${order.id}`);

  await pressButton('Pay €20.00');

  expect(await screen.findByText('Your payment arrived')).toBeVisible();
});

test('says so when there is no way to pay', async () => {
  const { buyer, pagePath } = await createLaunch();
  await createDevice(buyer, { billing: null }).launchApp(pagePath);

  await pressButton('Get ticket');

  expect(await screen.findByText(/Payments aren’t set up/)).toBeVisible();
});

test('shows the QR code of a ticket offline', async () => {
  const { buyer, product } = await createSale();
  const device = await launchApp(buyer, '/make?segment=library');
  await screen.findByText(product.title);
  await device.quitApp();
  await device.setIsOnline(false);

  await device.launchApp(`/library/${product.id}`);

  expect(await screen.findByRole('img', { name: 'QR code of ticket 1 of 1' })).toBeVisible();
});

test('plays on into the next track of a release', async () => {
  const { buyer, product } = await createSale({ type: 'preorder' });
  const itemPath = `/library/${product.id}`;
  const files = ['Intro.wav', 'Outro.wav'].map((name) => ({
    id: crypto.randomUUID(),
    name,
    mediaType: 'audio',
    sizeBytes: 1000,
    streamPath: `/${name}`,
  }));
  const releasedItem = { ...(await buyer.get(itemPath)), files };
  const device = createDevice(buyer);
  device.network.stubRoute(`GET ${itemPath}`, () => Response.json(releasedItem));
  await device.launchApp(itemPath);
  await pressButton('Play Intro');

  await act(async () => fakeAudio.players.at(-1).emitStatus({ didJustFinish: true }));

  expect(fakeAudio.players).toMatchObject([
    { uri: expect.stringContaining('Outro'), playing: true },
  ]);
});

test('adds a credit pack to the balance', async () => {
  await launchApp(await createUser(), '/packs/credits');

  await pressButton('Buy 100 AI credits for €3.00');

  expect(await screen.findByText('120 credits left')).toBeVisible();
});

test('shows the status of an application to a Camp', async () => {
  const { buyer, pagePath } = await createLaunch({ type: 'camp' });
  await launchApp(buyer, pagePath);

  await pressButton('Apply');
  await typeText('About you and your work', 'I write toplines.');
  await pressButton('Send application');

  expect(await screen.findByText('Application sent')).toBeVisible();
});
