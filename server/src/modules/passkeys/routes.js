import {
  beginRegistration,
  beginSignIn,
  deletePasskey,
  finishRegistration,
  finishSignIn,
  listPasskeys,
} from './service.js';

export default function registerPasskeyRoutes(router, context) {
  router.post('/auth/passkey/begin', async ({ userId, ip }, response) => {
    response.json(
      userId
        ? await beginRegistration(context, { userId })
        : await beginSignIn(context, { ipAddress: ip })
    );
  });

  router.post('/auth/passkey/finish', async ({ userId, body }, response) => {
    if (userId) {
      response.status(201).json(await finishRegistration(context, { ...body, userId }));
    } else {
      response.json(await finishSignIn(context, body));
    }
  });

  router.get('/auth/passkeys', async ({ userId, query }, response) => {
    response.json(await listPasskeys(context, { ...query, userId }));
  });

  router.delete('/auth/passkeys/:id', async ({ userId, params }, response) => {
    await deletePasskey(context, { userId, passkeyId: params.id });
    response.status(204).end();
  });
}
