import { sendCsv } from '../../http/csv.js';
import { buildWalletTable, getWallet, listWalletEntries } from './service.js';

export default function registerWalletRoutes(router, context) {
  router.get('/wallet', async ({ userId, query }, response) => {
    response.json(await getWallet(context, { ...query, userId }));
  });

  router.get('/wallet/entries', async ({ userId, query }, response) => {
    response.json(await listWalletEntries(context, { ...query, userId }));
  });

  router.get('/wallet/export', async ({ userId }, response) => {
    await sendCsv(response, buildWalletTable(context, { userId }));
  });
}
