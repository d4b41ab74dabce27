import { buyProduct, createLaunch, createSale } from '../../test/support/sales';
import { createUser } from '../../test/support/serverApi';
import { createLongNameSales } from '../support/longNames';
import { clickButton, openApp, stubRoute, test } from '../support/preview';
import { captureScreenSeries } from '../support/screenSeries';
import {
  captureScreen,
  captureScreenStates,
  captureSheets,
  captureView,
} from '../support/screenshots';

function createPathFinder(listPath, type, buildPath) {
  return async (user) =>
    buildPath((await user.get(listPath)).items.find((item) => item.type === type).id);
}

const findLaunchPath = (type, suffix = '') =>
  createPathFinder('/products', type, (id) => `/launches/${id}${suffix}`);
const findPurchasePath = (type) => createPathFinder('/library', type, (id) => `/library/${id}`);

captureScreenStates('get-paid', '/get-paid');
captureScreenStates('wallet', '/wallet');
captureScreenStates('payout', '/wallet/payout');
captureScreenStates('packs-storage', '/packs/storage', { hasEmptyState: false });
captureScreenStates('new-launch', '/new-launch?type=ticket', { hasEmptyState: false });
captureScreenStates('event-manager', '/launches');
captureScreenStates('camp-templates', '/launches?segment=templates');
captureScreenStates('check-in-events', '/check-in');
captureScreenStates('library', '/make?segment=library');
captureScreenStates('launch', findLaunchPath('ticket'));
captureScreenStates('launch-details', findLaunchPath('camp', '/details'));
captureScreenStates('launch-page-editor', findLaunchPath('ticket', '/page'));
captureScreenStates('launch-sales', findLaunchPath('ticket', '/sales'));
captureScreenStates('attendees', findLaunchPath('ticket', '/attendees'));
captureScreenStates('check-in', findLaunchPath('ticket', '/check-in'));
captureScreenStates('applications', findLaunchPath('camp', '/applications'));
captureScreenStates('library-ticket', findPurchasePath('ticket'));
captureScreenStates('product', async () => '/studios/mira/release-show', { handle: 'lea' });

captureView('event-manager-past', '/launches?segment=past', { handle: 'aiko' });
captureView('launch-types', '/new-launch');
captureView('packs-credits', '/packs/credits');
captureView('launch-preorder', findLaunchPath('preorder'));
captureView(
  'launch-published',
  createPathFinder('/products', 'ticket', (id) => `/launches?publishedProductId=${id}`)
);
captureView('library-preorder', findPurchasePath('preorder'));
captureView('library-locked', findPurchasePath('preorder'), { handle: 'noor' });
captureView('library-service', findPurchasePath('service'));
captureView('product-preorder', '/studios/mira/last-ferry-ep', { handle: 'lea' });
captureView('product-apply', '/studios/mira/topline-camp', {
  handle: 'lea',
  buttonNames: ['Apply'],
});
captureView('test-payment', '/packs/credits', { handle: 'tomas', buttonNames: ['Buy 100'] });
captureView('launch-add-block', findLaunchPath('camp', '/page'), { buttonNames: ['Add a block'] });
captureView('launch-edit-block', findLaunchPath('ticket', '/page'), { buttonNames: [/^Line-up/] });
captureView('payout-account', '/wallet/payout', { buttonNames: ['Change'] });

test('check-in results', async ({ page }) => {
  const { seller, buyer, product } = await createLaunch();
  await buyProduct(buyer, product, { quantity: 2 });
  const checkInPath = `/products/${product.id}/check-ins`;
  await openApp(page, seller, `/launches/${product.id}/check-in`);
  await clickButton(page, /^Check in:/);
  await page.getByText('1 of 2 in').waitFor();
  await captureScreen(page, 'check-in-result');

  const problem = { status: 409, code: 'ticket_used', attendee: buyer, checkedInAt: new Date() };
  await stubRoute(page, checkInPath, { status: 409, json: problem });
  await clickButton(page, /^Check in:/);
  await page.getByText('Already checked in').waitFor();
  await captureScreen(page, 'check-in-refused');

  await page.route(process.env.TEST_API_URL + checkInPath, (route) => route.abort());
  await clickButton(page, /^Check in:/);
  await page.getByText('Not checked in').waitFor();
  await captureScreen(page, 'check-in-unanswered');
  await clickButton(page, 'Back');
  await captureScreen(page, 'check-in-leave');
});

test('a launch without sales', async ({ page }) => {
  const { seller: user, product } = await createLaunch({ type: 'camp', status: 'draft' });
  await captureScreenSeries(
    page,
    { user, path: `/launches/${product.id}` },
    {
      'launch-draft': [],
      'applications-empty': ['Publish', /^Applications/],
      'attendees-empty': ['Back', 'Attendees'],
      'check-in-empty': ['Back', 'Check-in'],
      'launch-sales-empty': ['Back', 'Sales and refunds'],
      'launch-page-editor-empty': ['Back', /^Cover and blocks/],
    }
  );
});

test('long names of a seller', async ({ page }) => {
  test.slow();
  const { seller: user } = await createLongNameSales();
  await captureScreenSeries(
    page,
    { user, path: '/get-paid' },
    {
      'get-paid-long': [],
      'wallet-long': ['See all'],
      'event-manager-long': ['Back', 'Event manager'],
      'applications-long': [/1 to review/, /^Applications/],
      'launch-long': ['Back', 'Back', /10 of/],
      'check-in-long': ['Check-in', /^Check in:/],
      'launch-sales-long': ['Back', 'Sales and refunds'],
    }
  );
});

test('long names of a buyer', async ({ page }) => {
  const { buyer: user, event } = await createLongNameSales();
  await user.post('/orders', { productId: event.id, quantity: 10 });
  await captureScreenSeries(
    page,
    { user, path: '/make?segment=library' },
    {
      'library-long': [],
      'order-card-long': [/Awaiting payment/],
      'library-ticket-long': ['Back', /10 tickets/],
      'product-long': [/^Winter/],
    }
  );
});

test('a launch that is sold out, then deleted', async ({ page }) => {
  const { seller, product, pagePath } = await createSale({ type: 'service', seats: 1 });
  const launch = { user: await createUser(), path: pagePath };
  await captureScreenSeries(page, launch, { 'product-sold-out': [] });
  await seller.delete(`/products/${product.id}`);
  await page.reload();
  await page.getByText('Nothing here').waitFor();
  await captureScreen(page, 'product-deleted');
});

captureSheets('launch', findLaunchPath('camp'), {
  menu: ['Launch options'],
  template: ['Launch options', 'Save as template'],
  cancel: ['Launch options', 'Cancel and refund everyone'],
  delete: ['Launch options', 'Delete'],
  'qr-code': ['Show QR code'],
  message: ['Message everyone'],
});
captureSheets('launch-preorder', findLaunchPath('preorder'), { remove: ['Remove Last Ferry.wav'] });
captureSheets('new-launch', '/new-launch?type=ticket', { date: ['Date'], time: ['Time'] });
captureSheets('attendees', findLaunchPath('ticket', '/attendees'), {
  guest: ['Add a guest'],
  menu: [/^Elif Kaya/],
  refund: [/^Chiara Russo/, 'Refund order'],
});
captureSheets('applications', findLaunchPath('camp', '/applications'), {
  reject: ['Reject Mateo Silva'],
});
captureSheets('camp-templates', '/launches?segment=templates', {
  menu: [/^Options for/],
  rename: [/^Options for/, 'Rename'],
  delete: [/^Options for/, 'Delete'],
});
captureSheets('product', '/studios/aiko/piano-sketches', {
  share: ['Share this page'],
  report: ['Report this page'],
});
captureSheets('launch-page-editor', findLaunchPath('ticket', '/page'), {
  'block-menu': [/^Options for/],
});

test('application withdrawal', async ({ page }) => {
  const { buyer, product, pagePath } = await createLaunch({ type: 'camp', seats: 8 });
  await buyer.post(`/products/${product.id}/applications`, { message: 'I write toplines.' });
  await openApp(page, buyer, pagePath);
  await clickButton(page, 'Withdraw');
  await page.getByText('Withdraw your application?').waitFor();
  await captureScreen(page, 'product-withdraw');
});
