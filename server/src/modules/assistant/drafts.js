import { parseFountainPage } from '../../formats/fountain.js';
import { parseMarkdownPage } from '../../formats/markdown/pages.js';
import { createPage } from '../pages/service.js';
import { removeCodeFence, runCompletion } from './completions.js';
import { buildDraftPrompt } from './prompts.js';

/** Writes a new page from `text` alone. A draft that is stopped is kept as far as it got. */
export function draftPage(context, { userId, text, kind = 'blank' }, stream) {
  async function saveReply(transaction, reply) {
    const parsePage = kind === 'screenplay' ? parseFountainPage : parseMarkdownPage;
    const content = { ...parsePage(removeCodeFence(reply.text), { defaultTitle: '' }), kind };
    const savedAt = context.clock.getCurrentTime();
    return {
      pageId: await createPage(transaction, { userId, content, savedAt, origin: 'assistant' }),
    };
  }

  return runCompletion(context, {
    userId,
    prompt: buildDraftPrompt({ kind, text }),
    stream,
    saveReply,
  });
}
