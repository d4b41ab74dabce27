import { fireEventAsync, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import { launchApp } from '../../../test/support/devices';
import { pressButton, typeText } from '../../../test/support/interactions';
import { pickLaunchDay } from '../../../test/support/launchForms';
import { buyProduct, createLaunch, createSale } from '../../../test/support/sales';
import { anonymous, createUser } from '../../../test/support/serverApi';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

async function openCheckIn(cameraStatus, { canAskAgain = false } = {}) {
  const permission = { status: cameraStatus, granted: cameraStatus === 'granted', canAskAgain };
  jest.mocked(useCameraPermissions).mockReturnValue([permission, jest.fn(), jest.fn()]);
  const { seller, buyer, product } = await createSale();
  const { tickets } = await buyer.get(`/library/${product.id}`);
  const device = await launchApp(seller, `/launches/${product.id}/check-in`);
  return { device, seller, product, code: tickets[0].id };
}

async function scanCode(data) {
  await fireEventAsync(await screen.findByLabelText('Ticket scanner'), 'barcodeScanned', { data });
}

describe('launching', () => {
  test('asks about an ambiguous price', async () => {
    await launchApp(await createUser(), '/new-launch?type=service&title=Mixing');

    await typeText('Price', '1.200');
    await pressButton('Publish');

    expect(await screen.findByText('Do you mean 1200 or 1.20?')).toBeVisible();
  });

  test('starts a Camp with the price and title of a template', async () => {
    const { seller, product } = await createLaunch({ type: 'camp', priceMinor: 25_000 });
    await seller.post('/camp-templates', { productId: product.id, name: 'Weekend' });
    await launchApp(seller, '/launches?segment=templates');

    await pressButton('Start a Camp from Weekend');
    await pickLaunchDay('First day');
    await pressButton('Publish');

    expect(await screen.findByText('Camp · €250.00')).toBeVisible();
  });

  test('saves the order of the blocks', async () => {
    const blocks = ['Story', 'Venue'].map((title) => ({ id: title, type: 'text', title }));
    const { seller, product } = await createLaunch({ blocks });
    await launchApp(seller, `/launches/${product.id}/page`);
    const block = await screen.findByRole('button', { name: /^Venue/ });

    await fireEventAsync(block, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
    await pressButton('Save');

    await screen.findByText('Earned');
    const savedProduct = await seller.get(`/products/${product.id}`);
    expect(savedProduct.blocks).toMatchObject([{ id: 'Venue' }, { id: 'Story' }]);
  });

  test('names the refunds before an event is cancelled', async () => {
    const { seller, product } = await createSale();
    await launchApp(seller, `/launches/${product.id}`);

    await pressButton('Launch options');
    await pressButton('Cancel and refund everyone');

    expect(await screen.findByText(/€10.00 goes back to them/)).toBeVisible();
  });
});

test('says that a refund covers every ticket of the order', async () => {
  const { seller, buyer, product } = await createLaunch();
  await buyProduct(buyer, product, { quantity: 3 });
  await launchApp(seller, `/launches/${product.id}/attendees`);

  await pressButton(/Ticket 2 of 3/);
  await pressButton('Refund order');

  expect(await screen.findByText('Refund all 3 tickets?')).toBeVisible();
});

test('refunds a sale from the wallet', async () => {
  const { seller } = await createSale();
  await launchApp(seller, '/wallet');

  await pressButton(/Rooftop show/);
  await pressButton('Refund order');
  await pressButton('Refund €10.00');

  expect(await screen.findByText('Refund: Rooftop show')).toBeOnTheScreen();
});

test('pays out once the account is added and verified', async () => {
  const { seller } = await createSale();
  await launchApp(seller, '/wallet/payout');
  await pressButton('Add an account');
  await typeText('Account holder', seller.handle);
  await typeText('IBAN', 'de89 3704 0044 0532 0130 00');
  await pressButton('Save account');
  await pressButton('Enter the code');
  const { items } = await anonymous.get('/dev/bank');
  await typeText('Code', items.find(({ holderName }) => holderName === seller.handle).code);
  await pressButton('Verify');

  await pressButton('Send to my bank');

  expect(await screen.findByText('€10.00 is on its way to your bank')).toBeVisible();
});

describe('check-in', () => {
  test('admits a code that stays in view of the camera once', async () => {
    const { code } = await openCheckIn('granted');

    await scanCode(code);
    await scanCode(code);

    expect(await screen.findByText('Checked in')).toBeVisible();
  });

  test('says when a ticket was used', async () => {
    const { seller, product, code } = await openCheckIn('granted');
    await seller.post(`/products/${product.id}/check-ins`, { code });

    await scanCode(code);

    await screen.findByText('Already checked in');
    expect(screen.getByRole('alert')).toHaveTextContent(/\d\d:\d\d/);
  });

  test('shows the result of each of two codes that are read together', async () => {
    const { code } = await openCheckIn('granted');

    await scanCode('A poster');
    await scanCode(code);

    await screen.findByText('Checked in');
    expect(await screen.findByText('This isn’t a Roomtone ticket')).toBeVisible();
  });

  async function scanOffline() {
    const { device, code } = await openCheckIn('granted');
    await screen.findByText('Ben Okafor');
    await device.setIsOnline(false);
    await scanCode(code);
    await screen.findByText('1 scan got no answer');
    return device;
  }

  test('keeps an offline scan for a retry', async () => {
    const device = await scanOffline();
    await device.setIsOnline(true);

    await pressButton('Retry the scans');

    expect(await screen.findByText('Checked in')).toBeVisible();
  });

  test('asks before leaving with an offline scan', async () => {
    await scanOffline();

    await pressButton('Back');

    expect(await screen.findByText('Leave without these scans?')).toBeVisible();
  });

  test('checks in by name when the camera is denied', async () => {
    await openCheckIn('denied');

    await typeText('Search by name', 'okafor');
    await pressButton('Check in: Ben Okafor');

    expect(await screen.findByText('Checked in')).toBeVisible();
  });

  test('offers the camera again after a one-time permission has expired', async () => {
    await openCheckIn('denied', { canAskAgain: true });

    expect(await screen.findByRole('button', { name: 'Turn on the camera' })).toBeVisible();
  });

  test('links to Settings when the camera is denied', async () => {
    await openCheckIn('denied');

    await pressButton(/Open Settings/);

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
