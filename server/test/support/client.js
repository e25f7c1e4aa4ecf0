// Speaks the API as a device does.
import { randomUUID } from 'node:crypto';

export const FAR_FUTURE = Date.parse('2100-01-01');

export const newEmail = () => `${randomUUID()}@example.com`;

export async function call(backend, method, path, { body, token } = {}) {
  const response = await backend.fetch(path, {
    method,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: text && JSON.parse(text) };
}

export async function signIn(backend, email = newEmail(), proExpiresAt = FAR_FUTURE) {
  await call(backend, 'POST', '/auth/code', { body: { email } });
  const code = await backend.codeFor(email);
  const { body: session } = await call(backend, 'POST', '/auth/session', { body: { email, code } });
  const device = {
    email,
    backend,
    ...session,
    send: (method, path, body) => call(device.backend, method, path, { body, token: session.token }),
    push: (changes) => device.send('POST', '/sync/push', { generation: session.generation, ...changes }),
    /** The next page, from where the last one ended. */
    async pull() {
      const { body } = await device.send('GET', `/sync/pull${device.since ? `?since=${device.since}` : ''}`);
      device.since = body.since;
      return body;
    },
  };
  await device.send('PUT', '/sync/plan', { proExpiresAt });
  return device;
}

export const newList = (changes) => ({
  id: randomUUID(),
  name: 'Unit one',
  source: 'text',
  createdAt: 1,
  updatedAt: 1,
  ...changes,
});
