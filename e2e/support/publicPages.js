import { AxeBuilder } from '@axe-core/playwright';

/** Returns a description of each serious or critical axe finding on the open page. */
export async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join(', ')}`);
}
