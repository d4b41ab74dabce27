import { finished } from 'node:stream';
import { openEventStream } from '../../http/eventStream.js';

export default function registerEventRoutes(router, { changeListener }) {
  router.get('/events', ({ userId, authTokenId }, response) => {
    const sendEvent = openEventStream(response);
    const removeSubscriber = changeListener.addSubscriber(userId, {
      onChange(change) {
        sendEvent('change', change);
        const isOwnTokenRevoked = change.resource === 'authTokens' && change.id === authTokenId;
        if (isOwnTokenRevoked) {
          response.end();
        }
      },
      onClose: () => response.end(),
    });
    finished(response, removeSubscriber);
  });
}
