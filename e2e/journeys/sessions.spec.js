import { expect } from '@playwright/test';
import { createUser } from '../../test/support/serverApi';
import { createKanbanCard } from '../../test/support/sessions';
import { openApp, test } from '../support/preview';

test('a booking moved from winter to summer time keeps its hour', async ({ page }) => {
  const user = await createUser();
  const pressButton = (name) => page.getByRole('button', { name }).click();
  await openApp(page, user, '/sessions/new?name=Strings&startAt=2031-03-28T13:00Z');
  await pressButton('Recording');
  await pressButton('Preview String section');
  await pressButton('Use this template');

  await pressButton('Start day');
  await page.getByTestId(/day_2031-03-31$/).click();
  await pressButton('Book session');

  await expect(page.getByText('14:00–17:00 · 3 h')).toBeVisible();
  expect((await user.get('/sessions')).items).toMatchObject([
    { name: 'Strings', startAt: '2031-03-31T12:00:00.000Z', timeZone: 'Europe/Berlin' },
  ]);
});

for (const timezoneId of ['Etc/GMT+8', 'Pacific/Tongatapu']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the agenda shows a due card on its own date', async ({ page }) => {
      const user = await createUser();
      const year = new Date().getFullYear() + 1;
      await createKanbanCard(user, { dueDate: `${year}-01-15` });
      await openApp(page, user, '/my-studio?segment=calendar');

      await page.getByRole('radio', { name: 'Agenda' }).click();

      await expect(page.getByRole('heading', { name: '15 January' })).toBeVisible();
    });
  });
}
