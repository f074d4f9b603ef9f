import { encodeCursor } from '../../domain/page.js';
import { EXPORT_SECTIONS, listExportRows } from '../../repositories/accountExportRepository.js';
import { findFitnessProfile } from '../../repositories/fitnessProfileRepository.js';
import { findPhotoOfRider } from '../../repositories/photoRepository.js';
import { findPublishedTotals } from '../../repositories/organiserRepository.js';
import { getNotificationSettings } from '../notifications/notificationSettings.js';
import { presentPhoto } from '../profile/photos.js';
import { presentProfile } from '../profile/presentProfile.js';

const FILE_FIELDS = { fileName: 'ashinami-data.json', mimeType: 'application/json' };

/** The document's first properties, without the closing brace. */
async function formatDocumentStart(database, { user, now }) {
  const properties = {
    exportedAt: now,
    polylineFormat: 'Encoded Polyline Algorithm Format, 5 decimal places',
    profile: presentProfile(user),
    photo: presentPhoto(await findPhotoOfRider(database, user.id)),
    fitnessProfile: await findFitnessProfile(database, user.id),
    organiserTotals: await findPublishedTotals(database, { organiserId: user.id, now }),
    notificationSettings: await getNotificationSettings(database, user.id),
  };
  return JSON.stringify(properties).slice(0, -1);
}

/**
 * Resolves to one part of a JSON document; the parts' `content`, joined in order, is the document.
 * A part ends at the first full page, so memory and response time do not grow with the account.
 */
export async function exportAccountData(database, { user, cursor, now }) {
  let content = cursor ? '' : await formatDocumentStart(database, { user, now });

  for (const section of EXPORT_SECTIONS.slice(cursor?.sectionIndex)) {
    const sectionIndex = EXPORT_SECTIONS.indexOf(section);
    const after = sectionIndex === cursor?.sectionIndex ? cursor : null;
    const rows = await listExportRows(database, { section, userId: user.id, after });
    const lines = rows.map(row => `\n${JSON.stringify(row)}`);
    content += after ? ['', ...lines].join(',') : `,\n"${section.name}":[${lines.join(',')}`;

    if (rows.length === section.pageSize) {
      const { at, id } = rows.at(-1);
      return { ...FILE_FIELDS, content, nextCursor: encodeCursor({ sectionIndex, at, id }) };
    }
    content += ']';
  }
  return { ...FILE_FIELDS, content: `${content}}\n`, nextCursor: null };
}
