import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Returns a description of each serious or critical axe finding on the open page. */
export async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join(', ')}`);
}

/** A public page plays the user's newest file only once FFmpeg has made its copy. */
export async function waitForStreamingCopy(user) {
  const getStreamPath = async () => (await user.get('/files')).items[0].streamPath;
  await expect.poll(getStreamPath).toContain('variant=stream');
}
