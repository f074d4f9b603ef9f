import { mapValues, memoize } from 'es-toolkit';
import { LOCALES, translateText } from '../../i18n/translate.js';
import { presentDisplayName } from '../publicProfile.js';

const getRideTimeFormat = memoize(
  ({ language, timeZone }) =>
    new Intl.DateTimeFormat(LOCALES[language], {
      weekday: 'short',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
      timeZone,
    }),
  { getCacheKey: ({ language, timeZone }) => `${language} ${timeZone}` },
);

/** An array under `name` holds keys of `notifications.<kind>.<name>`, and becomes "a, b and c". */
function translateStoredValues({ kind, textValues }, language) {
  return mapValues(textValues, (value, name) => {
    if (!Array.isArray(value)) {
      return value;
    }
    const terms = value.map(key => translateText(language, `notifications.${kind}.${name}.${key}`));
    return new Intl.ListFormat(LOCALES[language]).format(terms);
  });
}

/** A start that is stored with the notification replaces the ride's current one. */
function formatRideTime(row, language) {
  const { rideStartAt, rideTimeZone: timeZone } = { ...row, ...row.textValues };
  return rideStartAt && getRideTimeFormat({ language, timeZone }).format(new Date(rideStartAt));
}

/** The suffix of a text's variant. A text without that variant has its default form. */
function selectTextContext({ subjectType, actorId }, rideTime) {
  if (subjectType === 'battle' && !actorId) {
    return 'unnamed';
  }
  return rideTime ? undefined : 'undated';
}

function buildTextValues(row, language) {
  const rideTime = formatRideTime(row, language);
  return {
    ...translateStoredValues(row, language),
    actorName: presentDisplayName(row.actorName, language),
    rideTitle: row.rideTitle ?? translateText(language, 'notifications.hiddenRide'),
    rideTime,
    context: selectTextContext(row, rideTime),
    messageText: row.messageText ?? translateText(language, 'notifications.removedMessage'),
  };
}

export function presentNotification(row, language) {
  const values = buildTextValues(row, language);
  return {
    id: row.id,
    kind: row.kind,
    category: row.category,
    subjectType: row.subjectType,
    subjectId: row.subjectId,
    actor: row.actorId && { id: row.actorId, displayName: row.actorName },
    title: translateText(language, `notifications.${row.kind}.title`, values),
    body: translateText(language, `notifications.${row.kind}.body`, values),
    createdAt: row.createdAt,
    readAt: row.readAt,
  };
}
