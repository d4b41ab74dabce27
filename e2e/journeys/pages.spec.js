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

/** Holds the mouse on `source` until its lifted copy appears. */
async function liftByLongPress(page, source) {
  await source.last().hover();
  const elementCount = await source.count();
  await page.mouse.down();
  await expect(source).toHaveCount(elementCount * 2);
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

test('a card held at the lower edge scrolls the page and drops at the end of another column', async ({
  page,
}) => {
  const columns = ['Doing', 'Done'].map((title) => ({ id: title, title }));
  const doneCards = Array.from({ length: 25 }, (_, index) => ({
    id: `done${index}`,
    column: 'Done',
    title: `Shot ${index}`,
  }));
  const cards = [{ id: 'k', column: 'Doing', title: 'Master' }, ...doneCards];
  const readSavedBlocks = await openPage(page, [{ id: 'board', type: 'kanban', columns, cards }]);

  await liftByLongPress(page, page.getByText('Master'));
  const { x } = await page.getByText('Done', { exact: true }).boundingBox();
  const { y } = await page.getByRole('toolbar').boundingBox();
  await page.mouse.move(x, y, { steps: 4 });
  await expect(page.getByRole('button', { name: 'Add a card to Done' })).toBeInViewport();
  await page.mouse.up();

  await expect
    .poll(async () => (await readSavedBlocks())[0].cards.at(-1))
    .toMatchObject({ id: 'k', column: 'Done' });
});

test('a block held at the lower edge scrolls the page and drops at its end', async ({ page }) => {
  const texts = Array.from({ length: 50 }, (_, index) => `Line ${index}`);
  const readSavedBlocks = await openPage(page, createTextBlocks(texts));

  await liftByLongPress(page, page.getByText('Line 0'));
  const { y } = await page.getByRole('toolbar').boundingBox();
  await page.mouse.move(100, y, { steps: 4 });
  await expect(page.getByRole('button', { name: 'Write at the end' })).toBeInViewport({
    ratio: 0.5,
  });
  await page.mouse.up();

  await expect.poll(async () => (await readSavedBlocks()).at(-1).text).toBe('Line 0');
});
