import { AppError } from '../../utils/errors';
import { readEventStream } from './readEventStream';

/** Resolves to the data of the `done` event. Rejects with an AppError on any other ending. */
export async function streamAssistantRequest(api, { path, body, signal, onStart, onText }) {
  const stream = await api.post(path, {
    body,
    headers: { Accept: 'text/event-stream' },
    parseAs: 'stream',
    signal,
  });
  let result;
  let problem = { code: 'assistant_interrupted', detail: `${path} ended without a done event` };

  function handleEvent(name, data) {
    if (name === 'start') {
      onStart(data);
    } else if (name === 'text') {
      onText(data.text);
    } else if (name === 'done') {
      result = data;
    } else if (name === 'error') {
      problem = data;
    }
  }

  const [{ reason: cause }] = await Promise.allSettled([
    readEventStream(stream, { onEvent: handleEvent }),
  ]);
  if (!result) {
    throw new AppError(problem, { cause });
  }
  return result;
}
