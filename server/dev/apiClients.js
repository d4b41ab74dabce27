import supertest from 'supertest';
import { signInWithoutCode } from './accounts.js';

/** Returns supertest methods, such as `post(path, body)`, that send `token` when there is one. */
export function createApiClient(serverUrl, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((method) => [
      method,
      (path, body) => supertest(serverUrl)[method](path).set(headers).send(body),
    ])
  );
}

/** Returns an account's fields together with its `token` and request methods. */
export async function createUserClient({ context, url }, fields) {
  const { token, user } = await signInWithoutCode(context, fields);
  return { ...user, token, ...createApiClient(url, token) };
}
