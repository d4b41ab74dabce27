import { listBankDiscrepancies } from '../bankTransfers/service.js';
import { selectDiscrepancies } from './reconciliationQueries.js';

async function reconcileWallets({ database }) {
  const discrepancies = [
    ...(await selectDiscrepancies(database)),
    ...(await listBankDiscrepancies(database)),
  ];
  if (discrepancies.length === 0) {
    return { output: 'Orders, transfers and wallet entries agree.', exitCode: 0 };
  }
  const lines = discrepancies.map(
    ({ subject, id, expected, actual }) => `${subject} ${id}: expected=${expected} actual=${actual}`
  );
  return { output: lines.join('\n'), exitCode: 1 };
}

export default [
  {
    name: 'reconcile',
    parameters: [],
    description:
      'Compares orders, refunds and payouts with wallet and bank entries. Exits 1 if they differ.',
    run: reconcileWallets,
  },
];
