import QRCode from 'qrcode';
import { getLaunchPage } from '../../modules/launchPages/service.js';
import { MAX_TICKET_QUANTITY } from '../../modules/orders/eligibility.js';
import { syncOrderPayments } from '../../modules/orders/payments.js';
import { cancelOrder, createOrder, getOwnOrder } from '../../modules/orders/service.js';
import { getTransferInstructions } from '../../modules/orders/transferInstructions.js';
import { getProduct } from '../../modules/products/availability.js';
import { buildLaunchPath } from '../../modules/products/links.js';
import { findEmailAddress } from '../../modules/users/service.js';
import { requireSignIn } from '../authCookie.js';
import { getFormError, readField, readId } from '../forms.js';
import { describeOffer } from '../launches/offers.js';
import { sendSalesPage } from '../launches/sendSalesPage.js';

const ERROR_MESSAGES = {
  sold_out: 'There aren’t that many left any more. You haven’t been charged.',
  sales_closed: 'Sales have closed. You haven’t been charged.',
  launch_cancelled: 'This has been cancelled. You haven’t been charged.',
  price_changed: 'The price has just changed. Check the new total before you pay.',
  already_owned: 'You already have this. It’s in your library.',
  application_not_accepted: 'You can pay once you’re accepted, and until your deadline.',
  invalid_quantity: 'You can only buy one of these at a time.',
  currency_unsupported: 'Payments in this currency aren’t available. You haven’t been charged.',
  payments_unavailable: 'Payments aren’t set up here yet. You haven’t been charged.',
};

function readQuantity(fields) {
  const quantity = Number.parseInt(readField(fields, 'quantity'), 10) || 1;
  return Math.min(Math.max(quantity, 1), MAX_TICKET_QUANTITY);
}

async function getReturnPath({ database, clock }, { packId, productId }) {
  if (packId) {
    return '/';
  }
  const currentTime = clock.getCurrentTime();
  return buildLaunchPath(await getProduct(database, { productId, currentTime }));
}

async function sendTransferPage(context, response, order) {
  const instructions = await getTransferInstructions(context, order);
  sendSalesPage(response, 'checkout/transfer', {
    title: 'Pay by bank transfer',
    stylesheets: ['assets/transfer.css'],
    scripts: ['assets/copyButtons.js'],
    order,
    instructions,
    qrCodeSvg: await QRCode.toString(instructions.qrCodeText, { type: 'svg' }),
  });
}

export default function registerCheckoutRoutes(router, context) {
  async function sendCheckoutPage(response, { userId, ...data }) {
    const email = await findEmailAddress(context.database, userId);
    const paymentMethod = context.paymentProvider?.paymentMethod;
    sendSalesPage(response, 'checkout/checkout', {
      ...data,
      title: 'Checkout',
      email,
      paymentMethod,
    });
  }

  router
    .route('/web/checkout/:handle/:slug')
    .all(requireSignIn)
    .get(async ({ userId, params, query }, response) => {
      const product = await getLaunchPage(context, { ...params, userId });
      if (describeOffer(product).step === 'checkout') {
        await sendCheckoutPage(response, { userId, product, quantity: readQuantity(query) });
      } else {
        response.redirect(303, buildLaunchPath(product));
      }
    })
    .post(async ({ userId, params, body }, response) => {
      const product = await getLaunchPage(context, { ...params, userId });
      const quantity = readQuantity(body);
      try {
        const order = await createOrder(context, {
          userId,
          productId: product.id,
          quantity,
          expectedAmountMinor: Number(readField(body, 'amountMinor')),
        });
        response.redirect(303, order.checkout.url ?? `/web/orders/${order.id}`);
      } catch (error) {
        const errorMessage = getFormError(error, ERROR_MESSAGES);
        response.status(error.status);
        await sendCheckoutPage(response, { userId, product, quantity, errorMessage });
      }
    });

  // The provider sends the buyer back here. Only the provider's own records say what was paid.
  router.get('/web/orders/:id', requireSignIn, async ({ userId, params }, response) => {
    const orderId = readId(params);
    await getOwnOrder(context, { userId, orderId });
    const order = await syncOrderPayments(context, { orderId });
    if (order.status === 'paid' && !order.packId) {
      response.redirect(303, `/web/library/${order.productId}?paid=1`);
      return;
    }
    if (order.status === 'pending' && order.checkout?.bankTransfer) {
      await sendTransferPage(context, response, order);
      return;
    }
    const returnPath = await getReturnPath(context, order);
    sendSalesPage(response, 'checkout/order', { title: 'Your order', order, returnPath });
  });

  router.post('/web/orders/:id/cancel', requireSignIn, async ({ userId, params }, response) => {
    const order = await cancelOrder(context, { userId, orderId: readId(params) });
    response.redirect(303, await getReturnPath(context, order));
  });
}
