import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, failing on any uncaught error in the page. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack));
    // React reports what an error boundary caught as a console error with a stack.
    page.on('console', (message) => {
      if (message.type() === 'error' && message.text().includes('\n    at ')) {
        errorMessages.push(message.text());
      }
    });
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

/** Opens the browser preview at a deep link, signed in as `user` when one is given. */
export async function openApp(page, user, path = '/') {
  await page.addInitScript(
    ({ apiUrl, credentials }) => {
      globalThis.ROOMTONE_API_URL = apiUrl;
      if (credentials) {
        localStorage.setItem('credentials', JSON.stringify(credentials));
      }
    },
    { apiUrl: process.env.TEST_API_URL, credentials: user?.credentials }
  );
  await page.goto(process.env.TEST_PREVIEW_URL + path);
}

export function openWebPage(page, path) {
  return page.goto(process.env.TEST_API_URL + path);
}

/** Of several controls with this name, the last is the one in the top sheet. */
export function clickControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function clickButton(page, name) {
  return clickControl(page, 'button', name);
}

export function stubRoute(page, path, response) {
  return page.route(process.env.TEST_API_URL + path, (route) =>
    route.fulfill({ ...response, headers: { 'Access-Control-Allow-Origin': '*' } })
  );
}

export async function clickButtons(page, names) {
  for (const name of names) {
    await clickButton(page, name);
  }
}
