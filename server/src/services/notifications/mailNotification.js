import { translateText } from '../../i18n/translate.js';
import { findNotification } from '../../repositories/notificationRepository.js';
import { findProfile } from '../../repositories/profileRepository.js';
import { presentNotification } from './presentNotification.js';

/** Mails nothing when the notification has been deleted, or the rider has no address. */
export async function mailNotification({ database, mailer, payload }) {
  const row = await findNotification(database, payload.notificationId);
  const recipient = row && (await findProfile(database, row.userId));
  if (!recipient?.email) {
    return;
  }

  const { title, body } = presentNotification(row, recipient.language);
  // A curator's decision has no setting, and a suspended rider cannot open the app.
  const textKey = row.category === 'moderation' ? 'mail.decision' : 'mail.notification';
  const text = translateText(recipient.language, textKey, { title, body });
  await mailer.sendMail({ to: recipient.email, subject: title, text }).catch(error => {
    // The job's error is logged and stored, and an SMTP error's message may quote the recipient.
    throw new Error(`Mail failed with code ${error.code}, responseCode ${error.responseCode}`);
  });
}
