import { buildRideUrl } from '../../domain/links.js';
import { CONFIGURABLE_CATEGORIES } from '../../domain/notificationKinds.js';
import { translateText } from '../../i18n/translate.js';
import { findNotification } from '../../repositories/notificationRepository.js';
import { findProfile } from '../../repositories/profileRepository.js';
import { presentNotification } from './presentNotification.js';
import { sendQueuedMail } from './sendQueuedMail.js';

const RIDE_SUBJECT_TYPES = ['ride', 'chat'];

function buildMail(row, { language, publicUrl }) {
  const { title, body } = presentNotification(row, language);
  const paragraphs = [title, body];
  if (RIDE_SUBJECT_TYPES.includes(row.subjectType)) {
    const url = buildRideUrl(publicUrl, row.subjectId);
    paragraphs.push(translateText(language, 'mail.rideLink', { url }));
  }
  if (CONFIGURABLE_CATEGORIES.includes(row.category)) {
    paragraphs.push(translateText(language, 'mail.settingsHint'));
  }
  return { subject: title, text: paragraphs.join('\n\n') };
}

/** Mails nothing when the notification is deleted or hidden, or the rider has no address. */
export async function mailNotification({ configuration, database, mailer, payload }) {
  const row = await findNotification(database, payload.notificationId);
  const recipient = row && (await findProfile(database, row.userId));
  if (!recipient?.email) {
    return;
  }

  const mail = buildMail(row, { language: recipient.language, publicUrl: configuration.publicUrl });
  await sendQueuedMail(mailer, { to: recipient.email, ...mail });
}
