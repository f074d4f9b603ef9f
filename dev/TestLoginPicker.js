import axios from 'axios';
import { useEffect, useState } from 'react';

const RETRY_DELAY_MS = 2000;

/** Retries until the API answers, because its first start seeds the demo data. */
async function fetchTestLogins(apiUrl) {
  try {
    const response = await axios.get(`${apiUrl}/dev/test-logins`);
    return response.data.items;
  } catch {
    await new Promise(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    return fetchTestLogins(apiUrl);
  }
}

export function TestLoginPicker({ platformAdapters: { configuration, secureStorage } }) {
  const { apiUrl } = configuration;
  const [testLogins, setTestLogins] = useState(null);

  useEffect(() => {
    fetchTestLogins(apiUrl).then(setTestLogins);
  }, [apiUrl]);

  /** Restarts the preview as a new installation that holds only this rider's token. */
  async function signIn(credentials) {
    const response = await axios.post(`${apiUrl}/v1/auth/sessions`, credentials);
    localStorage.clear();
    await secureStorage.setToken(response.data.token);
    location.reload();
  }

  return (
    <section className="test-logins">
      <h2>Sign in as a demo rider</h2>
      {!testLogins && <p>Waiting for the API at {apiUrl}…</p>}
      {testLogins?.map(({ key, displayName, description, credentials }) => (
        <button key={key} onClick={() => signIn(credentials)}>
          <strong>{displayName}</strong>
          {description}
        </button>
      ))}
    </section>
  );
}
