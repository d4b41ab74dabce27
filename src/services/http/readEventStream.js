import { createParser } from 'eventsource-parser';

/**
 * Reads server-sent events from a response body until it ends.
 *
 * @param {ReadableStream} body
 * @param {(name: string, data: object) => void} handlers.onEvent
 * @param {() => void} [handlers.onChunk] Called for heartbeats too.
 */
export async function readEventStream(body, { onEvent, onChunk }) {
  const parser = createParser({ onEvent: ({ event, data }) => onEvent(event, JSON.parse(data)) });
  const decoder = new TextDecoder();
  const reader = body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    onChunk?.();
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}
