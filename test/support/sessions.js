// Arranges sessions and due cards for the users of serverApi.js.
import { createPage } from './pages';

export async function findTemplateId(user) {
  const { items } = await user.get('/session-templates');
  return items.find((template) => template.name === 'Lead vocals').id;
}

/** Returns the session with its `path`, which is both its API path and its deep link. */
export async function createSession(owner, fields) {
  const templateId = await findTemplateId(owner);
  const session = await owner.post('/sessions', { templateId, name: 'Vocals', ...fields });
  return { ...session, path: `/sessions/${session.id}` };
}

/** Creates a page with one Kanban card, "Send stems", and returns the card's deep link. */
export async function createKanbanCard(owner, fields) {
  const cards = [{ id: 'k1', column: 'c1', title: 'Send stems', ...fields }];
  const pageId = await createPage(owner, {
    title: 'Release plan',
    blocks: [{ id: 'b1', type: 'kanban', columns: [{ id: 'c1', title: 'Doing' }], cards }],
  });
  return `/pages/${pageId}?cardId=k1`;
}
