import sql from 'sql-template-tag';

export async function createShareableResource(server, owner) {
  const { id } = await server.context.database.queryRow(sql`
    INSERT INTO folders (owner_id, name) VALUES (${owner.id}, 'Demos') RETURNING id
  `);
  return { resourceType: 'folder', resourceId: id };
}

/** Shares a resource with a new user, and returns that user with the `share`. */
export async function createRecipient(server, owner, { resourceType, resourceId, permission }) {
  const recipient = await server.createUser();
  const { body: share } = await owner
    .post('/shares', { resourceType, resourceId, userId: recipient.id, permission })
    .expect(201);
  return { ...recipient, share };
}
