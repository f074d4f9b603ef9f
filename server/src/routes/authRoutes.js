import {
  credentialsSchema,
  emailCodeRequestSchema,
  sessionSchema,
} from '../schemas/authSchemas.js';
import { sendEmailCode } from '../services/auth/emailCodes.js';
import { revokeSession } from '../services/auth/sessions.js';
import { signIn } from '../services/auth/signIn.js';
import { defineOperation } from './defineOperation.js';

// Carrier NAT shares one IP address among many riders, so these limits are high. The limits on each
// email address prevent brute-forcing a code.
const EMAIL_CODE_IP_LIMIT = { name: 'emailCodeIp', maxCount: 300, windowS: 60 * 60 };
const SIGN_IN_IP_LIMIT = { name: 'signInIp', maxCount: 300, windowS: 60 };

export const authOperations = [
  defineOperation({
    operationId: 'createEmailCode',
    method: 'post',
    path: '/v1/auth/email-codes',
    tag: 'Auth',
    summary: 'Mail a sign-in code',
    access: 'public',
    rateLimit: EMAIL_CODE_IP_LIMIT,
    body: emailCodeRequestSchema,
    handle: ({ body, language, now, ...dependencies }) =>
      sendEmailCode(dependencies, { email: body.email, purpose: 'signIn', language, now }),
  }),
  defineOperation({
    operationId: 'createSession',
    method: 'post',
    path: '/v1/auth/sessions',
    tag: 'Auth',
    summary: 'Sign in, creating the profile the first time',
    access: 'public',
    rateLimit: SIGN_IN_IP_LIMIT,
    body: credentialsSchema,
    response: sessionSchema,
    status: 201,
    handle: ({ body, language, now, ...dependencies }) =>
      signIn(dependencies, { credentials: body, language, now }),
  }),
  defineOperation({
    operationId: 'deleteSession',
    method: 'delete',
    path: '/v1/auth/sessions/current',
    tag: 'Auth',
    summary: 'Sign out, revoking the token',
    handle: ({ transaction, sessionId }) => revokeSession(transaction, sessionId),
  }),
];
