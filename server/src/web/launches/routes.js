import { formatMoney } from '../../formats/money.js';
import { getLaunchPage } from '../../modules/launchPages/service.js';
import { getGlowClass } from '../rendering.js';
import { describeOffer } from './offers.js';
import { formatProductDay, sendSalesPage } from './sendSalesPage.js';

function buildLinkPreview({ publicUrl }, product) {
  const facts = [
    product.seller.displayName,
    formatProductDay(product),
    product.venue,
    formatMoney(product.priceMinor, product.currency),
  ];
  return {
    url: product.publicUrl,
    description: facts.filter(Boolean).join(' · '),
    imageUrl: product.coverPath && publicUrl + product.coverPath,
  };
}

export default function registerLaunchRoutes(router, context) {
  router.get('/@:handle/:slug', async ({ userId, params }, response) => {
    const product = await getLaunchPage(context, { ...params, userId });
    sendSalesPage(response, 'launches/launch', {
      title: product.title,
      linkPreview: product.isPublic && buildLinkPreview(context.settings, product),
      scripts: ['assets/audioPlayer.js', 'assets/quantityStepper.js'],
      bodyClass: getGlowClass(product.id),
      product,
      offer: describeOffer(product),
    });
  });
}
