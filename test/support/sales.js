import { anonymous, createUser } from './serverApi';

const LEAD_TIME_MS = 30 * 86_400_000;

export function launchProduct(seller, overrides) {
  return seller.post('/products', {
    type: 'ticket',
    title: 'Rooftop show',
    priceMinor: 1000,
    date: new Date(Date.now() + LEAD_TIME_MS),
    status: 'live',
    ...overrides,
  });
}

/** Returns a new seller, their live product, its app path and a second account. */
export async function createLaunch(overrides) {
  const [seller, buyer] = await Promise.all([
    createUser({ displayName: 'Ines Duarte' }),
    createUser({ displayName: 'Ben Okafor' }),
  ]);
  const product = await launchProduct(seller, overrides);
  return { seller, buyer, product, pagePath: `/studios/${seller.handle}/${product.slug}` };
}

export async function buyProduct(buyer, product, fields) {
  const order = await buyer.post('/orders', { productId: product.id, ...fields });
  const { paymentRef } = await anonymous.post('/dev/payments', { orderId: order.id });
  return buyer.post(`/orders/${order.id}/confirm`, { paymentRef });
}

export async function createSale(overrides) {
  const launch = await createLaunch(overrides);
  return { ...launch, order: await buyProduct(launch.buyer, launch.product) };
}
