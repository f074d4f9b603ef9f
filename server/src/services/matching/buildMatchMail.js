import { buildRideUrl, buildUnsubscribeUrl } from '../../domain/links.js';
import { createFormatters } from '../../i18n/createFormatters.js';
import { translateText } from '../../i18n/translate.js';

function formatRide(ride, { recipient: { language, units }, publicUrl }) {
  const formatters = createFormatters({ language, timeZone: ride.timeZone, unitSystem: units });
  return translateText(language, 'matchMail.ride', {
    title: ride.title,
    date: formatters.formatDate(ride.startAt),
    time: formatters.formatTime(ride.startAt),
    meetLabel: ride.meetLabel,
    distance: formatters.formatDistance(ride.distanceKm),
    distanceUnit: formatters.units.distance.symbol,
    minSpeed: formatters.formatSpeed(ride.paceMinKmh),
    maxSpeed: formatters.formatSpeed(ride.paceMaxKmh),
    speedUnit: formatters.units.speed.symbol,
    url: buildRideUrl(publicUrl, ride.id),
  });
}

export function buildMatchMail({ recipient, rides, unsubscribeToken, publicUrl }) {
  const { language } = recipient;
  const unsubscribeUrl = buildUnsubscribeUrl(publicUrl, { token: unsubscribeToken, language });
  const count = rides.length;
  const paragraphs = [
    translateText(language, 'matchMail.introduction', { count }),
    ...rides.map(ride => formatRide(ride, { recipient, publicUrl })),
    translateText(language, 'matchMail.footer', { url: unsubscribeUrl }),
  ];
  return {
    to: recipient.email,
    subject: translateText(language, 'matchMail.subject', { count }),
    text: paragraphs.join('\n\n'),
    // RFC 8058: a mail client unsubscribes with one POST to this address.
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
