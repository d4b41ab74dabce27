import { expect } from '@playwright/test';
import { createPage, createTextBlocks, readBlocks } from '../../test/support/pages';
import { createUser } from '../../test/support/serverApi';
import { openApp, test } from '../support/preview';

async function openPage(page, blocks) {
  const user = await createUser();
  const pageId = await createPage(user, { blocks });
  await openApp(page, user, `/pages/${pageId}`);
  return () => readBlocks(user, pageId);
}

/** Holds `source` until its lifted copy appears, then drops it on the lower edge of `target`. */
async function dragByLongPress(page, source, target) {
  await source.first().hover();
  const copyCount = await source.count();
  await page.mouse.down();
  await expect(source).toHaveCount(copyCount * 2);
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height, { steps: 4 });
  await page.mouse.up();
}

test('a writer types stanzas and a list, and they reach the server', async ({ page }) => {
  const readSavedBlocks = await openPage(page, []);

  await page.getByRole('button', { name: 'Write at the end' }).click();
  await page.keyboard.type('Salt\nand rope\n\n- Capo\nTune\n\nEnd');

  await expect.poll(readSavedBlocks).toMatchObject([
    { type: 'text', text: 'Salt\nand rope' },
    { type: 'bullet', text: 'Capo' },
    { type: 'bullet', text: 'Tune' },
    { type: 'text', text: 'End' },
  ]);
});

test('a long press drags a card to another column, and a block below another', async ({ page }) => {
  const columns = ['Doing', 'Done'].map((title) => ({ id: title, title }));
  const cards = [{ id: 'k', column: 'Doing', title: 'Master' }];
  const readSavedBlocks = await openPage(page, [
    { id: 'board', type: 'kanban', columns, cards },
    ...createTextBlocks({ a: 'First line', b: 'Second line' }),
  ]);

  await dragByLongPress(page, page.getByText('Master'), page.getByText('Done', { exact: true }));
  await dragByLongPress(
    page,
    page.getByText('First line').and(page.locator('textarea')),
    page.getByText('Second line').last()
  );

  await expect
    .poll(readSavedBlocks)
    .toMatchObject([{ cards: [{ column: 'Done' }] }, { id: 'b' }, { id: 'a' }]);
});
