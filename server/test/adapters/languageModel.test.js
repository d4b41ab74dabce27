import { once } from 'node:events';
import { afterEach, expect, test, vi } from 'vitest';
import { readDevSettings } from '../../dev/devSettings.js';
import { createLanguageModel } from '../../src/adapters/languageModel.js';
import { createLogger } from '../../src/http/logging.js';
import { finishReply, startModelEndpoint, writeText } from '../support/modelEndpoint.js';

const endpoint = await startModelEndpoint();

afterEach(() => vi.unstubAllEnvs());

function streamCompletion({
  signal = new AbortController().signal,
  onText = () => {},
  ...options
} = {}) {
  const model = createLanguageModel(
    { baseUrl: endpoint.baseUrl, modelName: 'loopback', ...options },
    createLogger('silent')
  );
  return model.streamCompletion({ messages: [{ role: 'user', content: 'Hello' }], signal, onText });
}

test('passes text on before the reply has ended', async () => {
  const texts = [];
  endpoint.handleRequest = async (response) => {
    await writeText(response, 'Low ');
    await vi.waitUntil(() => texts.length === 1);
    await finishReply(response, 'tide');
  };

  const result = await streamCompletion({ onText: (text) => texts.push(text) });

  expect(texts).toEqual(['Low ', 'tide']);
  expect(result).toEqual({ isComplete: true });
});

test('sends the configured model and key to the configured address', async () => {
  await streamCompletion({ apiKey: 'key-1' });

  expect(endpoint.requests).toMatchObject([
    {
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer key-1' },
      body: { model: 'loopback', stream: true },
    },
  ]);
});

test('sends nothing from OPENAI_* variables', async () => {
  for (const name of ['API_KEY', 'ADMIN_KEY', 'ORG_ID', 'PROJECT_ID']) {
    vi.stubEnv(`OPENAI_${name}`, 'ambient');
  }
  vi.stubEnv('OPENAI_BASE_URL', `${endpoint.baseUrl}/ambient`);
  vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'X-Extra: ambient');

  await streamCompletion();

  expect(JSON.stringify(endpoint.requests[0])).not.toMatch(/ambient|authorization/);
});

test('reports a reply that reached the token limit as incomplete', async () => {
  endpoint.setReply('Half a', 'length');

  expect(await streamCompletion()).toEqual({ isComplete: false });
});

test('closes the connection when the caller aborts', async () => {
  const abortController = new AbortController();
  let closePromise;
  endpoint.handleRequest = (response) => {
    closePromise = once(response, 'close');
    return writeText(response, 'Low');
  };

  const result = await streamCompletion({
    signal: abortController.signal,
    onText: () => abortController.abort(),
  });

  await closePromise;
  expect(result).toEqual({ isComplete: false });
});

test.each([
  ['before the headers', () => {}],
  ['after some text', (response) => writeText(response, 'Low')],
])('times out when the endpoint stalls %s', async (_description, handleRequest) => {
  endpoint.handleRequest = handleRequest;

  await expect(streamCompletion({ stallTimeoutMs: 200 })).rejects.toMatchObject({
    code: 'assistant_timeout',
  });
});

test('reports a rate limit as busy, without a retry', async () => {
  endpoint.handleRequest = (response) => response.writeHead(429).end();

  await expect(streamCompletion()).rejects.toMatchObject({ code: 'assistant_busy' });
  expect(endpoint.requests).toHaveLength(1);
});

test.each([
  ['drops the connection', (response) => response.destroy()],
  ['ends without a finish reason', (response) => response.end()],
  [
    'sends an error event',
    (response) => response.end('data: {"error":{"message":"No memory"}}\n\n'),
  ],
  ['sends invalid JSON', (response) => response.end('data: {"choices\n\n')],
])('fails when the endpoint %s mid-stream', async (_description, failResponse) => {
  endpoint.handleRequest = (response) =>
    writeText(response, 'Low').then(() => failResponse(response));

  await expect(streamCompletion()).rejects.toMatchObject({ code: 'assistant_failed' });
});

test('does not follow a redirect', async () => {
  endpoint.handleRequest = (response) => response.writeHead(307, { Location: '/other' }).end();

  await expect(streamCompletion()).rejects.toMatchObject({ code: 'assistant_failed' });
  expect(endpoint.requests).toHaveLength(1);
});

test('requires AI_MODEL when AI_BASE_URL is set', () => {
  expect(() => readDevSettings({ AI_BASE_URL: endpoint.baseUrl })).toThrow('AI_MODEL is missing');
});
