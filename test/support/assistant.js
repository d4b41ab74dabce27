import { createPage, createTextBlocks } from './pages';
import { anonymous, createUser } from './serverApi';

/** Returns a new user with the project "Harbour EP", which holds the page "Ferry". */
export async function createProjectOwner() {
  const user = await createUser();
  const blocks = createTextBlocks({ a: 'A very slow crossing', b: 'The café is just closing' });
  const pageId = await createPage(user, { blocks });
  const project = await user.post('/projects', { name: 'Harbour EP', pageIds: [pageId] });
  return { user, pageId, project, projectPath: `/projects/${project.id}` };
}

export function setCreditCount(user, aiCredits) {
  return anonymous.put(`/dev/users/${user.id}/credits`, { aiCredits });
}

/** Returns the body of a server-sent event response with one event for each entry. */
export function formatEvents(dataByName) {
  return Object.entries(dataByName)
    .map(([name, data]) => `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`)
    .join('');
}
