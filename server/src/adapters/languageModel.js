import OpenAI from 'openai';
import { HttpError, UnavailableError } from '../http/errors.js';

// Long enough for an endpoint that loads its model on the first request.
const DEFAULT_STALL_TIMEOUT_MS = 60_000;

/**
 * @typedef {object} LanguageModel
 * @property {string} modelName Shown beside each reply.
 * @property {(request: CompletionRequest) => Promise<{ isComplete: boolean }>} streamCompletion
 *   `isComplete` is false when `signal` or the model's token limit ended the reply. Any other
 *   early end rejects with an HttpError.
 *
 * @typedef {object} CompletionRequest
 * @property {{ role: 'system' | 'user' | 'assistant', content: string }[]} messages
 * @property {boolean} [isJson] Asks for one JSON object.
 * @property {AbortSignal} signal
 * @property {(text: string) => void} onText
 */

function createClient({ baseUrl, apiKey }) {
  const headers = {
    'Content-Type': 'application/json',
    ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
  };
  // An omitted option would be read from an OPENAI_* variable.
  return new OpenAI({
    baseURL: baseUrl,
    // The client requires a key even for an endpoint that has none.
    apiKey: apiKey || 'unused',
    adminAPIKey: null,
    organization: null,
    project: null,
    webhookSecret: null,
    // The client's log lines quote prompts and replies.
    logLevel: 'off',
    maxRetries: 0,
    // No option turns OPENAI_CUSTOM_HEADERS off, so the headers are replaced. Following a redirect
    // would send the prompt to a host that the operator did not name.
    fetch: (url, options) => fetch(url, { ...options, headers, redirect: 'error' }),
  });
}

/** @returns {LanguageModel} A client of an OpenAI-compatible chat endpoint. */
export function createLanguageModel(endpoint, logger) {
  const { modelName, stallTimeoutMs = DEFAULT_STALL_TIMEOUT_MS } = endpoint;
  const client = createClient(endpoint);

  /** Resolves to the finish reason, or to undefined when the stream ends without one. */
  async function readCompletion({ messages, isJson, signal, onText, onChunk }) {
    const format = isJson && { response_format: { type: 'json_object' } };
    const body = { model: modelName, messages, stream: true, ...format };
    for await (const chunk of await client.chat.completions.create(body, { signal })) {
      onChunk();
      const choice = chunk.choices?.[0];
      if (choice?.delta?.content) {
        onText(choice.delta.content);
      }
      if (choice?.finish_reason) {
        return choice.finish_reason;
      }
    }
    return undefined;
  }

  async function streamCompletion({ signal, ...request }) {
    const stallController = new AbortController();
    const stallTimer = setTimeout(() => stallController.abort(), stallTimeoutMs);
    const [{ value: finishReason, reason: error }] = await Promise.allSettled([
      readCompletion({
        ...request,
        signal: AbortSignal.any([signal, stallController.signal]),
        onChunk: () => stallTimer.refresh(),
      }),
    ]);
    clearTimeout(stallTimer);

    if (finishReason || signal.aborted) {
      return { isComplete: finishReason === 'stop' };
    }
    const hasStalled = stallController.signal.aborted;
    // The endpoint's error text can quote the prompt, so it is neither logged nor returned.
    const errorType = error?.constructor.name;
    logger.warn({ status: error?.status, errorType, hasStalled }, 'Language model request failed');
    if (hasStalled) {
      throw new HttpError(504, 'assistant_timeout', `No data arrived for ${stallTimeoutMs} ms`);
    }
    if (error?.status === 429) {
      throw new UnavailableError('assistant_busy', 'The model endpoint answered status=429');
    }
    throw new HttpError(502, 'assistant_failed', 'The model endpoint sent no finish_reason');
  }

  return { modelName, streamCompletion };
}
