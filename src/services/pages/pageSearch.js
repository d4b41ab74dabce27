import { getBlockText } from '../../utils/pages/blocks';
import { flattenBlocks } from '../../utils/pages/blockTree';
import { foldText } from '../../utils/text';

const linesByContent = new WeakMap();

function listLines(content) {
  if (!linesByContent.has(content)) {
    const lines = flattenBlocks(content.blocks)
      .flatMap(({ block }) => getBlockText(block).split('\n'))
      .map((text) => ({ text, foldedText: foldText(text) }));
    linesByContent.set(content, lines);
  }
  return linesByContent.get(content);
}

/** Returns the summaries for the pages list, most recently edited first. */
export function listPageSummaries({ records }) {
  return Object.values(records)
    .filter(({ summary, isDeleted }) => !isDeleted && !summary.isSessionPlan)
    .map((record) => record.summary)
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
}

/**
 * Returns the summaries of the pages that have every word of `query`, as the server's search does.
 * Each has its best line as `excerpt`.
 */
export function searchPages(state, query) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return listPageSummaries(state).flatMap((summary) => {
    const { content } = state.records[summary.id];
    const lines = content ? listLines(content) : [];
    const texts = [foldText(summary.title), ...lines.map((line) => line.foldedText)];
    if (!words.every((word) => texts.some((text) => text.includes(word)))) {
      return [];
    }
    const bestLine =
      lines.find((line) => words.every((word) => line.foldedText.includes(word))) ??
      lines.find((line) => words.some((word) => line.foldedText.includes(word)));
    return [{ ...summary, excerpt: bestLine?.text.trim() }];
  });
}
