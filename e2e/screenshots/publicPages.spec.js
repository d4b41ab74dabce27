import { createLaunch, createSale } from '../../test/support/sales';
import { createUser } from '../../test/support/serverApi';
import { createLongNameStudio } from '../support/longNames';
import { clickButton, clickButtons, clickControl, openWebPage, test } from '../support/preview';
import { captureWebPages } from '../support/screenSeries';
import { captureWebPage, signInDemoUser } from '../support/screenshots';
import { setWebUser, signUpOnWeb } from '../support/webSignIn';

test('web studio and launch pages', async ({ page }) => {
  const { product } = await createSale({ seats: 1 });
  await captureWebPages(page, {
    'studio-mira': '/@mira',
    'studio-lea': '/@lea',
    'studio-tomas': '/@tomas',
    launch: '/@mira/release-show',
    'launch-preorder': '/@mira/last-ferry-ep',
    'launch-sold-out': new URL(product.publicUrl).pathname,
    'open-app': '/web/open/wallet',
  });
});

test('web checkout', async ({ page }) => {
  await page.goto((await createLaunch({ venue: 'Roof of Block C' })).product.publicUrl);
  await clickButtons(page, ['More tickets', 'Get ticket']);
  await page.getByLabel('Email').waitFor();
  await captureWebPage(page, 'checkout-sign-in');
  await signUpOnWeb(page, 'Rui Costa');
  await page.getByText('Sold by').waitFor();
  await captureWebPage(page, 'checkout');
  await clickButtons(page, ['Pay €20.00', 'Fail']);
  await page.getByText('Not paid yet').waitFor();
  await captureWebPage(page, 'order-unpaid');
  await clickControl(page, 'link', 'Pay €20.00');
  await clickButton(page, 'Pay');
  await page.getByText('Ticket 1 of 2').waitFor();
  await captureWebPage(page, 'library-ticket');
});

test('web library', async ({ page }) => {
  const [mira, noor] = await Promise.all(['mira', 'noor'].map(signInDemoUser));
  const findItemPath = async (user, type) =>
    `/web/library/${(await user.get('/library')).items.find((item) => item.type === type).id}`;
  await setWebUser(page, mira);
  await captureWebPages(page, {
    'library-preorder': await findItemPath(mira, 'preorder'),
    'library-service': await findItemPath(mira, 'service'),
  });
  await setWebUser(page, noor);
  await captureWebPages(page, {
    library: '/web/library',
    'library-locked': await findItemPath(noor, 'preorder'),
    'not-allowed': await findItemPath(mira, 'service'),
    post: `/web/posts/${(await noor.get('/posts')).items[0].id}`,
    unfollow: '/web/unfollow/mira',
  });
});

test('web application', async ({ page }) => {
  const { seller, buyer, product } = await createLaunch({
    type: 'camp',
    title: 'Lyric Camp',
    seats: 8,
  });
  const launchKey = `${seller.handle}/${product.slug}`;
  await setWebUser(page, buyer);
  await openWebPage(page, `/web/apply/${launchKey}`);
  await captureWebPage(page, 'apply');
  const { id } = await buyer.post(`/products/${product.id}/applications`, { message: 'I sing.' });
  await captureWebPages(page, {
    'launch-applied': `/@${launchKey}`,
    withdraw: `/web/withdraw/${launchKey}`,
  });
  await seller.patch(`/applications/${id}`, { status: 'accepted' });
  await captureWebPages(page, { 'launch-accepted': `/@${launchKey}` });
});

test('web forms of a new visitor', async ({ page }) => {
  await setWebUser(page, await createUser());
  await captureWebPages(page, {
    'library-empty': '/web/library',
    follow: '/web/follow/mira',
    report: '/web/report/mira',
  });
});

test('web pages with long names', async ({ page }) => {
  const { owner, member } = await createLongNameStudio();
  const [{ slug }] = (await member.get('/library')).items;
  await setWebUser(page, member);
  await captureWebPages(page, {
    'studio-long': `/@${owner.handle}`,
    'launch-long': `/@${owner.handle}/${slug}`,
    'checkout-long': `/web/checkout/${owner.handle}/${slug}?quantity=10`,
    'library-long': '/web/library',
  });
});
