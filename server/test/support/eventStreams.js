import { EventSourceParserStream } from 'eventsource-parser/stream';
import { onTestFinished } from 'vitest';

/** Opens the user's event stream for the current test. `changes` fills as events arrive. */
export async function openChangeStream(server, user) {
  const abortController = new AbortController();
  onTestFinished(() => abortController.abort());
  const response = await fetch(`${server.url}/events`, {
    headers: { Authorization: `Bearer ${user.token}` },
    signal: abortController.signal,
  });

  const stream = { changes: [], isClosed: false };
  const markClosed = () => {
    stream.isClosed = true;
  };
  response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .pipeTo(new WritableStream({ write: (event) => stream.changes.push(JSON.parse(event.data)) }))
    .then(markClosed, markClosed);
  return stream;
}
