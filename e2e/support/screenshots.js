import { expect } from '@playwright/test';
import { createUser } from '../../test/support/serverApi';
import { enlargeText } from './largeText';
import { clickButton, clickButtons, openApp, test } from './preview';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 640 },
  landscape: { width: 844, height: 390 },
  desktop: { width: 1280, height: 860 },
};

export function signInDemoUser(handle) {
  return createUser({ email: `${handle}@example.com` });
}

/** Resolves once fonts and pictures have loaded and the page has not changed for ten frames. */
function waitUntilSettled(page) {
  return page.evaluate(async () => {
    let quietFrameCount = 0;
    const observer = new MutationObserver(() => {
      quietFrameCount = 0;
    });
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    // The frame limit ends the wait on a screen that never stops moving.
    for (let frameIndex = 0; quietFrameCount < 10 && frameIndex < 60; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
      const isLoading =
        document.fonts.status === 'loading' ||
        [...document.images].some((image) => !image.complete);
      quietFrameCount = isLoading ? 0 : quietFrameCount + 1;
    }
    observer.disconnect();
  });
}

function waitUntilLoaded(page) {
  return expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

async function saveScreenshots(page, name, { viewportNames, fullPage }) {
  for (const viewportName of viewportNames) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await waitUntilSettled(page);
    await page.screenshot({ path: `screenshots/${viewportName}/${name}.png`, fullPage });
  }
}

/** Saves what the app shows now, at 320 and 390 pt wide, and at 390 pt with 130% text. */
export async function captureScreen(page, name, { isLoading = false } = {}) {
  if (!isLoading) {
    await waitUntilLoaded(page);
  }
  await saveScreenshots(page, name, { viewportNames: ['small', 'phone'] });

  const restoreText = await enlargeText(page);
  await waitUntilSettled(page);
  await page.screenshot({ path: `screenshots/large-text/${name}.png` });
  await restoreText();
}

export function captureLandscape(page, name) {
  return saveScreenshots(page, name, { viewportNames: ['landscape'] });
}

export function captureWebPage(page, name) {
  return saveScreenshots(page, `web-${name}`, {
    viewportNames: ['small', 'desktop', 'phone'],
    fullPage: true,
  });
}

function failRequest(route) {
  return route.fulfill({
    status: 500,
    json: { status: 500, code: 'internal_error' },
    headers: { 'Access-Control-Allow-Origin': '*' },
  });
}

function interceptRequests(page, handleRoute) {
  return page.route(`${process.env.TEST_API_URL}/**`, handleRoute);
}

export async function captureLoadingAndFailed(page, name, pendingRoutes) {
  await captureScreen(page, `${name}-loading`, { isLoading: true });

  await interceptRequests(page, failRequest);
  await Promise.all(pendingRoutes.map(failRequest));
  await captureScreen(page, `${name}-failed`);
}

async function launchScreen(page, user, path) {
  await openApp(page, user, typeof path === 'string' ? path : await path(user));
  await page.getByRole('button').first().waitFor();
}

/**
 * Declares tests that capture one screen filled, offline with its cache, loading, failed and, for
 * a fixed path, empty.
 *
 * @param {string | ((user: object) => Promise<string>)} path The screen's deep link.
 * @param {boolean} [options.hasEmptyState] False when a new account sees the same layout.
 */
export function captureScreenStates(
  name,
  path,
  { handle = 'mira', hasEmptyState = typeof path === 'string' } = {}
) {
  test(`${name} filled and offline`, async ({ page }) => {
    await launchScreen(page, await signInDemoUser(handle), path);
    await captureScreen(page, name);

    await interceptRequests(page, (route) => route.abort());
    await page.reload();
    await page.getByRole('button').first().waitFor();
    await captureScreen(page, `${name}-offline`);
  });

  test(`${name} loading and failed`, async ({ page }) => {
    const pendingRoutes = [];
    await interceptRequests(page, (route) => pendingRoutes.push(route));
    await launchScreen(page, await signInDemoUser(handle), path);
    await captureLoadingAndFailed(page, name, pendingRoutes);
  });

  if (hasEmptyState) {
    test(`${name} empty`, async ({ page }) => {
      await launchScreen(page, await createUser({ displayName: 'Ines Duarte' }), path);
      await captureScreen(page, `${name}-empty`);
    });
  }
}

/** Captures what shows after pressing each of `buttonNames` in turn. */
export function captureView(name, path, { buttonNames = [], handle = 'mira' } = {}) {
  test(`${name} view`, async ({ page }) => {
    await launchScreen(page, await signInDemoUser(handle), path);
    for (const buttonName of buttonNames) {
      await page.getByRole('button', { name: buttonName }).last().click();
      await page.getByRole('dialog').last().waitFor();
    }
    await captureScreen(page, name);
  });
}

/**
 * Declares tests that capture a sheet that fetches its own content: loading, failed and offline.
 *
 * @param {(string | RegExp)[]} options.buttonNames The presses that open the sheet.
 */
export function captureSheetStates(name, path, { buttonNames, handle = 'mira' }) {
  async function openSheet(page, handleRoute) {
    await launchScreen(page, await signInDemoUser(handle), path);
    await clickButtons(page, buttonNames.slice(0, -1));
    await waitUntilLoaded(page);
    await interceptRequests(page, handleRoute);
    await clickButton(page, buttonNames.at(-1));
  }

  test(`${name} loading and failed`, async ({ page }) => {
    const pendingRoutes = [];
    await openSheet(page, (route) => pendingRoutes.push(route));
    await page.getByRole('dialog').last().waitFor();
    await captureLoadingAndFailed(page, name, pendingRoutes);
  });

  test(`${name} offline`, async ({ page }) => {
    await openSheet(page, (route) => route.abort());
    await captureScreen(page, `${name}-offline`);
  });
}

async function closeSheets(page) {
  const closeButtons = await page.getByRole('button', { name: 'Close', exact: true }).all();
  for (const closeButton of closeButtons.reverse()) {
    await closeButton.click();
    await closeButton.waitFor({ state: 'detached' });
  }
}

/**
 * Captures several sheets of one screen in one launch.
 *
 * @param {Record<string, (string | RegExp)[]>} buttonNamesBySheet The presses that open each sheet.
 */
export function captureSheets(name, path, buttonNamesBySheet) {
  test(`${name} menus and prompts`, async ({ page }) => {
    test.slow();
    await launchScreen(page, await signInDemoUser('mira'), path);
    for (const [sheetName, buttonNames] of Object.entries(buttonNamesBySheet)) {
      await clickButtons(page, buttonNames);
      await page.getByRole('dialog').last().waitFor();
      await captureScreen(page, `${name}-${sheetName}`);
      await closeSheets(page);
    }
  });
}
