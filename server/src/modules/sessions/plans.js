import { getPage, savePage } from '../pages/service.js';

function readPlan(executor, session) {
  return getPage(executor, { userId: session.ownerId, pageId: session.planPageId });
}

/** Clears the ticks and due dates of a block or a Kanban card, and of everything inside it. */
function resetProgress(item) {
  return {
    ...item,
    ...(item.checked && { checked: false }),
    ...(item.dueDate && { dueDate: null }),
    ...(item.cards && { cards: item.cards.map(resetProgress) }),
    ...(item.children && { children: item.children.map(resetProgress) }),
  };
}

/** Returns the content with which a duplicate of `session` starts. */
export async function copyPlanContent(executor, session) {
  const { fontLook, blocks } = await readPlan(executor, session);
  return { fontLook, blocks: blocks.map(resetProgress) };
}

/** The plan's title follows the session's name until someone edits it. */
export async function renamePlan(executor, { session, title, savedAt }) {
  const plan = await readPlan(executor, session);
  if (plan.title === session.name) {
    await savePage(executor, {
      userId: session.ownerId,
      pageId: plan.id,
      content: { title, blocks: plan.blocks },
      baseVersion: plan.version,
      savedAt,
    });
  }
}
