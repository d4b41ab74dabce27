import {
  addGuestComment,
  approveVersion,
  getReview,
  getReviewContent,
} from '../../modules/reviewLinks/guestReviews.js';
import { sendStoredObject } from '../../modules/storedObjects/service.js';
import { formatDuration } from '../assets/durations.js';
import { getFormError, readField, readId } from '../forms.js';
import { sendPage } from '../rendering.js';
import { ERROR_MESSAGES, parseApproval, parseComment } from './feedbackForm.js';

const CLOSED_LINK_MESSAGE = {
  icon: 'timer',
  title: 'This link no longer works',
  text: 'It has expired or was turned off. Ask whoever sent it for a new one.',
};

function readForm(body) {
  return {
    name: readField(body, 'name'),
    text: readField(body, 'text'),
    time: readField(body, 'time'),
  };
}

function sendReviewPage(request, response, { review, errorMessage }) {
  sendPage(response, 'reviews/review', {
    ...review,
    title: review.file.name,
    stylesheets: ['assets/audioPlayer.css', 'assets/review.css'],
    scripts: ['assets/audioPlayer.js', 'assets/review.js'],
    reviewPath: `/web/reviews/${request.params.token}`,
    form: readForm(request.body),
    errorMessage,
    formatDuration,
  });
}

/** Approving also sends a comment that the visitor has typed. */
async function saveFeedback(context, { body, ip }, review) {
  const form = readForm(body);
  const target = { review, ipAddress: ip, versionId: readId(body, 'versionId') };
  const isApproval = readField(body, 'intent') === 'approve';
  const comment = isApproval && form.text === '' ? null : parseComment(form, review.version);
  if (isApproval) {
    await approveVersion(context, { ...target, ...parseApproval(form) });
  }
  if (comment) {
    await addGuestComment(context, { ...target, ...comment });
  }
}

export default function registerReviewRoutes(router, context) {
  router.get('/web/reviews/:token', async (request, response) => {
    sendReviewPage(request, response, { review: await getReview(context, request.params) });
  });

  router.post('/web/reviews/:token', async (request, response) => {
    const review = await getReview(context, request.params);
    try {
      await saveFeedback(context, request, review);
      response.redirect(303, request.path);
    } catch (error) {
      const errorMessage = getFormError(error, ERROR_MESSAGES);
      sendReviewPage(request, response.status(error.status), { review, errorMessage });
    }
  });

  for (const variant of ['original', 'stream', 'preview']) {
    router.get(`/web/reviews/:token/${variant}`, async (request, response) => {
      const { token } = request.params;
      const content = await getReviewContent(context, {
        token,
        isDownload: variant === 'original',
      });
      await sendStoredObject(context, request, response, { ...content, variant });
    });
  }

  router.use('/web/reviews', (error, _request, response, next) => {
    if (error.status === 404) {
      sendPage(response.status(404), 'templates/message', CLOSED_LINK_MESSAGE);
    } else {
      next(error);
    }
  });
}
