import { expect, test } from 'vitest';
import { createEmailAddress, readLatestCode } from '../support/emailCodes.js';
import { createSale } from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';
import { createWebVisitor } from '../support/webVisitors.js';

const server = setUpTestServer();

async function signInOnWeb({ email, next }) {
  const visitor = createWebVisitor(server);
  await visitor.postForm('/web/sign-in', { email, next }).expect(200);
  return visitor.postForm('/web/sign-in/code', {
    email,
    next,
    code: readLatestCode(server, email),
  });
}

test('returns to the requested page after signing in', async () => {
  const { email } = await server.createUser();

  const response = await signInOnWeb({ email, next: '/@ada' });

  expect(response.headers.location).toBe('/@ada');
});

test('does not redirect to another site', async () => {
  const { email } = await server.createUser();

  const response = await signInOnWeb({ email, next: '//other.example' });

  expect(response.headers.location).toBe('/');
});

test('asks a new visitor for a name', async () => {
  const response = await signInOnWeb({ email: createEmailAddress(), next: '/@ada' });

  expect(response.headers.location).toBe('/web/sign-in/name?next=%2F%40ada');
});

test('refuses a form posted from another site', async () => {
  const response = await createWebVisitor(server)
    .postForm('/web/sign-in', { email: createEmailAddress() })
    .set('Sec-Fetch-Site', 'cross-site');

  expect(response.status).toBe(403);
});

test('shows a mistyped address again as text', async () => {
  const response = await createWebVisitor(server).postForm('/web/sign-in', { email: '"><b>' });

  expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;"');
});

test("offers another sign-in on the page of someone else's purchase", async () => {
  const { product } = await createSale(server);
  const visitor = createWebVisitor(server, await server.createUser());

  const response = await visitor.get(`/web/library/${product.id}`).expect(403);

  expect(response.text).toContain(`href="/web/sign-in?next=%2Fweb%2Flibrary%2F${product.id}"`);
});
