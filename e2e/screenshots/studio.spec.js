import { createUser } from '../../test/support/serverApi';
import { createLongNameStudio } from '../support/longNames';
import { clickButton, openApp, test } from '../support/preview';
import { captureScreenSeries } from '../support/screenSeries';
import {
  captureScreen,
  captureScreenStates,
  captureSheets,
  captureSheetStates,
  captureView,
} from '../support/screenshots';

const buildDraftPath =
  (suffix = '') =>
  async (user) =>
    `/studio-drafts/${user.id}${suffix}`;
const findPostPath =
  (suffix = '') =>
  async (user) =>
    `/posts/${(await user.get('/posts?scope=own')).items[0].id}${suffix}`;
const findDraftPath = (handle) => async (user) =>
  `/studio-drafts/${(await user.get(`/studio-pages/${handle}`)).owner.id}`;
const findConversationPath = (handle) => async (user) =>
  `/conversations/${(await user.get(`/studio-pages/${handle}`)).owner.id}`;

captureScreenStates('my-studio', '/my-studio');
captureScreenStates('circle', '/my-studio?segment=circle');
captureScreenStates('studio', async () => '/studios/aiko');
captureScreenStates('studio-builder', buildDraftPath());
captureScreenStates('studio-preview', buildDraftPath('/preview'));
captureScreenStates('studio-permissions', '/my-studio/permissions');
captureScreenStates('followers', '/circle/followers');
captureScreenStates('discover', '/circle/discover');
captureScreenStates('posts', '/posts');
captureScreenStates('post', findPostPath());
captureScreenStates('post-listeners', findPostPath('/listeners'));
captureScreenStates('conversations', '/conversations');
captureScreenStates('conversation', findConversationPath('jonas'));
captureScreenStates('blocked-people', '/account/blocked', { handle: 'tomas' });

for (const type of ['banner', 'soundtrack', 'products', 'circle', 'socials']) {
  captureView(`studio-block-${type}`, buildDraftPath(`/blocks/${type}/${type}`));
}
captureView('studio-report', '/studios/jonas', { buttonNames: ['Studio options', 'Report'] });
captureView('member-menu', '/circle/followers', { buttonNames: ['Noor Haddad'] });
captureView('new-post', '/new-post');
captureView('edit-post', findPostPath('/edit'));
captureView('new-message', '/conversations', { buttonNames: ['New message'] });
captureView('message-request', findConversationPath('ravi'));

captureSheetStates('new-message', '/conversations', { buttonNames: ['New message'] });
captureView('following', '/circle/following');
captureView('inner-circle', '/circle/innerCircle');
captureView('message-requests', '/conversations?segment=requests');
captureView('conversation-empty', findConversationPath('jonas'), { handle: 'noor' });
captureView('studio-builder-new', buildDraftPath(), { handle: 'tomas' });
captureView('studio-builder-not-allowed', findDraftPath('jonas'));

test('long names in a studio', async ({ page }) => {
  const { owner: user } = await createLongNameStudio();
  await captureScreenSeries(
    page,
    { user, path: '/my-studio' },
    {
      'my-studio-long': [],
      'studio-builder-long': ['Edit page'],
      'studio-long': ['Back', 'View live page'],
      'conversations-long': ['Back', /^Messages/],
      'conversation-long': [/1 new/],
    }
  );
  await captureScreenSeries(
    page,
    { user, path: '/my-studio?segment=circle' },
    {
      'circle-long': [],
      'followers-long': ['See all followers'],
      'post-long': ['Back', /^Winter/],
      'post-listeners-empty': ['Not heard yet'],
    }
  );
});

test('a studio that has just been published', async ({ page }) => {
  const user = await createUser({ displayName: 'Ines Duarte' });
  await openApp(page, user, `/studio-drafts/${user.id}/preview`);
  await clickButton(page, 'Publish this version');
  await page.getByRole('button', { name: 'Copy link' }).waitFor();
  await captureScreen(page, 'studio-preview-published');
});

captureSheets('studio', '/studios/aiko', {
  share: ['Share this studio'],
  menu: ['Studio options'],
  unfollow: ['Studio options', 'Unfollow'],
  'remove-follower': ['Studio options', 'Remove follower'],
  'block-person': ['Studio options', 'Block'],
});
captureSheets('studio-builder', buildDraftPath(), {
  style: ['Colour and font'],
  'block-menu': ['Options for Banner'],
  'block-remove': ['Options for Banner', 'Remove'],
  discard: ['Discard draft'],
});
captureSheets('studio-builder-designer', findDraftPath('aiko'), {
  leave: ['Stop designing this page'],
});
captureSheets('designer', '/my-studio/permissions', {
  invite: ['Invite a designer'],
  menu: ['Options for Lea Marin'],
  remove: ['Options for Lea Marin', 'Remove designer'],
});
captureSheets('post', findPostPath(), {
  menu: ['Post options'],
  delete: ['Post options', 'Delete'],
  'comment-delete': ['Delete the comment by Noor Haddad'],
});
captureSheets('new-post', '/new-post', { type: ['Track or video'] });
captureSheets('conversation', findConversationPath('jonas'), {
  'message-menu': [/print one tonight/],
  report: [/print one tonight/, 'Report message'],
});
