import { randomInt } from 'node:crypto';
import { translateText } from '../../i18n/translate.js';
import { upsertProfile } from '../../repositories/profileRepository.js';

export function createNeutralName(language) {
  return translateText(language, 'defaultDisplayName', { number: randomInt(1000, 10000) });
}

/** A new profile has a neutral name, since one made from the email would publish the address. */
export function createProfileIfMissing(
  database,
  { authSubject, email, locale = {}, language, now },
) {
  const { countryCode = 'JP', units = 'metric', timeZone = 'Asia/Tokyo' } = locale;
  return upsertProfile(database, {
    authSubject,
    email,
    displayName: createNeutralName(language),
    countryCode,
    units,
    language,
    timeZone,
    createdAt: now,
  });
}
