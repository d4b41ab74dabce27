import { HttpError, UnavailableError } from '../../http/errors.js';
import { sanitizeText } from '../../http/sanitizeText.js';
import { refundReservedCredit, reserveCredit, spendReservedCredit } from './credits.js';

// Ends the reply of a model that repeats itself, as a multiple of the context budget.
const MAX_REPLY_LENGTH_FACTOR = 3;
// An endpoint without a reasoning parser leaves the model's reasoning at the start of the reply.
const REASONING_PATTERN = /^\s*<think>.*?(<\/think>|$)/s;

/**
 * @typedef {object} ReplyStream
 * @property {AbortSignal} signal Aborted when the client stops the request or disconnects.
 * @property {(name: string, data: object) => void} sendEvent The first call answers with 200.
 */

export function createMalformedReplyError(detail) {
  return new HttpError(502, 'assistant_reply_malformed', detail);
}

/** Models often wrap a whole reply in a code fence, whatever they are told. */
export function removeCodeFence(text) {
  return text.replace(/^```\w*\n(.*?)(\n```)?$/s, '$1');
}

async function readReply({ languageModel, settings }, { prompt, stream }) {
  const lengthController = new AbortController();
  let receivedText = '';
  const { isComplete } = await languageModel.streamCompletion({
    ...prompt,
    signal: AbortSignal.any([stream.signal, lengthController.signal]),
    onText(text) {
      receivedText += text;
      if (!prompt.isJson) {
        stream.sendEvent('text', { text });
      }
      if (receivedText.length > settings.aiContextLength * MAX_REPLY_LENGTH_FACTOR) {
        lengthController.abort();
      }
    },
  });
  const text = sanitizeText(receivedText).replace(REASONING_PATTERN, '').trim();
  if (text === '') {
    throw createMalformedReplyError('The reply is empty');
  }
  return { text, isComplete };
}

/**
 * Runs one request for one credit, which is spent in the transaction that saves the reply and
 * refunded on any failure. Resolves to the result of `saveReply`.
 *
 * @param {{ messages: object[], isJson?: boolean }} options.prompt
 * @param {ReplyStream} options.stream
 * @param {object} [options.startData] The data of the `start` event.
 * @param {(transaction: object, reply: { text: string, isComplete: boolean }) => Promise<object>}
 *   options.saveReply
 */
export async function runCompletion(
  context,
  { userId, prompt, stream, startData = {}, saveReply }
) {
  const { database, languageModel } = context;
  if (!languageModel) {
    throw new UnavailableError('assistant_unavailable', 'AI_BASE_URL is not set');
  }
  const reservationId = await reserveCredit(context, userId);
  try {
    stream.sendEvent('start', startData);
    const reply = await readReply(context, { prompt, stream });
    return await database.runTransaction(async (transaction) => {
      await spendReservedCredit(transaction, reservationId);
      return saveReply(transaction, reply);
    });
  } catch (error) {
    await refundReservedCredit(database, { userId, reservationId });
    throw error;
  }
}
