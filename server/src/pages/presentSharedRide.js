import { getRideStatus } from '../domain/rideStatus.js';
import { translateText } from '../i18n/translate.js';
import { createFormatters } from '../i18n/createFormatters.js';

const CHIP_ICON_NAMES = {
  no_drop: 'shield-check',
  beginners: 'sprout',
  women: 'venus',
  weekly: 'repeat',
};
const STOP_ICON_NAMES = { regroup: 'users', food: 'coffee', sight: 'camera' };
const NOTICE_ICON_NAMES = { cancelled: 'calendar-x', finished: 'flag' };

function listChips({ tags, isWeekly }, t) {
  return (isWeekly ? [...tags, 'weekly'] : tags).map(name => ({
    iconName: CHIP_ICON_NAMES[name],
    label: t(`chips.${name}`),
    className: tags.includes(name) ? 'accent' : '',
  }));
}

function getAvailability(ride, now) {
  const status = getRideStatus(ride, now);
  if (status === 'cancelled' || now < ride.startAt) {
    return status;
  }
  return status === 'done' || ride.timeline.latestFinishAt <= now ? 'finished' : 'started';
}

function listFigures(ride, { t, units, formatDistance, formatSpeed, formatElevation }) {
  const paceBand = new Set([ride.paceMinKmh, ride.paceMaxKmh].map(formatSpeed));
  const valuesByQuantity = {
    distance: formatDistance(ride.distanceKm),
    speed: [...paceBand].join('–'),
    elevation: ride.elevationGainM === null ? null : formatElevation(ride.elevationGainM),
  };
  return Object.entries(valuesByQuantity)
    .filter(([, value]) => value !== null)
    .map(([quantity, value]) => {
      const unit = units[quantity].symbol;
      return { value, unit, label: t(`figures.${quantity}`, { unit }) };
    });
}

/** A dropped pin's English label is "Near Zushi", which takes no further preposition. */
function formatLocation(label, t) {
  const [, nearbyName] = label.match(/^Near (.+)/) ?? [];
  return nearbyName ? t('timeline.near', { name: nearbyName }) : t('timeline.at', { name: label });
}

function listTimelineEntries({ timeline, ...ride }, { t, units, formatTime, formatDistance }) {
  const meeting = {
    iconName: 'map-pin',
    time: formatTime(timeline.meetAt),
    title: t('timeline.meet', { location: formatLocation(ride.meetLabel, t) }),
    detail: t('timeline.rollOut', { time: formatTime(ride.startAt) }),
  };
  const stops = timeline.stops.map(stop => ({
    iconName: STOP_ICON_NAMES[stop.kind],
    time: formatTime(stop.arrivalAt),
    title: stop.name,
    detail: t('timeline.stop', {
      distance: `${formatDistance(stop.distanceKm)} ${units.distance.symbol}`,
      minutes: stop.durationMinutes,
    }),
  }));
  const [earliest, latest] = [timeline.earliestFinishAt, timeline.latestFinishAt].map(formatTime);
  const finish = {
    iconName: 'flag',
    time: formatTime(timeline.finishAt),
    title: t(timeline.finishLabel ? 'timeline.finish' : 'timeline.back', {
      location: formatLocation(timeline.finishLabel ?? ride.meetLabel, t),
    }),
    detail: earliest === latest ? '' : t('timeline.range', { earliest, latest }),
  };
  return [meeting, ...stops, finish];
}

/** All the text of a ride's public page. It names no rider but the organiser. */
export function presentSharedRide(ride, { language, now }) {
  const t = (key, values) => translateText(language, `pages.ride.${key}`, values);
  const formatters = createFormatters({
    language,
    timeZone: ride.timeZone,
    unitSystem: ride.organiserUnits,
  });
  const availability = getAvailability(ride, now);
  const notice = NOTICE_ICON_NAMES[availability] && {
    iconName: NOTICE_ICON_NAMES[availability],
    title: t(`notices.${availability}.title`),
    message: t(`notices.${availability}.message`),
  };
  const date = formatters.formatDate(ride.startAt);
  const figures = listFigures(ride, { t, ...formatters });
  const summaryFacts = [
    `${date} ${formatters.formatTime(ride.startAt)}`,
    ride.meetLabel,
    ...figures.map(({ value, unit }) => `${value} ${unit}`),
  ];

  return {
    title: ride.title,
    summary: notice?.title ?? summaryFacts.join(' · '),
    notice,
    facts: [
      date,
      t('ledBy', { name: ride.organiserName }),
      t(`availability.${availability}`, { count: ride.capacity - ride.joinedCount }),
    ],
    figures,
    hasOsmData: ride.route.hasOsmData,
    chips: listChips(ride, t),
    timelineEntries: listTimelineEntries(ride, { t, ...formatters }),
    description: ride.description,
    bringItems: ride.bring.map(item => t(`bring.items.${item}`)),
  };
}
