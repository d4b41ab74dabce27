import QRCode from 'qrcode';
import { formatMoney } from '../../formats/money.js';
import { listOwnApplications } from '../../modules/applications/service.js';
import {
  getLibraryItem,
  listLibraryItems,
  renderCalendarFile,
} from '../../modules/library/service.js';
import { listPendingOrders } from '../../modules/orders/service.js';
import { listPosts } from '../../modules/posts/service.js';
import { buildLaunchPath } from '../../modules/products/links.js';
import { findEmailAddress } from '../../modules/users/service.js';
import { requireSignIn } from '../authCookie.js';
import { readField, readId } from '../forms.js';
import { sendSalesPage } from '../launches/sendSalesPage.js';
import { getGlowClass } from '../rendering.js';

const SHOWN_POST_COUNT = 10;

const APPLICATION_TEXTS = {
  pending: 'Application sent',
  accepted: 'Accepted · Pay to keep your seat',
  rejected: 'Not accepted this time',
  expired: 'Payment deadline missed',
};

async function addQrCode(ticket) {
  return { ...ticket, qrCodeSvg: await QRCode.toString(ticket.id, { type: 'svg' }) };
}

function describeOrder({ id, title, amountMinor, currency }) {
  const text = `Awaiting payment · ${formatMoney(amountMinor, currency)}`;
  return { icon: 'hourglass', heading: title, text, url: `/web/orders/${id}` };
}

function describeApplication(application) {
  const text = APPLICATION_TEXTS[application.status];
  return { icon: 'tent', heading: application.title, text, url: buildLaunchPath(application) };
}

export default function registerWebLibraryRoutes(router, context) {
  router.get('/web/library', requireSignIn, async ({ userId, query }, response) => {
    const [purchases, orders, applications, posts, email] = await Promise.all([
      listLibraryItems(context, { userId, cursor: readField(query, 'cursor') }),
      listPendingOrders(context, { userId }),
      listOwnApplications(context, { userId }),
      listPosts(context, { userId, scope: 'following', limit: SHOWN_POST_COUNT }),
      findEmailAddress(context.database, userId),
    ]);
    sendSalesPage(response, 'library/library', {
      ...purchases,
      title: 'Your library',
      email,
      openRequests: [
        ...orders.items.map(describeOrder),
        ...applications.items.map(describeApplication),
      ],
      posts: posts.items,
    });
  });

  router.get('/web/library/:id', requireSignIn, async ({ userId, params, query }, response) => {
    const product = await getLibraryItem(context, { userId, productId: readId(params) });
    sendSalesPage(response, 'library/item', {
      title: product.title,
      scripts: ['assets/audioPlayer.js'],
      bodyClass: getGlowClass(product.id),
      product,
      tickets: await Promise.all(product.tickets.map(addQrCode)),
      isNewPurchase: readField(query, 'paid') !== '',
    });
  });

  router.get('/web/library/:id/event.ics', requireSignIn, async ({ userId, params }, response) => {
    const product = await getLibraryItem(context, { userId, productId: readId(params) });
    response.set('Cache-Control', 'private, no-store').type('text/calendar');
    response.send(renderCalendarFile(context.settings, product));
  });
}
