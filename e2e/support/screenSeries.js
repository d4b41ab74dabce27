import { clickButtons, openApp, openWebPage } from './preview';
import { captureScreen, captureWebPage } from './screenshots';

/**
 * Launches the app once at `path`, and captures each screen after the presses that lead to it from
 * the one before.
 *
 * @param {Record<string, (string | RegExp)[]>} buttonNamesByScreen
 */
export async function captureScreenSeries(page, { user, path }, buttonNamesByScreen) {
  await openApp(page, user, path);
  await page.getByRole('button').first().waitFor();
  for (const [name, buttonNames] of Object.entries(buttonNamesByScreen)) {
    await clickButtons(page, buttonNames);
    await captureScreen(page, name);
  }
}

export async function captureWebPages(page, pathsByName) {
  for (const [name, path] of Object.entries(pathsByName)) {
    await openWebPage(page, path);
    await captureWebPage(page, name);
  }
}
