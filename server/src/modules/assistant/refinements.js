import { randomUUID } from 'node:crypto';
import { assertPagePermission } from '../../access/pages.js';
import { assertCanUseThread, assertOwnsAssistantMessage } from '../../access/projects.js';
import { flattenBlocks } from '../../formats/blocks.js';
import { compareContent } from '../../formats/compareContent.js';
import { applyRewrites, listProseBlocks } from '../../formats/rewrites.js';
import { ConflictError, NotFoundError, UnprocessableError } from '../../http/errors.js';
import { sanitizeText } from '../../http/sanitizeText.js';
import { restoreVersion } from '../pages/history.js';
import { getPage, lockPage, savePage } from '../pages/service.js';
import { createMalformedReplyError, removeCodeFence, runCompletion } from './completions.js';
import { buildRefinementPrompt, REFINEMENT_STYLES } from './prompts.js';
import * as queries from './queries.js';
import { addMessage, publishThreadChange } from './threads.js';

function assertRefinable(passages, maxLength) {
  if (passages.length === 0) {
    throw new UnprocessableError('nothing_to_refine', 'The selection has no block with prose');
  }
  if (passages.join('').length > maxLength) {
    const detail = `The selection exceeds ${maxLength} characters`;
    throw new UnprocessableError('refinement_too_long', detail, { maxLength });
  }
}

function parseReplyJson(text) {
  try {
    return JSON.parse(removeCodeFence(text));
  } catch {
    throw createMalformedReplyError('The reply is not JSON');
  }
}

/** Accepts only a finished reply that has one non-blank passage for each block, and no other. */
function parseRewrites({ text, isComplete }, blocks) {
  if (!isComplete) {
    throw createMalformedReplyError('The reply was cut off');
  }
  const passages = parseReplyJson(text);
  const hasPassage = (index) =>
    typeof passages[index] === 'string' && passages[index].trim() !== '';
  if (
    !(passages instanceof Object) ||
    Object.keys(passages).length !== blocks.length ||
    ![...blocks.keys()].every(hasPassage)
  ) {
    throw createMalformedReplyError(`The reply does not have exactly ${blocks.length} passages`);
  }
  return new Map(
    blocks.map((block, index) => [
      block.id,
      { oldText: block.text, newText: sanitizeText(passages[index]) },
    ])
  );
}

/** Applies the rewrites to the page as it is now, so that edits made during the request stay. */
async function saveRewrites(transaction, { userId, pageId, rewrites, savedAt }) {
  await lockPage(transaction, pageId);
  const page = await getPage(transaction, { userId, pageId });
  const content = { ...page, blocks: applyRewrites(page.blocks, rewrites) };
  const changes = compareContent(page, content).filter(({ status }) => status === 'changed');
  if (changes.length === 0) {
    throw new ConflictError(
      'refinement_unchanged',
      `The reply changes nothing in pageId=${pageId}`
    );
  }
  const save = { userId, pageId, content, baseVersion: page.version, savedAt, origin: 'assistant' };
  const { version } = await savePage(transaction, save);
  return { pageId, version, changes };
}

function findSectionTitle(blocks, blockId) {
  const block = flattenBlocks(blocks).find((entry) => entry.block.id === blockId)?.block;
  return ['heading', 'sceneHeading'].includes(block?.type) ? block.text : undefined;
}

/** @param {object} [options.thread] Where the message goes. By default, the page's own thread. */
export async function refinePage(context, options, stream) {
  const { database, settings, clock } = context;
  const { userId, pageId, blockId, style } = options;
  const thread = { ...(options.thread ?? { pageId }), userId };
  await assertPagePermission(database, { userId, pageId, permission: 'edit' });
  await assertCanUseThread(database, thread);
  const page = await getPage(database, { userId, pageId });
  const blocks = listProseBlocks(page.blocks, blockId);
  const passages = blocks.map((block) => block.text);
  assertRefinable(passages, settings.aiContextLength);
  const startData = {
    id: randomUUID(),
    pages: [{ id: page.id, title: page.title }],
    sourcePageIds: [page.id],
  };

  async function saveReply(transaction, reply) {
    const rewrites = parseRewrites(reply, blocks);
    const savedAt = clock.getCurrentTime();
    const refinement = await saveRewrites(transaction, {
      userId,
      pageId: page.id,
      rewrites,
      savedAt,
    });
    return addMessage(transaction, thread, {
      ...startData,
      requestText: REFINEMENT_STYLES[style].label,
      replyText: '',
      isComplete: true,
      modelName: context.languageModel.modelName,
      refinement: { ...refinement, sectionTitle: findSectionTitle(page.blocks, blockId) },
    });
  }

  const prompt = buildRefinementPrompt({ style, passages });
  return runCompletion(context, { userId, prompt, stream, startData, saveReply });
}

/** Restores the text from before the refinement and returns the page. A repeat changes nothing. */
export function undoRefinement(context, { userId, messageId }) {
  return context.database.runTransaction(async (transaction) => {
    const { refinement } = await assertOwnsAssistantMessage(transaction, { userId, messageId });
    if (!refinement) {
      throw new NotFoundError(`messageId=${messageId} is not a refinement`);
    }
    const { pageId, version } = refinement;
    await lockPage(transaction, pageId);
    if (!(await queries.markUndone(transaction, messageId))) {
      return getPage(transaction, { userId, pageId });
    }
    publishThreadChange(transaction, userId);
    const restoration = { userId, pageId, version: version - 1, baseVersion: version };
    return restoreVersion({ ...context, database: transaction }, restoration);
  });
}
