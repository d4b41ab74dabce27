import { createLaunch, createSale } from '../../test/support/sales';
import { clickButton, openApp, openWebPage, test } from '../support/preview';
import {
  captureScreen,
  captureScreenStates,
  captureSheets,
  captureView,
  captureWebPage,
} from '../support/screenshots';
import { signUpOnWeb } from '../support/webSignIn';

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
captureView('refund', findLaunchPath('preorder', '/sales'), { buttonNames: ['Refund'] });
captureView('payout-account', '/wallet/payout', { buttonNames: ['Change'] });

test('check-in result view', async ({ page }) => {
  const { seller, product } = await createSale();
  await openApp(page, seller, `/launches/${product.id}/check-in`);
  await page.getByRole('button', { name: 'Check in:' }).click();
  await page.getByText('1 of 1 in').waitFor();
  await captureScreen(page, 'check-in-result');
});

test('web launch pages', async ({ page }) => {
  await openWebPage(page, '/@mira/release-show');
  await captureWebPage(page, 'launch');
  await openWebPage(page, '/@mira/last-ferry-ep');
  await captureWebPage(page, 'launch-preorder');
  await page.goto((await createSale({ seats: 1 })).product.publicUrl);
  await captureWebPage(page, 'launch-sold-out');
});

test('web checkout and library', async ({ page }) => {
  const pressButton = (name) => page.getByRole('button', { name }).click();
  await page.goto((await createLaunch({ venue: 'Roof of Block C' })).product.publicUrl);
  await pressButton('More tickets');
  await pressButton('Get ticket');
  await signUpOnWeb(page, 'Rui Costa');
  await page.getByText('Sold by').waitFor();
  await captureWebPage(page, 'checkout');

  await pressButton('Pay €20.00');
  await pressButton('Fail');
  await page.getByText('Not paid yet').waitFor();
  await captureWebPage(page, 'order-unpaid');

  await page.getByRole('link', { name: 'Pay €20.00' }).click();
  await pressButton('Pay');
  await page.getByText('Ticket 1 of 2').waitFor();
  await captureWebPage(page, 'library-ticket');

  await openWebPage(page, '/web/checkout/aiko/piano-sketches');
  await pressButton('Pay €6.00');
  await pressButton(/^Pay$/);
  await page.getByText('Thank you').waitFor();
  await captureWebPage(page, 'library-preorder');

  await openWebPage(page, '/web/library');
  await captureWebPage(page, 'library');
  await openWebPage(page, '/web/apply/mira/topline-camp');
  await captureWebPage(page, 'apply');
  await openWebPage(page, '/web/withdraw/mira/topline-camp');
  await captureWebPage(page, 'withdraw');
  await openWebPage(page, '/web/follow/mira');
  await captureWebPage(page, 'follow');
  await openWebPage(page, '/web/report/mira');
  await captureWebPage(page, 'report');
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
