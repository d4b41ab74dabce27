import { expect } from '@playwright/test';
import { createMix } from '../../test/support/mixes';
import { createUser } from '../../test/support/serverApi';
import { clickButtons, clickControl, openApp, test } from '../support/preview';
import {
  captureLandscape,
  captureScreen,
  captureScreenStates,
  captureSheets,
  captureSheetStates,
  signInDemoUser,
} from '../support/screenshots';

const findMix = async (user) => (await user.get('/mixes')).items[0];
const findMixPath = async (user) => `/mixes/${(await findMix(user)).id}`;

async function openWorkstation(page, user, path) {
  await openApp(page, user, path);
  await page.getByRole('slider', { name: 'Playhead' }).waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function captureBothOrientations(page, name) {
  await captureLandscape(page, name);
  await captureScreen(page, name);
}

captureScreenStates('mixes', '/make?segment=mixes');
captureScreenStates(
  'session-mixes',
  async (user) => `/sessions/${(await findMix(user)).sessionId}/mixes`
);
captureScreenStates('workstation', findMixPath);
captureSheetStates('workstation-add-track', findMixPath, { buttonNames: ['Add track'] });

test('workstation panels and sheets', async ({ page }) => {
  const user = await signInDemoUser('mira');
  await openWorkstation(page, user, await findMixPath(user));
  await page.getByRole('slider', { name: 'Playhead' }).click({ position: { x: 90, y: 8 } });
  await clickControl(page, 'switch', 'Loop');
  await clickControl(page, 'button', 'Play');
  await captureBothOrientations(page, 'workstation-playing');
  await clickControl(page, 'button', 'Pause');
  await page.getByText('Lead line').click();
  await captureScreen(page, 'workstation-track');
  await clickControl(page, 'button', 'Rename');
  await captureScreen(page, 'workstation-track-rename');
  await clickControl(page, 'button', 'Close');
  await clickControl(page, 'tab', 'Plugins');
  await clickControl(page, 'tab', 'Reverb');
  await captureBothOrientations(page, 'workstation-plugin');
  await page.getByRole('button', { name: 'Drums clip' }).click();
  await captureBothOrientations(page, 'workstation-clip');
  await clickButtons(page, ['Close panel', 'Master plugins']);
  await captureScreen(page, 'workstation-master');
  await clickButtons(page, ['Close panel', 'Tempo and settings']);
  await captureBothOrientations(page, 'workstation-settings');
  await clickButtons(page, ['Close', 'Add track']);
  await clickControl(page, 'checkbox', 'Take 3.wav');
  await clickControl(page, 'checkbox', 'Take 2.wav');
  await captureBothOrientations(page, 'workstation-add-track');
  await clickButtons(page, ['Close', 'Export']);
  await captureBothOrientations(page, 'workstation-export');
});

test('workstation new mix and overdub', async ({ page }) => {
  await openApp(page, await createUser(), '/make?segment=mixes');
  await clickControl(page, 'button', 'New mix');
  await page.getByLabel('Name').fill('Harbour Lights, the slow version with the second verse back');
  await captureScreen(page, 'mixes-new');
  await clickControl(page, 'button', 'Create mix');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreen(page, 'workstation-empty');
  await clickControl(page, 'button', 'Record a take');
  await page.getByText('Recording', { exact: true }).waitFor();
  await captureScreen(page, 'workstation-recording');
  await clickButtons(page, ['Stop recording', 'Back']);
  await captureScreen(page, 'mixes-long');
});

test('workstation unreadable source', async ({ page }) => {
  const user = await createUser();
  const filesByTrackName = {
    Piano: {},
    'Room microphone, far left corner': { content: 'not audio' },
  };
  await openWorkstation(page, user, (await createMix(user, { filesByTrackName })).path);
  await captureScreen(page, 'workstation-unreadable');
  await clickControl(page, 'button', 'Export');
  await clickControl(page, 'tab', 'Stems');
  await captureScreen(page, 'workstation-export-stems');
  await page.evaluate(() => {
    OfflineAudioContext.prototype.startRendering = () => new Promise(() => {});
  });
  await clickControl(page, 'button', 'Save to Drive');
  await captureScreen(page, 'workstation-export-progress');
});

captureSheets('mixes', '/make?segment=mixes', { delete: ['Delete Last Ferry'] });
captureSheets('workstation', findMixPath, { rename: ['Tempo and settings', 'Rename'] });
