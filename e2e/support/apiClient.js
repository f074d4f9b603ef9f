import { randomUUID } from 'node:crypto';

/** Each method resolves to the response body, and rejects unless the status is 2xx. */
export function createApiClient(apiUrl, token) {
  async function sendRequest(method, path, body) {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  }

  return {
    get: (path, query) =>
      sendRequest('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: path => sendRequest('DELETE', path),
  };
}

/** Signs in as the demo rider `loginKey`, or as a new account for any other key. */
export function signInRider(apiUrl, loginKey, profileChanges) {
  return signInWithCredentials(apiUrl, { provider: 'google', idToken: loginKey }, profileChanges);
}

export async function signInWithCredentials(apiUrl, credentials, profileChanges) {
  const session = await createApiClient(apiUrl).post('/v1/auth/sessions', credentials);
  const client = createApiClient(apiUrl, session.token);
  const profile = profileChanges ? await client.patch('/v1/me', profileChanges) : session.profile;
  return { ...client, id: profile.id, profile, token: session.token };
}
