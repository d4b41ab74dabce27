import { finished } from 'node:stream';

// Shorter than the idle timeout of common proxies, and than the app's stall timeout.
const HEARTBEAT_INTERVAL_MS = 25_000;

/** Starts a server-sent event response and returns `sendEvent(name, data)`. */
export function openEventStream(response) {
  response.writeHead(200, {
    'Content-Type': 'text/event-stream',
    'Cache-Control': 'no-store, no-transform',
    'X-Accel-Buffering': 'no',
  });
  const writeText = (text) => {
    if (!response.writableEnded) {
      response.write(text);
    }
  };
  writeText(': open\n\n');
  const heartbeatTimer = setInterval(() => writeText(': heartbeat\n\n'), HEARTBEAT_INTERVAL_MS);
  finished(response, () => clearInterval(heartbeatTimer));

  return (name, data) => writeText(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
}
