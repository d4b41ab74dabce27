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
