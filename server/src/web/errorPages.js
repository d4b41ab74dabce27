import { buildSignInPath } from './authCookie.js';
import { sendPage } from './rendering.js';

const MESSAGES_BY_STATUS = {
  403: {
    icon: 'lock',
    title: 'Not allowed',
    text: 'This page is private. Ask its owner for access.',
  },
  404: {
    icon: 'search-x',
    title: 'Nothing here',
    text: 'This page was moved or taken down. Check the link with whoever sent it.',
    // A purchase outlives its launch page.
    secondaryAction: { label: 'Bought it? Open your library', url: '/web/library' },
  },
  429: { icon: 'timer', title: 'Too many tries', text: 'Wait a few minutes, then try again.' },
};
const DEFAULT_MESSAGE = {
  icon: 'circle-alert',
  title: 'That didn’t work',
  text: 'Go back and try again in a moment.',
};

function describeError(request, status) {
  const message = MESSAGES_BY_STATUS[status] ?? DEFAULT_MESSAGE;
  if (status !== 403 || !request.userId) {
    return message;
  }
  return {
    ...message,
    text: 'This page is for another email address, or your access has ended, as it does after a refund.',
    action: { label: 'Use another email', url: buildSignInPath(request) },
  };
}

export function sendErrorPage(response, { status }) {
  if (response.headersSent) {
    response.destroy();
    return;
  }
  sendPage(response.status(status), 'templates/message', describeError(response.req, status));
}
