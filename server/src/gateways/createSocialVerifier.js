import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { hashText } from '../domain/hashText.js';
import { HttpError } from '../HttpError.js';

const KEY_SET_URLS = {
  apple: 'https://appleid.apple.com/auth/keys',
  google: 'https://www.googleapis.com/oauth2/v3/certs',
};

const ISSUERS = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSInvalid.code,
  errors.JWKSTimeout.code,
];

function convertVerificationError(error) {
  const isTokenAtFault =
    error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code);
  return isTokenAtFault
    ? new HttpError(401, 'INVALID_ID_TOKEN')
    : new HttpError(503, 'PROVIDER_UNAVAILABLE');
}

function readVerifiedEmail(claims) {
  // Apple sends email_verified as either a boolean or a string.
  const isVerified = String(claims.email_verified) === 'true';
  return isVerified && claims.email ? claims.email.toLowerCase() : null;
}

export function createSocialVerifier({
  appleClientIds,
  googleClientIds,
  keySetUrls = KEY_SET_URLS,
}) {
  const audiences = { apple: appleClientIds, google: googleClientIds };
  const keySets = {
    apple: createRemoteJWKSet(new URL(keySetUrls.apple)),
    google: createRemoteJWKSet(new URL(keySetUrls.google)),
  };

  /** Resolves to `{subject, email, clientId}`. `email` is null unless the provider has verified it. */
  async function verifyIdToken({ provider, idToken, nonce }) {
    if (audiences[provider].length === 0) {
      throw new HttpError(422, 'PROVIDER_UNAVAILABLE');
    }
    const { payload: claims } = await jwtVerify(idToken, keySets[provider], {
      algorithms: ['RS256'],
      issuer: ISSUERS[provider],
      audience: audiences[provider],
      requiredClaims: ['sub', 'exp'],
    }).catch(error => {
      throw convertVerificationError(error);
    });
    const expectedNonceClaim = nonce && hashText(nonce).toString('hex');
    if (provider === 'apple' && claims.nonce !== expectedNonceClaim) {
      throw new HttpError(401, 'INVALID_ID_TOKEN');
    }
    return { subject: claims.sub, email: readVerifiedEmail(claims), clientId: claims.aud };
  }

  return { verifyIdToken };
}
