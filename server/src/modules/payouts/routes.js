import { getPayoutAccount, setPayoutAccount, verifyPayoutAccount } from './payoutAccounts.js';
import { requestPayout } from './service.js';

export default function registerPayoutRoutes(router, context) {
  router.get('/payout-account', async ({ userId }, response) => {
    response.json(await getPayoutAccount(context, { userId }));
  });

  router.put('/payout-account', async ({ userId, body }, response) => {
    response.json(await setPayoutAccount(context, { ...body, userId }));
  });

  router.post('/payout-account/verify', async ({ userId, body }, response) => {
    response.json(await verifyPayoutAccount(context, { ...body, userId }));
  });

  router.post('/payouts', async ({ userId, body }, response) => {
    response.status(201).json(await requestPayout(context, { ...body, userId }));
  });
}
