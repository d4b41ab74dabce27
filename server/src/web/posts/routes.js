import { getPost } from '../../modules/posts/service.js';
import { requireSignIn } from '../authCookie.js';
import { readId } from '../forms.js';
import { sendSalesPage } from '../launches/sendSalesPage.js';
import { getGlowClass } from '../rendering.js';

export default function registerWebPostRoutes(router, context) {
  router.get('/web/posts/:id', requireSignIn, async ({ userId, params }, response) => {
    const post = await getPost(context, { userId, postId: readId(params) });
    sendSalesPage(response, 'posts/post', {
      title: post.title,
      scripts: ['assets/audioPlayer.js'],
      bodyClass: getGlowClass(post.id),
      post,
    });
  });
}
