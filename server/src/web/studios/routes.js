import { followUser, removeFollow } from '../../modules/follows/service.js';
import { getStudioPage } from '../../modules/studios/service.js';
import { requireSignIn } from '../authCookie.js';
import { sendSalesPage } from '../launches/sendSalesPage.js';
import { sendPage } from '../rendering.js';

const FONT_DIRECTORIES = {
  inter: 'inter',
  lora: 'lora',
  courierPrime: 'courier-prime',
  montserrat: 'montserrat',
  caveat: 'caveat',
};

function buildLinkPreview({ publicUrl }, studio) {
  const banner = studio.blocks.find((block) => block.type === 'banner');
  const picture = studio.mediaByVersionId[banner?.versionId];
  return {
    url: studio.publicUrl,
    description: banner?.text || studio.bio || `Follow ${studio.owner.displayName} on Roomtone.`,
    imageUrl: picture && publicUrl + picture.path,
  };
}

export default function registerWebStudioRoutes(router, context) {
  async function loadStudioPage(request, _response, next) {
    request.studio = await getStudioPage(context, { ...request.params, userId: request.userId });
    next();
  }

  router.get('/@:handle', loadStudioPage, ({ userId, studio }, response) => {
    sendSalesPage(response, 'studios/studio', {
      title: studio.owner.displayName,
      // Search engines are kept away from a page that its owner has never published.
      linkPreview: studio.publishedAt && buildLinkPreview(context.settings, studio),
      stylesheets: [`fonts/${FONT_DIRECTORIES[studio.font]}/700.css`, 'assets/studios.css'],
      scripts: ['assets/audioPlayer.js'],
      bodyClass: `studio-body accent-${studio.accent} font-${studio.font}`,
      studio,
      isOwner: userId === studio.owner.id,
    });
  });

  router
    .route('/web/follow/:handle')
    .all(requireSignIn, loadStudioPage)
    // Sign-in returns here with a GET, which any site can link to, so it only asks.
    .get(({ userId, studio }, response) => {
      if (studio.relationship.isFollowed || userId === studio.owner.id) {
        response.redirect(303, `/@${studio.owner.handle}`);
      } else {
        sendPage(response, 'studios/follow', { title: 'Follow', owner: studio.owner });
      }
    })
    .post(async ({ userId, studio: { owner } }, response) => {
      await followUser(context, { userId, followeeId: owner.id });
      response.redirect(303, `/@${owner.handle}`);
    });

  router.post('/web/unfollow/:handle', loadStudioPage, async ({ userId, studio }, response) => {
    if (userId) {
      await removeFollow(context.database, { followerId: userId, followeeId: studio.owner.id });
    }
    response.redirect(303, `/@${studio.owner.handle}`);
  });
}
