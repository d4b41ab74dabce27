import { randomUUID } from 'node:crypto';
import { readChatContext } from './chatContext.js';
import { runCompletion } from './completions.js';
import { buildChatPrompt } from './prompts.js';
import { addMessage } from './threads.js';

/** A reply that is stopped after its first words is kept as far as it got, and costs its credit. */
export async function answerQuestion(context, { text, ...thread }, stream) {
  const chatContext = await readChatContext(context, thread, text);
  const pages = chatContext.pages.map(({ id, title }) => ({ id, title }));
  // A reply can repeat an earlier one, so it inherits the sources of the history in its prompt.
  const inheritedIds = chatContext.history.flatMap((message) => message.sourcePageIds);
  const sourcePageIds = [...new Set([...pages.map((page) => page.id), ...inheritedIds])];
  const startData = { id: randomUUID(), pages, sourcePageIds };

  return runCompletion(context, {
    userId: thread.userId,
    prompt: buildChatPrompt({ ...chatContext, text, currentTime: context.clock.getCurrentTime() }),
    stream,
    startData,
    saveReply: (transaction, reply) =>
      addMessage(transaction, thread, {
        ...startData,
        requestText: text,
        replyText: reply.text,
        isComplete: reply.isComplete,
        modelName: context.languageModel.modelName,
      }),
  });
}
