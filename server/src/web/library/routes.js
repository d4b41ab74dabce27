import QRCode from 'qrcode';
import { getLibraryItem, listLibraryItems } from '../../modules/library/service.js';
import { listPendingOrders } from '../../modules/orders/service.js';
import { findEmailAddress } from '../../modules/users/service.js';
import { requireSignIn } from '../authCookie.js';
import { readField, readId } from '../forms.js';
import { sendSalesPage } from '../launches/sendSalesPage.js';

async function addQrCode(ticket) {
  return { ...ticket, qrCodeSvg: await QRCode.toString(ticket.id, { type: 'svg' }) };
}

export default function registerWebLibraryRoutes(router, context) {
  router.get('/web/library', requireSignIn, async ({ userId, query }, response) => {
    const list = await listLibraryItems(context, { userId, cursor: readField(query, 'cursor') });
    const email = await findEmailAddress(context.database, userId);
    const { items: pendingOrders } = await listPendingOrders(context, { userId });
    sendSalesPage(response, 'library/library', {
      ...list,
      title: 'Your library',
      email,
      pendingOrders,
    });
  });

  router.get('/web/library/:id', requireSignIn, async ({ userId, params, query }, response) => {
    const product = await getLibraryItem(context, { userId, productId: readId(params) });
    sendSalesPage(response, 'library/item', {
      title: product.title,
      scripts: ['assets/audioPlayer.js'],
      product,
      tickets: await Promise.all(product.tickets.map(addQrCode)),
      isNewPurchase: readField(query, 'paid') !== '',
    });
  });
}
