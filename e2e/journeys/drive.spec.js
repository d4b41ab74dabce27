import { expect } from '@playwright/test';
import { createUser } from '../../test/support/serverApi';
import { clickButton, openApp, openWebPage, test } from '../support/preview';
import { findAccessibilityViolations, waitForStreamingCopy } from '../support/publicPages';

test('a recorded take is played, sent for review and approved by a guest', async ({
  page,
  context,
}) => {
  const user = await createUser();
  await openApp(page, user, '/make');
  await clickButton(page, 'Record a take');
  await expect(page.getByRole('timer')).toHaveText(/0:0[2-9]/);
  await clickButton(page, 'Stop recording');
  await expect(page.getByText(/just now/)).toBeVisible();
  await clickButton(page, 'Play Take 1');
  await expect(page.getByRole('button', { name: 'Open player' })).toContainText(/0:0[1-9] \//);
  await clickButton(page, 'Open player');
  await clickButton(page, 'Review links');
  await clickButton(page, 'Create link');
  const linkText = await page.getByText('/web/reviews/').textContent();
  await waitForStreamingCopy(user);

  const guestPage = await context.newPage();
  await openWebPage(guestPage, linkText.slice(linkText.indexOf('/')));
  await clickButton(guestPage, 'Play Take 1');
  await expect(guestPage.getByLabel('At time')).toHaveValue(/0:0[1-9]/);
  await guestPage.getByLabel('Your name').fill('Sam');
  await guestPage.getByLabel('Comment').fill('Keep this one');
  await clickButton(guestPage, 'Send');
  await expect(guestPage.getByRole('listitem')).toContainText('Keep this one');
  await clickButton(guestPage, 'Approve');
  expect(await findAccessibilityViolations(guestPage)).toEqual([]);

  await expect(page.getByText('Approved by Sam')).toBeVisible();
  await expect(page.getByText('Keep this one')).toBeVisible();
});
