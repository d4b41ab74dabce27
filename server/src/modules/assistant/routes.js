import { finished } from 'node:stream';
import { openEventStream } from '../../http/eventStream.js';
import { normalizeError } from '../../http/problems.js';
import { answerQuestion } from './chat.js';
import { draftPage } from './drafts.js';
import { refinePage, undoRefinement } from './refinements.js';
import { getAssistantStatus } from './service.js';
import { clearThread, listMessages } from './threads.js';

/** A failure before the first event is a problem response. After it, it is an `error` event. */
function createStreamHandler(context, runRequest) {
  return async ({ userId, body }, response) => {
    const abortController = new AbortController();
    finished(response, () => abortController.abort());
    let writeEvent;
    function sendEvent(name, data) {
      writeEvent ??= openEventStream(response);
      writeEvent(name, data);
    }

    try {
      const stream = { signal: abortController.signal, sendEvent };
      sendEvent('done', await runRequest(context, { ...body, userId }, stream));
    } catch (error) {
      if (!response.headersSent) {
        throw error;
      }
      const { status, code, message } = normalizeError(error, context.logger);
      sendEvent('error', { status, code, detail: message });
    }
    response.end();
  };
}

export default function registerAssistantRoutes(router, context) {
  router.get('/assistant', (_request, response) => {
    response.json(getAssistantStatus(context));
  });

  router.get('/assistant/messages', async ({ userId, query }, response) => {
    response.json(await listMessages(context.database, { ...query, userId }));
  });

  router.delete('/assistant/messages', async ({ userId, query }, response) => {
    await clearThread(context, { ...query, userId });
    response.status(204).end();
  });

  router.post('/assistant/messages', createStreamHandler(context, answerQuestion));
  router.post('/assistant/refinements', createStreamHandler(context, refinePage));
  router.post('/assistant/drafts', createStreamHandler(context, draftPage));

  router.post('/assistant/messages/:id/undo', async ({ userId, params }, response) => {
    response.json(await undoRefinement(context, { userId, messageId: params.id }));
  });
}
