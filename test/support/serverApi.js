// Arranges and inspects data on the server that the Jest and Playwright runs start.

/** Returns methods such as `post(path, body)` that resolve to the response body or throw. */
export function createRequestMethods(token) {
  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
    const response = await fetch(`${process.env.TEST_API_URL}${path}`, {
      method: method.toUpperCase(),
      headers: {
        // A cold Jest transform can block for longer than the server keeps a connection open.
        Connection: 'close',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw Object.assign(new Error(`${method} ${path} answered ${text}`), {
        status: response.status,
      });
    }
    return response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : text;
  }

  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((method) => [
      method,
      (path, body) => sendRequest(method, path, body),
    ])
  );
}

export const anonymous = createRequestMethods();

/** Signs in to a new account, or to the one with `fields.email`, and adds its request methods. */
export async function createUser(fields = {}) {
  const { token, user } = await anonymous.post('/dev/sign-in', fields);
  const credentials = { token, userId: user.id, hasCompletedProfile: true };
  return { ...user, token, credentials, ...createRequestMethods(token) };
}

export function createEmailAddress() {
  return `${crypto.randomUUID()}@example.com`;
}

export async function readLatestCode(email) {
  const { items } = await anonymous.get(`/dev/mail?to=${encodeURIComponent(email)}`);
  return items.map((mail) => mail.subject.match(/^\d{6}/)?.[0]).find(Boolean);
}
