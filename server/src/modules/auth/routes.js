import { listAuthTokens, revokeAuthToken, signInWithCode } from './authTokens.js';
import { sendEmailCode } from './emailCodes.js';

export default function registerAuthRoutes(router, context) {
  router.post('/auth/code', async ({ body, ip }, response) => {
    await sendEmailCode(context, { email: body.email, ipAddress: ip });
    response.status(204).end();
  });

  router.post('/auth/verify', async ({ body }, response) => {
    response.json(await signInWithCode(context, body));
  });

  router.post('/auth/sign-out', async ({ userId, authTokenId }, response) => {
    await revokeAuthToken(context, { userId, authTokenId });
    response.status(204).end();
  });

  router.get('/auth/tokens', async ({ userId, authTokenId, query }, response) => {
    response.json(await listAuthTokens(context, { ...query, userId, authTokenId }));
  });

  router.delete('/auth/tokens/:id', async ({ userId, params }, response) => {
    await revokeAuthToken(context, { userId, authTokenId: params.id });
    response.status(204).end();
  });
}
