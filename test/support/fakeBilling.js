import { createTestBilling } from '../../dev/createTestBilling';

/** A Billing whose purchases end with `outcome`, which a test may change. */
export function createFakeBilling(services) {
  const billing = { outcome: 'paid', ...createTestBilling(services, async () => billing.outcome) };
  return billing;
}
