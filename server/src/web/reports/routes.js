import { MAX_MESSAGE_LENGTH } from '../../formats/limits.js';
import { getLaunchPage } from '../../modules/launchPages/service.js';
import { buildLaunchPath } from '../../modules/products/links.js';
import { createReport } from '../../modules/reports/service.js';
import { getStudioPage } from '../../modules/studios/service.js';
import { requireSignIn } from '../authCookie.js';
import { readField } from '../forms.js';
import { sendPage } from '../rendering.js';

const REASON_LABELS = {
  spam: 'Spam or scam',
  harassment: 'Harassment',
  copyright: 'Stolen work',
  illegal: 'Illegal content',
  other: 'Something else',
};

/** Describes the launch page of `lookup.slug` or, without a slug, the studio page. */
async function getReportedPage(context, lookup) {
  if (lookup.slug) {
    const product = await getLaunchPage(context, lookup);
    return {
      subject: { subjectType: 'product', subjectId: product.id },
      ownerName: product.seller.displayName,
      path: buildLaunchPath(product),
    };
  }
  const { owner } = await getStudioPage(context, lookup);
  return {
    subject: { subjectType: 'studio', subjectId: owner.id },
    ownerName: owner.displayName,
    path: `/@${owner.handle}`,
  };
}

function sendReportForm(response, form) {
  sendPage(response, 'reports/report', {
    ...form,
    title: 'Report this page',
    reasonLabels: REASON_LABELS,
  });
}

function findErrorMessage({ reason, note }) {
  if (!Object.hasOwn(REASON_LABELS, reason)) {
    return 'Choose a reason.';
  }
  return note.length > MAX_MESSAGE_LENGTH ? `Write up to ${MAX_MESSAGE_LENGTH} characters.` : null;
}

export default function registerWebReportRoutes(router, context) {
  async function loadReportedPage(request, _response, next) {
    request.reportedPage = await getReportedPage(context, {
      ...request.params,
      userId: request.userId,
    });
    next();
  }

  router
    .route('/web/report/:handle{/:slug}')
    .all(requireSignIn, loadReportedPage)
    .get(({ reportedPage }, response) => sendReportForm(response, { reportedPage, note: '' }))
    .post(async ({ userId, reportedPage, body }, response) => {
      const fields = { reason: readField(body, 'reason'), note: readField(body, 'note') };
      const errorMessage = findErrorMessage(fields);
      if (errorMessage) {
        sendReportForm(response.status(422), { ...fields, reportedPage, errorMessage });
        return;
      }
      await createReport(context, { ...fields, ...reportedPage.subject, userId });
      sendPage(response, 'templates/message', {
        icon: 'flag',
        title: 'Report sent',
        text: 'Thank you. It has gone to the people who run this site.',
        action: { label: 'Back to the page', url: reportedPage.path },
      });
    });
}
