import { MAX_MESSAGE_LENGTH } from '../../formats/limits.js';
import { setApplicationStatus, submitApplication } from '../../modules/applications/service.js';
import { getLaunchPage } from '../../modules/launchPages/service.js';
import { buildLaunchPath } from '../../modules/products/links.js';
import { requireSignIn } from '../authCookie.js';
import { getFormError, readField } from '../forms.js';
import { describeOffer } from '../launches/offers.js';
import { sendSalesPage } from '../launches/sendSalesPage.js';
import { sendPage } from '../rendering.js';

const ERROR_MESSAGES = {
  applications_closed: 'Applications have closed. They open again if a seat is freed.',
  already_applied: 'You’ve already applied to this Camp.',
};

export default function registerWebApplicationRoutes(router, context) {
  async function loadLaunchPage(request, _response, next) {
    request.product = await getLaunchPage(context, { ...request.params, userId: request.userId });
    next();
  }

  router
    .route('/web/apply/:handle/:slug')
    .all(requireSignIn, loadLaunchPage)
    .get(({ product }, response) => {
      if (describeOffer(product).step === 'apply') {
        sendSalesPage(response, 'applications/apply', { title: 'Apply', product, message: '' });
      } else {
        response.redirect(303, buildLaunchPath(product));
      }
    })
    .post(async ({ userId, product, body }, response) => {
      const message = readField(body, 'message');
      const sendRefusal = (status, errorMessage) => {
        const form = { title: 'Apply', product, message, errorMessage };
        sendSalesPage(response.status(status), 'applications/apply', form);
      };
      if (message === '' || message.length > MAX_MESSAGE_LENGTH) {
        sendRefusal(422, `Write a few lines, up to ${MAX_MESSAGE_LENGTH} characters.`);
        return;
      }
      try {
        await submitApplication(context, { userId, productId: product.id, message });
        response.redirect(303, buildLaunchPath(product));
      } catch (error) {
        sendRefusal(error.status, getFormError(error, ERROR_MESSAGES));
      }
    });

  router
    .route('/web/withdraw/:handle/:slug')
    .all(requireSignIn, loadLaunchPage)
    .get(({ product }, response) => {
      sendPage(response, 'templates/confirmation', {
        icon: 'tent',
        title: 'Withdraw your application?',
        text: `Any seat that’s reserved for you at “${product.title}” goes to someone else.`,
        confirmLabel: 'Withdraw',
        cancelAction: { label: 'Keep it', url: buildLaunchPath(product) },
      });
    })
    .post(async ({ userId, product }, response) => {
      if (describeOffer(product).canWithdraw) {
        const applicationId = product.application.id;
        await setApplicationStatus(context, { userId, applicationId, status: 'withdrawn' });
      }
      response.redirect(303, buildLaunchPath(product));
    });
}
