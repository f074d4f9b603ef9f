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
  await mailer.sendMail({
    to: recipient.email,
    subject: title,
    text: translateText(recipient.language, 'mail.notification', { title, body }),
  });
}
