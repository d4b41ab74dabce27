import { getBlockText } from '../../utils/pages/blocks';
import { flattenBlocks } from '../../utils/pages/blockTree';
import { foldText, matchesSearch } from '../../utils/text';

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

/** Returns the summaries of the pages that contain `query`, each with the line as `excerpt`. */
export function searchPages(state, query) {
  const foldedQuery = foldText(query.trim());
  return listPageSummaries(state).flatMap((summary) => {
    const { content } = state.records[summary.id];
    const line =
      content && listLines(content).find(({ foldedText }) => foldedText.includes(foldedQuery));
    const isMatch = line || matchesSearch(summary.title, query);
    return isMatch ? [{ ...summary, excerpt: line?.text.trim() }] : [];
  });
}
