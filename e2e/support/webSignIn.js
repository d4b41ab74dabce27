import { createEmailAddress, readLatestCode } from '../../test/support/serverApi';

/** Goes through the web sign-in pages as a new visitor. The email page must be open. */
export async function signUpOnWeb(page, name) {
  const email = createEmailAddress();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(await readLatestCode(email));
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Name').fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Signs the browser in to the public pages as a user of serverApi.js. */
export function setWebUser(page, { token }) {
  return page
    .context()
    .addCookies([{ name: 'roomtone_token', value: token, url: process.env.TEST_API_URL }]);
}
