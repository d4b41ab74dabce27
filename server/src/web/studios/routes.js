import { formatLinkUrl } from '../../formats/links.js';
import { followUser, removeFollow } from '../../modules/follows/service.js';
import { getStudioPage } from '../../modules/studios/service.js';
import { getProfileByHandle } from '../../modules/users/service.js';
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

  // Unlike loadStudioPage, it also finds the owner of a studio that was taken down.
  async function loadFollowee(request, _response, next) {
    request.followee = await getProfileByHandle(context.database, request.params.handle);
    next();
  }

  router.get('/@:handle', loadStudioPage, ({ userId, studio }, response) => {
    sendSalesPage(response, 'studios/studio', {
      title: studio.owner.displayName,
      // Search engines are kept away from a page that its owner has never published.
      linkPreview: studio.publishedAt && buildLinkPreview(context.settings, studio),
      stylesheets: [`fonts/${FONT_DIRECTORIES[studio.font]}/700.css`, 'assets/studios.css'],
      scripts: ['assets/audioPlayer.js'],
      bodyClass: `studio-body glow accent-${studio.accent} font-${studio.font}`,
      studio,
      isOwner: userId === studio.owner.id,
      formatLinkUrl,
    });
  });

  router
    .route('/web/follow/:handle')
    .all(requireSignIn, loadStudioPage)
    // Sign-in returns here with a GET, which any site can link to, so it only asks.
    .get(({ userId, studio: { owner, relationship } }, response) => {
      if (relationship.isFollowed || userId === owner.id) {
        response.redirect(303, `/@${owner.handle}`);
        return;
      }
      sendPage(response, 'templates/confirmation', {
        icon: 'users',
        title: `Follow ${owner.displayName}?`,
        text: 'We’ll tell you when they launch something or share a first listen with you. They’ll see your name, not your email address.',
        confirmLabel: 'Follow',
        cancelAction: { label: 'Not now', url: `/@${owner.handle}` },
      });
    })
    .post(async ({ userId, studio: { owner } }, response) => {
      await followUser(context, { userId, followeeId: owner.id });
      response.redirect(303, `/@${owner.handle}`);
    });

  router
    .route('/web/unfollow/:handle')
    .all(requireSignIn, loadFollowee)
    .get(({ followee }, response) => {
      sendPage(response, 'templates/confirmation', {
        icon: 'user-minus',
        title: `Unfollow ${followee.displayName}?`,
        text: 'Their first listens stop, and you give up any seat in their Inner Circle.',
        confirmLabel: 'Unfollow',
        cancelAction: { label: 'Keep following', url: `/@${followee.handle}` },
      });
    })
    .post(async ({ userId, followee }, response) => {
      await removeFollow(context.database, { followerId: userId, followeeId: followee.id });
      response.redirect(303, `/@${followee.handle}`);
    });
}
