import { MAX_NAME_LENGTH } from '../../formats/limits.js';
import { revokeAuthToken, signInWithCode } from '../../modules/auth/authTokens.js';
import { sendEmailCode } from '../../modules/auth/emailCodes.js';
import { updateProfile } from '../../modules/users/service.js';
import { clearAuthCookie, requireSignIn, setAuthCookie } from '../authCookie.js';
import { getFormError, readField } from '../forms.js';
import { sendPage } from '../rendering.js';

const ERROR_MESSAGES = {
  invalid_email: 'That doesn’t look like an email address.',
  rate_limited: 'Too many codes were requested. Try again in a few minutes.',
  mail_unavailable: 'We couldn’t send the email. Try again in a moment.',
  invalid_code: 'That code isn’t right. Check the latest email.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_attempts_exceeded: 'Too many wrong tries. Ask for a new code.',
};

// By the second segment of the path that the visitor is on the way to.
const PURPOSE_TEXTS = new Map([
  ['checkout', 'Your receipt goes there, and it’s how you find your purchase again.'],
  ['apply', 'The answer to your application goes there.'],
  ['follow', 'It’s how you hear about new work.'],
  ['library', 'Use the one that you bought with.'],
  ['orders', 'Use the one that you ordered with.'],
]);

/** Accepts only this server's web pages, so that sign-in cannot redirect to another site. */
function readNextPath(fields) {
  const nextPath = readField(fields, 'next');
  return /^\/(@|web\/)/.test(nextPath) ? nextPath : '/';
}

function sendEmailForm(response, form) {
  const purposeText = PURPOSE_TEXTS.get(form.next.split('/')[2]);
  sendPage(response, 'signIn/email', { ...form, purposeText });
}

export default function registerSignInRoutes(router, context) {
  router.get('/web/sign-in', ({ query }, response) => {
    sendEmailForm(response, { title: 'Sign in', next: readNextPath(query), email: '' });
  });

  router.post('/web/sign-in', async ({ body, ip }, response) => {
    const form = { title: 'Sign in', next: readNextPath(body), email: readField(body, 'email') };
    try {
      await sendEmailCode(context, { email: form.email, ipAddress: ip });
      sendPage(response, 'signIn/code', form);
    } catch (error) {
      const errorMessage = getFormError(error, ERROR_MESSAGES);
      sendEmailForm(response.status(error.status), { ...form, errorMessage });
    }
  });

  router.post('/web/sign-in/code', async ({ body }, response) => {
    const form = { title: 'Sign in', next: readNextPath(body), email: readField(body, 'email') };
    try {
      const { token, user } = await signInWithCode(context, {
        email: form.email,
        code: readField(body, 'code'),
        deviceName: 'Web browser',
      });
      setAuthCookie(response, context.settings, token);
      const namePath = `/web/sign-in/name?next=${encodeURIComponent(form.next)}`;
      response.redirect(303, user.hasDisplayName ? form.next : namePath);
    } catch (error) {
      const errorMessage = getFormError(error, ERROR_MESSAGES);
      sendPage(response.status(error.status), 'signIn/code', { ...form, errorMessage });
    }
  });

  router.get('/web/sign-in/name', requireSignIn, ({ query }, response) => {
    sendPage(response, 'signIn/name', { title: 'Your name', next: readNextPath(query), name: '' });
  });

  router.post('/web/sign-in/name', requireSignIn, async ({ userId, body }, response) => {
    const form = { title: 'Your name', next: readNextPath(body), name: readField(body, 'name') };
    if (form.name === '' || form.name.length > MAX_NAME_LENGTH) {
      const errorMessage = `Enter a name of up to ${MAX_NAME_LENGTH} characters.`;
      sendPage(response.status(422), 'signIn/name', { ...form, errorMessage });
      return;
    }
    await updateProfile(context, { userId, displayName: form.name });
    response.redirect(303, form.next);
  });

  router.post('/web/sign-out', async ({ userId, authTokenId, body }, response) => {
    if (userId) {
      await revokeAuthToken(context, { userId, authTokenId });
    }
    clearAuthCookie(response);
    response.redirect(303, readNextPath(body));
  });
}
