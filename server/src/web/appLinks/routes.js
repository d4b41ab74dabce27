import { sendPage } from '../rendering.js';
import { buildAndroidAssociation, buildAppleAssociation } from './associations.js';

const APP_URL_PREFIX = 'roomtone://';

export default function registerAppLinkRoutes(router, { settings }) {
  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    response.json(buildAppleAssociation(settings));
  });

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    response.json(buildAndroidAssociation(settings));
  });

  router.get('/', (_request, response) => {
    sendPage(response, 'templates/message', {
      icon: 'audio-lines',
      title: 'Roomtone',
      text: 'From the first line to the first sale. No subscription, no cut, and your work stays yours.',
      action: { label: 'Open the app', url: APP_URL_PREFIX },
      secondaryAction: { label: 'Find your tickets and music', url: '/web/library' },
    });
  });

  router.get('/web/open/*segments', ({ params }, response) => {
    const linkPath = params.segments.map(encodeURIComponent).join('/');
    sendPage(response, 'templates/message', {
      icon: 'smartphone',
      title: 'Open in Roomtone',
      text: 'This link needs the Roomtone app on your phone. If you don’t have it yet, install it from your app store, then sign in with the address that this link was sent to.',
      action: { label: 'Open the app', url: `${APP_URL_PREFIX}${linkPath}` },
    });
  });
}
