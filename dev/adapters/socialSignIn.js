// Only the verifier of the server's dev entry point accepts these tokens.
const CREDENTIALS = {
  apple: { idToken: 'preview-apple', nonce: 'preview-nonce', authorizationCode: 'preview-code' },
  google: { idToken: 'preview-google' },
};

export const socialSignIn = {
  providers: Object.keys(CREDENTIALS),
  signIn: async provider => ({ provider, ...CREDENTIALS[provider] }),
};
