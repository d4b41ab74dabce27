import sql from 'sql-template-tag';
import supertest from 'supertest';

/** Returns request methods for the web pages, signed in by cookie when `user` is given. */
export function createWebVisitor(server, user) {
  const headers = user ? { Cookie: `roomtone_token=${user.token}` } : {};
  return {
    get: (path) => supertest(server.url).get(path).set(headers),
    postForm: (path, fields) =>
      supertest(server.url).post(path).set(headers).type('form').send(fields),
  };
}

/** Makes `user` someone who has never signed in to the app. */
export function markAsWebOnly(server, user) {
  return server.context.database.execute(sql`
    UPDATE users SET has_completed_profile = false WHERE id = ${user.id}
  `);
}
