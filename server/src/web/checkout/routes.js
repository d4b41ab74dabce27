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
import { sendPage } from '../rendering.js';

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

function readQuantity(fields, maxQuantity) {
  const quantity = Number.parseInt(readField(fields, 'quantity'), 10) || 1;
  return Math.min(Math.max(quantity, 1), maxQuantity);
}

async function getReturnAction({ database, clock }, { packId, productId }) {
  const lookup = { productId, currentTime: clock.getCurrentTime() };
  const product = packId ? null : await getProduct(database, lookup);
  return product?.isPublic
    ? { label: 'Back to the page', url: buildLaunchPath(product) }
    : { label: 'Your library', url: '/web/library' };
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
      const { step, maxQuantity = 1 } = describeOffer(product);
      if (step === 'checkout') {
        const quantity = readQuantity(query, maxQuantity);
        await sendCheckoutPage(response, { userId, product, quantity });
      } else {
        response.redirect(303, buildLaunchPath(product));
      }
    })
    .post(async ({ userId, params, body }, response) => {
      const product = await getLaunchPage(context, { ...params, userId });
      const quantity = readQuantity(body, MAX_TICKET_QUANTITY);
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
    const returnAction = await getReturnAction(context, order);
    sendSalesPage(response, 'checkout/order', { title: 'Your order', order, returnAction });
  });

  router
    .route('/web/orders/:id/cancel')
    .all(requireSignIn)
    .get(async ({ userId, params }, response) => {
      const order = await getOwnOrder(context, { userId, orderId: readId(params) });
      sendPage(response, 'templates/confirmation', {
        icon: 'receipt-text',
        title: 'Cancel this order?',
        text: `“${order.title}” will no longer be held for you. If you’ve already sent the money, keep the order.`,
        confirmLabel: 'Cancel order',
        cancelAction: { label: 'Keep it', url: `/web/orders/${order.id}` },
      });
    })
    .post(async ({ userId, params }, response) => {
      const order = await cancelOrder(context, { userId, orderId: readId(params) });
      response.redirect(303, `/web/orders/${order.id}`);
    });
}
