import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { synthesizeAudio } from '../../server/dev/synthesizeAudio';
import { createMix } from '../../test/support/mixes';
import { createUser } from '../../test/support/serverApi';
import { openApp, test } from '../support/preview';

async function dragHorizontally(page, { x, y }, distance) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 10 });
  await page.mouse.up();
}

test('a clip is trimmed and moved by dragging, played too loud and exported', async ({ page }) => {
  const user = await createUser();
  const content = synthesizeAudio({ durationSeconds: 6, sampleRate: 24_000, gain: 1 });
  const mix = await createMix(user, { filesByTrackName: { Band: { content } } });
  const fetchClip = async () => (await user.get(mix.path)).content.tracks[0].clips[0];
  await openApp(page, user, mix.path);
  const clip = page.getByRole('button', { name: 'Band clip' });
  await clip.locator('svg').waitFor();

  await clip.click();
  const { x, y, width } = await clip.boundingBox();
  await dragHorizontally(page, { x: x + width, y: y + 30 }, 150);
  await expect.poll(fetchClip).toMatchObject({ startFrame: 0, frameCount: 6 * 48_000 });
  await dragHorizontally(page, { x: x + 35, y: y + 30 }, 60);
  await expect.poll(fetchClip).not.toMatchObject({ startFrame: 0 });
  const { startFrame, frameCount } = await fetchClip();

  await page.getByRole('button', { name: 'Close panel' }).click();
  await dragHorizontally(page, { x: x + 5, y: y - 30 }, 66);
  await expect(page.getByText(/^0:05\.\d$/)).toBeVisible();
  const fader = await page.getByRole('slider', { name: 'Master volume' }).boundingBox();
  await dragHorizontally(page, { x: fader.x + fader.width / 2, y: fader.y + 22 }, fader.width);
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(page.getByRole('button', { name: 'The mix clipped' })).toBeVisible();

  await page.getByRole('button', { name: 'Export' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();
  const bytes = await readFile(await (await downloadPromise).path());
  expect(bytes).toHaveLength(44 + (startFrame + frameCount) * 4);
});

test('dragging a clip that is not selected scrolls the timeline', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user, (await createMix(user)).path);
  const clip = page.getByRole('button', { name: 'Piano clip' });
  const { x, y } = await clip.boundingBox();

  await dragHorizontally(page, { x: x + 8, y: y + 30 }, -80);

  await expect.poll(async () => (await clip.boundingBox()).x).toBeLessThan(x - 40);
});
