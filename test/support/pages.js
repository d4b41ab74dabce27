// Arranges and inspects pages on the server, for a user of serverApi.js.

/** Returns a text block for each entry of `{ id: text }`. */
export function createTextBlocks(textsById) {
  return Object.entries(textsById).map(([id, text]) => ({ id, type: 'text', text }));
}

export function savePage(user, pageId, fields) {
  const defaults = { title: 'Ferry', blocks: [], baseVersion: 0, mutationId: crypto.randomUUID() };
  return user.put(`/pages/${pageId}`, { ...defaults, ...fields });
}

/** Creates a page at version 1 and returns its id. */
export async function createPage(user, fields) {
  const pageId = crypto.randomUUID();
  await savePage(user, pageId, fields);
  return pageId;
}

export function sharePage(owner, pageId, { user, permission }) {
  const resource = { resourceType: 'page', resourceId: pageId };
  return owner.post('/shares', { ...resource, userId: user.id, permission });
}

export async function readBlocks(user, pageId) {
  return (await user.get(`/pages/${pageId}`)).blocks;
}

/** Returns everything in a device's key-value store as one text. */
export async function readStoredText({ services: { keyValueStore } }) {
  return (await keyValueStore.multiGet(await keyValueStore.getAllKeys())).join('\n');
}
