import sharp from 'sharp';
import { getPaymentSimulator } from '../../dev/payments/paymentSimulator.js';
import { uploadFile } from '../../dev/uploads.js';
import { listItems } from './requests.js';
import { createUsers } from './users.js';

const DAY_MS = 86_400_000;
export const TEST_IBAN = 'DE89 3704 0044 0532 0130 00';

export function getFutureDate(dayCount = 30) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

export function buildProductFields(overrides) {
  return {
    type: 'ticket',
    title: 'Release show',
    priceMinor: 1000,
    currency: 'EUR',
    date: getFutureDate(),
    status: 'live',
    ...overrides,
  };
}

export async function launchProduct(seller, overrides) {
  return (await seller.post('/products', buildProductFields(overrides)).expect(201)).body;
}

export async function createOrder(buyer, product, fields) {
  return (await buyer.post('/orders', { productId: product.id, ...fields }).expect(201)).body;
}

/** Pays at the fake provider, and returns the body of a confirmation request. */
export function payOrder(server, order, overrides) {
  const { paymentRef } = server.context.paymentProvider.recordPayment(order.id, overrides);
  return { paymentRef };
}

export async function buyProduct(server, buyer, product, fields) {
  const order = await createOrder(buyer, product, fields);
  return (await buyer.post(`/orders/${order.id}/confirm`, payOrder(server, order)).expect(200))
    .body;
}

/** Returns a new seller, their product and another new user. */
export async function createLaunch(server, overrides) {
  const [seller, buyer] = await createUsers(server, 2);
  return { seller, buyer, product: await launchProduct(seller, overrides) };
}

/** As createLaunch, with the buyer's paid `order`. */
export async function createSale(server, overrides) {
  const launch = await createLaunch(server, overrides);
  return { ...launch, order: await buyProduct(server, launch.buyer, launch.product) };
}

export async function getBalanceMinor(user) {
  return (await user.get('/wallet')).body.balanceMinor;
}

export function listLibraryItems(user) {
  return listItems(user, '/library');
}

export async function getTicketCode(attendee) {
  return (await listLibraryItems(attendee))[0].tickets[0].id;
}

/** Adds an unverified payout account, and returns the code that the fake bank sent to it. */
export async function addPayoutAccount(server, user, fields) {
  const account = { holderName: user.id, accountNumber: TEST_IBAN, ...fields };
  await user.put('/payout-account', account).expect(200);
  const verifications = await getPaymentSimulator(server.context).listVerifications();
  return verifications.find(({ holderName }) => holderName === user.id).code;
}

export async function addVerifiedPayoutAccount(server, user) {
  const code = await addPayoutAccount(server, user);
  await user.post('/payout-account/verify', { code }).expect(200);
}

export async function applyToCamp(applicant, camp) {
  const path = `/products/${camp.id}/applications`;
  return (await applicant.post(path, { message: 'I write toplines.' }).expect(201)).body;
}

export async function uploadCover(user) {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  return uploadFile(user, { name: 'Cover.png', content: await image.png().toBuffer() });
}
