import { setTimeout } from 'node:timers/promises';

const CHUNK_PATTERN = /.{1,24}/gsu;
const CHUNK_COUNT_WITH_DELAY = 12;
const CHUNK_DELAY_MS = 20;
const FILLER_PATTERN = /\b(?:all of|and|just|quite|really|so|still|that|very) /g;

const CHAT_REPLY =
  'This is a scripted reply from the development server, so it is the same for every question. ' +
  'Set AI_BASE_URL and AI_MODEL to get answers from a model.';

const DRAFT_BODY =
  'This page is scripted by the development server.\n\n' +
  'Connect a model, and it writes a first draft from your description.';

function tightenText(text) {
  const tightenedText = text.replace(FILLER_PATTERN, '');
  return tightenedText === text ? text.replace(/^\S+ (?=\S)/, '') : tightenedText;
}

function refineText(text, instruction) {
  if (instruction.includes('Tighten')) {
    return tightenText(text);
  }
  return `${text}, ${instruction.includes('warmer') ? 'close to home' : 'in amber light'}`;
}

function composeReply({ messages, isJson }) {
  const instruction = messages[0].content;
  if (isJson) {
    const entries = Object.entries(JSON.parse(messages.at(-1).content));
    return JSON.stringify(
      Object.fromEntries(entries.map(([key, text]) => [key, refineText(text, instruction)]))
    );
  }
  if (!instruction.startsWith('Write a first draft')) {
    return CHAT_REPLY;
  }
  return `${instruction.includes('Fountain') ? 'Title:' : '#'} Scripted draft\n\n${DRAFT_BODY}`;
}

/** @type {import('../src/adapters/languageModel.js').LanguageModel} */
export const scriptedLanguageModel = {
  modelName: 'scripted',
  async streamCompletion({ signal, onText, ...request }) {
    for (const [index, chunk] of composeReply(request).match(CHUNK_PATTERN).entries()) {
      if (index < CHUNK_COUNT_WITH_DELAY) {
        await setTimeout(CHUNK_DELAY_MS);
      }
      if (signal.aborted) {
        return { isComplete: false };
      }
      onText(chunk);
    }
    return { isComplete: true };
  },
};
