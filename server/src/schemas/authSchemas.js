import { z } from 'zod';
import { deviceLocaleSchema, profileSchema } from './profileSchemas.js';

// NFKC turns the full-width letters and digits of a Japanese keyboard into ASCII.
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .regex(z.regexes.html5Email, 'Must be an email address')
  // A mail server could decode an RFC 2047 encoded word into another address.
  .refine(email => !email.includes('=?'), 'Must not contain =?');

export const codeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(text => text.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'Must be 6 digits');

const idTokenSchema = z.string().min(1).max(8192);
const locale = deviceLocaleSchema.optional().describe('Sets the defaults of a new profile');

export const emailCodeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'EmailCodeRequest' });

export const credentialsSchema = z
  .discriminatedUnion('provider', [
    z.object({ provider: z.literal('email'), email: emailSchema, code: codeSchema, locale }),
    z.object({ provider: z.literal('google'), idToken: idTokenSchema, locale }),
    z.object({
      provider: z.literal('apple'),
      idToken: idTokenSchema,
      nonce: z
        .string()
        .min(1)
        .max(256)
        .optional()
        .describe('Required when idToken holds its SHA-256'),
      authorizationCode: z.string().max(1024).nullish().describe('Lets deletion revoke the grant'),
      locale,
    }),
  ])
  .meta({ id: 'Credentials' });

export const sessionSchema = z
  .object({ token: z.string(), profile: profileSchema })
  .meta({ id: 'Session' });
