import { screen, waitFor } from '@testing-library/react-native';
import { createProjectOwner } from '../../../test/support/assistant';
import { launchApp } from '../../../test/support/devices';
import { uploadFile } from '../../../test/support/files';
import { pressButton, pressControl, typeText } from '../../../test/support/interactions';
import { pickLaunchDay } from '../../../test/support/launchForms';
import { createPage } from '../../../test/support/pages';
import { createUser } from '../../../test/support/serverApi';

const SEARCH_LABEL = 'Lines, files, people';

test('a new project advances when a page is added to it', async () => {
  const user = await createUser();
  await createPage(user);
  await launchApp(user);

  await pressButton(/Start a project/);
  await typeText('Project name', 'Harbour EP');
  await pressButton('Create project');
  await pressButton('Add');
  await pressControl('checkbox', /Ferry/);

  expect(await screen.findByLabelText('Draft: done')).toBeOnTheScreen();
});

test('a session made from the next step takes the project’s name and joins it', async () => {
  const { user, projectPath } = await createProjectOwner();
  await launchApp(user, projectPath);

  await pressButton('Book a session');
  await pressButton(/^Writing/);
  await pressButton('Preview Co-write');
  await pressButton('Use this template');
  await pressButton('Save as draft');
  await screen.findByText('No date yet');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Remove Harbour EP' })).toBeOnTheScreen();
});

test('a preorder published from the next step joins the project', async () => {
  const { user, projectPath } = await createProjectOwner();
  const { id: fileId } = await uploadFile(user, { kind: 'take' });
  await user.put(`${projectPath}/items/file/${fileId}`);
  const recipient = { userId: (await createUser()).id, permission: 'view' };
  await user.post('/shares', { resourceType: 'file', resourceId: fileId, ...recipient });
  await launchApp(user, projectPath);

  await pressButton('Launch a preorder');
  await typeText(/^Price/, '9');
  await pickLaunchDay('Release date');
  await pressButton('Publish');

  await waitFor(async () => expect((await user.get(projectPath)).nextStep.stage).toBe('getPaid'));
});

test('a page started from Home’s next step joins the project', async () => {
  const user = await createUser();
  const { id } = await user.post('/projects', { name: 'Harbour EP' });
  await launchApp(user);

  await pressButton(/Put down the first line/);
  await pressButton('Lyrics');

  await waitFor(async () =>
    expect((await user.get(`/projects/${id}/items`)).items).toMatchObject([{ title: 'Harbour EP' }])
  );
});

test('tickets that are launched from the item picker join the project', async () => {
  const { user, projectPath } = await createProjectOwner();
  await launchApp(user, projectPath);

  await pressButton('Add');
  await pressControl('tab', 'Launches');
  await pressButton('New launch');
  await pressButton(/^Ticket/);
  await typeText(/^Price/, '12');
  await pickLaunchDay(/date$/i);
  await pressButton('Publish');

  await waitFor(async () => expect((await user.get(projectPath)).nextStep.stage).toBe('getPaid'));
});

test('Undo puts a removed item back', async () => {
  const { user, projectPath } = await createProjectOwner();
  await launchApp(user, projectPath);
  await pressButton('Remove Ferry');
  await screen.findByText('Nothing in it yet');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Remove Ferry' })).toBeOnTheScreen();
});

test('a page that was deleted offline does not open from its project', async () => {
  const { user, projectPath } = await createProjectOwner();
  const device = await launchApp(user, projectPath);
  await pressButton(/^Ferry/);
  await screen.findByText('Saved');
  await device.setIsOnline(false);
  await pressButton('Page actions');
  await pressButton('Delete');
  await pressButton('Delete page');

  await pressButton(/^Ferry/);

  expect(await screen.findByText('This page was deleted.')).toBeOnTheScreen();
});

test('the list drops a deleted project', async () => {
  await launchApp((await createProjectOwner()).user, '/draft?segment=projects');

  await pressButton(/Harbour EP/);
  await pressButton('Project actions');
  await pressButton('Delete');
  await pressButton('Delete project');

  expect(await screen.findByText('Keep it all together')).toBeOnTheScreen();
});

test('a page’s menu starts a project with that page', async () => {
  const user = await createUser();
  const pageId = await createPage(user);
  await launchApp(user, '/draft');

  await pressButton('Actions for Ferry');
  await pressButton('Add to project');
  await pressButton('New project');

  await screen.findByText('Added to “Ferry”');
  expect((await user.get('/projects')).items).toMatchObject([{ name: 'Ferry', pageIds: [pageId] }]);
});

test('search from Home opens the page with the matching line', async () => {
  await launchApp((await createProjectOwner()).user);

  await pressButton('Search');
  await typeText(SEARCH_LABEL, 'CAFE');
  await pressButton(/café/);

  expect(await screen.findByText('A very slow crossing')).toBeOnTheScreen();
});

test('offline, search covers the pages on the device', async () => {
  const { user, pageId } = await createProjectOwner();
  const device = await launchApp(user, `/pages/${pageId}`);
  await screen.findByText('A very slow crossing');
  await device.quitApp();
  await device.setIsOnline(false);
  await device.launchApp('/search');

  await typeText(SEARCH_LABEL, 'cafe');

  expect(await screen.findByText('The café is just closing')).toBeOnTheScreen();
});
