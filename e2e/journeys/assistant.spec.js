import { expect } from '@playwright/test';
import { createProjectOwner } from '../../test/support/assistant';
import { readBlocks } from '../../test/support/pages';
import { createUser } from '../../test/support/serverApi';
import { clickButtons, openApp, test } from '../support/preview';

test('a writer refines one block from its menu', async ({ page }) => {
  const { user, pageId } = await createProjectOwner();
  await openApp(page, user, `/pages/${pageId}`);

  await page.getByText('A very slow crossing').last().click();
  await clickButtons(page, ['Block actions', 'Refine', 'Tighten']);

  await expect(page.getByText(/^Applied/)).toBeVisible();
  expect(await readBlocks(user, pageId)).toMatchObject([
    { text: 'A slow crossing' },
    { text: 'The café is just closing' },
  ]);
});

test('a writer refines an imported page, and Undo restores it', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user, '/draft');
  const fileChooserPromise = page.waitForEvent('filechooser');
  await clickButtons(page, ['Import', 'From this phone']);
  const buffer = Buffer.from('A very long pier');
  await (await fileChooserPromise).setFiles({ name: 'Pier.md', mimeType: 'text/markdown', buffer });

  await clickButtons(page, ['Refine Pier', 'Warm', 'Undo']);

  await expect(page.getByText(/^Undone/)).toBeVisible();
  const [{ id }] = (await user.get('/pages')).items;
  expect(await user.get(`/pages/${id}`)).toMatchObject({
    version: 3,
    blocks: [{ text: 'A very long pier' }],
  });
});
