import { z } from 'zod';
import { HttpError } from '../HttpError.js';
import { translateText } from '../i18n/translate.js';
import { applyErrorStatus } from '../middleware/handleError.js';
import { codeSchema, emailSchema } from '../schemas/authSchemas.js';
import { parseInput } from '../schemas/parseInput.js';
import { deleteAccountsOfAddress } from '../services/account/deleteAccountsOfAddress.js';
import { sendEmailCode } from '../services/auth/emailCodes.js';
import { definePage } from './definePage.js';
import { getPageLanguage, sendPage } from './sendPage.js';

const FORM_RATE_LIMIT = { name: 'deletionForm', maxCount: 60, windowS: 60 * 60 };

const formSchema = z.object({ email: z.string(), code: codeSchema.catch('') });

function parseEmail(text) {
  const { success, data: email } = emailSchema.safeParse(text);
  if (!success) {
    throw new HttpError(422, 'INVALID_EMAIL');
  }
  return email;
}

/** When `submit` fails, the form in `templateName` is shown again with the error. */
function defineFormAction({ path, templateName, submit }) {
  return definePage({
    method: 'post',
    path,
    rateLimit: FORM_RATE_LIMIT,
    async handle({ request, ...context }) {
      const { email, code } = parseInput(formSchema, request.body);
      const language = getPageLanguage(request);
      try {
        await submit(context, { email: parseEmail(email), code, language });
      } catch (error) {
        const failure = applyErrorStatus(context.response, error);
        const errorMessage = translateText(language, `errors.${failure.code}`, failure.values);
        sendPage(context.response, templateName, { email, errorMessage });
      }
    },
  });
}

export const accountDeletionPages = [
  definePage({
    path: '/delete-account{/confirmation}',
    handle: ({ response }) => sendPage(response, 'deletionRequest'),
  }),
  defineFormAction({
    path: '/delete-account',
    templateName: 'deletionRequest',
    async submit({ response, now, ...dependencies }, { email, language }) {
      await sendEmailCode(dependencies, { email, purpose: 'deletion', language, now });
      sendPage(response, 'deletionConfirmation', { email });
    },
  }),
  defineFormAction({
    path: '/delete-account/confirmation',
    templateName: 'deletionConfirmation',
    async submit({ response, database, now }, { email, code }) {
      const hadAccount = await deleteAccountsOfAddress(database, { email, code, now });
      const textKey = hadAccount ? 'pages.deletion.done' : 'pages.deletion.noAccount';
      sendPage(response, 'message', { textKey, textValues: { email }, iconName: 'user-x' });
    },
  }),
];
