import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeEach } from 'vitest';

function writeChunk(response, choice) {
  if (!response.headersSent) {
    response.writeHead(200, { 'Content-Type': 'text/event-stream' });
  }
  const data = JSON.stringify({ choices: [{ index: 0, delta: {}, ...choice }] });
  return new Promise((resolve) => response.write(`data: ${data}\n\n`, resolve));
}

export function writeText(response, content) {
  return writeChunk(response, { delta: { content } });
}

export async function finishReply(response, text, finishReason = 'stop') {
  await writeText(response, text);
  await writeChunk(response, { finish_reason: finishReason });
  response.end('data: [DONE]\n\n');
}

/**
 * Starts an OpenAI-compatible endpoint on the loopback interface for the tests of the calling
 * file. It records `requests`, and answers with `handleRequest(response, body)`.
 */
export async function startModelEndpoint() {
  const endpoint = {
    setReply(text, finishReason) {
      endpoint.handleRequest = (response) => finishReply(response, text, finishReason);
    },
    getLastPrompt: () =>
      endpoint.requests
        .at(-1)
        .body.messages.map(({ content }) => content)
        .join('\n'),
  };
  const httpServer = createServer(async (request, response) => {
    const body = await json(request);
    endpoint.requests.push({ url: request.url, headers: request.headers, body });
    await endpoint.handleRequest(response, body);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  endpoint.baseUrl = `http://127.0.0.1:${httpServer.address().port}/v1`;
  endpoint.variables = { AI_BASE_URL: endpoint.baseUrl, AI_MODEL: 'loopback' };

  beforeEach(() => {
    endpoint.requests = [];
    endpoint.setReply('A reply');
  });
  afterAll(() => {
    httpServer.close().closeAllConnections();
  });
  return endpoint;
}
