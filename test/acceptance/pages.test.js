import { screen } from '@testing-library/react-native';
import { createDevice, launchApp } from '../support/devices';
import { pressButton, typeText } from '../support/interactions';
import { createPage, createTextBlocks, readBlocks } from '../support/pages';
import { createUser } from '../support/serverApi';

test('check 2, offline drafting: lyrics survive a relaunch and reach a second device', async () => {
  const user = await createUser();
  const device = createDevice(user);
  await device.setIsOnline(false);
  await device.launchApp('/draft');
  await pressButton('New page');
  await pressButton('Blank');
  await typeText('Title', 'Slack Water');
  await typeText('Text', 'Salt on the railing');
  await screen.findByText('Offline – saved on device');

  await device.quitApp();
  await device.launchApp('/draft');
  await pressButton(/^Slack Water/);
  expect(await screen.findByText('Salt on the railing')).toBeOnTheScreen();

  await device.setIsOnline(true);
  await screen.findByText('Saved');
  await device.quitApp();
  await launchApp(user, '/draft');
  await pressButton(/^Slack Water/);
  expect(await screen.findByText('Salt on the railing')).toBeOnTheScreen();
});

test('check 3, Markdown re-import: the page updates without a duplicate, and Undo restores it', async () => {
  const user = await createUser();
  const blocks = createTextBlocks({ a: 'Older verse' });
  const pageId = await createPage(user, { title: 'Slack Water', blocks });
  const device = await launchApp(user, '/draft');
  const content = '# Slack Water\n\nNewer verse';
  device.services.deviceFileStore.addPickedFile({ name: 'Export (2).md', content });

  await pressButton('Import');
  await pressButton('From this phone');

  await screen.findByText('Page updated');
  expect((await user.get('/pages')).items).toHaveLength(1);
  expect(await readBlocks(user, pageId)).toMatchObject([{ text: 'Newer verse' }]);

  await pressButton('Undo');
  await screen.findByText('Older text restored');
  await pressButton('Open Slack Water');

  expect(await screen.findByText('Older verse')).toBeOnTheScreen();
});
