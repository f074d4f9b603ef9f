/** The demo riders that the preview offers. Each signs in with its key as a Google ID token. */
export const TEST_LOGINS = [
  { key: 'regular', description: 'Rides every week around Tokyo' },
  { key: 'returning', description: 'Back from a five-month break' },
  { key: 'new', description: 'Has no activities yet' },
  { key: 'us', description: 'In California, in miles' },
  { key: 'curator', description: 'Can open Admin, and rides soon' },
];

export function getTestLoginEmail(key) {
  return `${key}@ashinami.example`;
}

/** Accepts any ID token, and takes its text as the subject. */
export const testLoginVerifier = {
  verifyIdToken: async ({ idToken }) => ({ subject: idToken, email: getTestLoginEmail(idToken) }),
};
