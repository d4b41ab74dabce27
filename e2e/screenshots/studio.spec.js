import { openWebPage, test } from '../support/preview';
import { captureScreenStates, captureView, captureWebPage } from '../support/screenshots';

const buildDraftPath =
  (suffix = '') =>
  async (user) =>
    `/studio-drafts/${user.id}${suffix}`;
const findPostPath =
  (suffix = '') =>
  async (user) =>
    `/posts/${(await user.get('/posts?scope=own')).items[0].id}${suffix}`;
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
captureScreenStates('blocked-people', '/account/blocked');

for (const type of ['banner', 'soundtrack', 'products', 'circle', 'socials']) {
  captureView(`studio-block-${type}`, buildDraftPath(`/blocks/${type}/${type}`));
}
captureView('studio-style', buildDraftPath(), { buttonNames: ['Colour and font'] });
captureView('studio-block-menu', buildDraftPath(), { buttonNames: ['Options for Banner'] });
captureView('studio-report', '/studios/jonas', { buttonNames: ['Studio options', 'Report'] });
captureView('designer-menu', '/my-studio/permissions', { buttonNames: ['Options for Lea Marin'] });
captureView('member-menu', '/circle/followers', { buttonNames: ['Noor Haddad'] });
captureView('new-post', '/new-post');
captureView('edit-post', findPostPath('/edit'));
captureView('new-message', '/conversations', { buttonNames: ['New message'] });
captureView('message-request', findConversationPath('ravi'));

test('public studio pages view', async ({ page }) => {
  for (const handle of ['mira', 'lea', 'tomas']) {
    await openWebPage(page, `/@${handle}`);
    await captureWebPage(page, `studio-${handle}`);
  }
});
