import { expect } from '@playwright/test';
import { uploadFile } from '../../test/support/files';
import { createLaunch } from '../../test/support/sales';
import { createStudioTeam } from '../../test/support/studio';
import { openApp, openWebPage, test } from '../support/preview';
import { findAccessibilityViolations, waitForStreamingCopy } from '../support/publicPages';
import { signUpOnWeb } from '../support/webSignIn';

async function publishStudio(title) {
  const { seller: owner } = await createLaunch();
  const blocks = [
    { type: 'banner', text: title },
    { type: 'soundtrack', fileId: (await uploadFile(owner)).id },
    { type: 'products' },
    { type: 'circle', text: title },
    { type: 'socials', links: [{ label: title, url: 'example.com/ines' }] },
  ].map((block) => ({ ...block, id: block.type, title }));
  const { version } = await owner.put(`/studios/${owner.id}/draft`, {
    blocks,
    font: 'lora',
    baseVersion: 0,
  });
  await owner.post(`/studios/${owner.id}/publish`, { version });
  return owner;
}

test('a visitor plays the soundtrack, follows by email code and joins the Inner Circle', async ({
  page,
}) => {
  const owner = await publishStudio('Winter tour');
  await waitForStreamingCopy(owner);
  await openWebPage(page, `/@${owner.handle}`);

  await page.getByRole('button', { name: 'Play Winter tour' }).click();
  await page.waitForFunction(() => document.querySelector('audio').currentTime > 0);
  await page.getByRole('button', { name: 'Follow by email' }).click();
  await signUpOnWeb(page, 'Rui Costa');
  await page.getByRole('button', { name: 'Follow' }).click();
  await page.getByText('You’re following').waitFor();

  await openApp(page, owner, '/my-studio?segment=circle');
  await page.getByRole('button', { name: 'Add Rui Costa to your Inner Circle' }).click();
  await expect(page.getByText('1/40')).toBeVisible();
});

test('a studio page with markup in its fields requests nothing from another host', async ({
  page,
}) => {
  // The preview server stands in for another host.
  const markup = `"><img src="${process.env.TEST_PREVIEW_URL}/pixel.png">`;
  const owner = await publishStudio(markup);
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await openWebPage(page, `/@${owner.handle}`);

  await expect(page.getByRole('heading', { name: markup })).toHaveCount(5);
  expect([...origins].filter((origin) => origin !== 'null')).toEqual([process.env.TEST_API_URL]);
});

test('a studio page has no serious accessibility finding', async ({ page }) => {
  await openWebPage(page, `/@${(await publishStudio('Winter tour')).handle}`);

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('dragging a block in the builder saves the new order', async ({ page }) => {
  const { owner, builderPath, draftPath } = await createStudioTeam();
  await openApp(page, owner, builderPath);

  await page.getByRole('button', { name: 'Edit Circle' }).hover();
  await page.mouse.down();
  // The second match is the lifted copy.
  await expect(page.getByText('Hear new work first')).toHaveCount(2);
  const { x, y } = await page.getByRole('button', { name: 'Edit Banner' }).boundingBox();
  await page.mouse.move(x + 100, y + 40, { steps: 8 });
  await page.mouse.up();

  await expect.poll(async () => (await owner.get(draftPath)).blocks[0].type).toBe('circle');
});
