import moment from 'moment-timezone';
import { getRideDayStartAt } from '../../src/domain/rideDay.js';
import { sendMessage } from '../../src/services/chat/sendMessage.js';
import { postAnnouncement } from '../../src/services/rides/announcements.js';
import { editRide } from '../../src/services/rides/editRide.js';
import { confirmWeather } from '../../src/services/rides/weatherCalls.js';
import { findDemoRide, repeatDemoRide } from './repeatDemoRide.js';

const TIME_ZONE = 'Asia/Tokyo';
// Each is due at 20:00 on the day before its ride.
const WEATHER_CALL_LEAD_MINUTES_BY_TITLE = { 'Miura coast loop': 690, 'Onekan before work': 600 };
const GROUP_KEYS = ['tokyo-7', 'tokyo-19', 'tokyo-5', 'tokyo-9', 'tokyo-24'];
const UNREAD_MESSAGES = ['Good news!', 'I have a spare pair of gloves.', '東口で待っています。'];

function getMorningStart(now, dayCount) {
  return moment.tz(now, TIME_ZONE).add(dayCount, 'days').startOf('day').add(7.5, 'hours');
}

/** A start that is at least an hour after `now`, and whose day has begun by `now`. */
function selectRideDayStart(now) {
  const startAt = getMorningStart(now, 1).toDate();
  if (getRideDayStartAt({ startAt, timeZone: TIME_ZONE }) <= now) {
    return startAt;
  }
  const laterToday = moment.tz(now, TIME_ZONE).add(2, 'hours').startOf('hour');
  return moment.max(getMorningStart(now, 0), laterToday).toDate();
}

/** The curator's Home leads with this ride. */
async function seedRideOfTheDay(transaction, { findRider, now }) {
  const getPastTime = minutes => moment(now).subtract(minutes, 'minutes').toDate();
  const organiser = findRider('tokyo-12');
  const group = GROUP_KEYS.map(findRider);
  const rideId = await repeatDemoRide(transaction, {
    ride: await findDemoRide(transaction, { title: 'Miura coast loop', now }),
    organiser,
    participants: [...group, findRider('curator')],
    title: 'Round Miura with the club',
    description: 'Steady on the coast, own pace on the two hills. We wait at the top.',
    startAt: selectRideDayStart(now),
    weatherCallLeadMinutes: 690,
  });

  const write = { rideId, userId: organiser.id, now: getPastTime(50) };
  await confirmWeather(transaction, write);
  await postAnnouncement(transaction, { ...write, text: 'We ride. The rain stays out at sea.' });
  for (const [index, text] of UNREAD_MESSAGES.entries()) {
    const sentAt = getPastTime(40 - 10 * index);
    await sendMessage(transaction, { rideId, senderId: group[index].id, text, now: sentAt });
  }
}

/** The curator's answer has been due for an hour. */
async function seedDueWeatherCall(transaction, { findRider, now }) {
  const start = getMorningStart(now, 2);
  const dueAt = moment.tz(now, TIME_ZONE).subtract(1, 'hour').startOf('hour');
  await repeatDemoRide(transaction, {
    ride: await findDemoRide(transaction, { title: 'Kamakura and Enoshima', now }),
    organiser: findRider('curator'),
    participants: GROUP_KEYS.slice(0, 3).map(findRider),
    title: 'Enoshima, weather permitting',
    startAt: start.toDate(),
    weatherCallLeadMinutes: start.diff(dueAt, 'minutes'),
  });
}

async function seedPendingWeatherCalls(transaction, { riders, now }) {
  for (const [title, leadMinutes] of Object.entries(WEATHER_CALL_LEAD_MINUTES_BY_TITLE)) {
    const ride = await findDemoRide(transaction, { title, now });
    const user = riders.find(rider => rider.id === ride.organiserId);
    const changes = { weatherCallLeadMinutes: leadMinutes };
    await editRide(transaction, { rideId: ride.id, user, changes, now });
  }
}

async function seedAnnouncement(transaction, now) {
  const ride = await findDemoRide(transaction, { title: 'Tama River to Hamura', now });
  await postAnnouncement(transaction, {
    rideId: ride.id,
    userId: ride.organiserId,
    text: 'Meet on the Tokyo side of the bridge. The steps on the other bank are closed.',
    now: moment(now).subtract(4, 'hours').toDate(),
  });
}

export async function seedRideDays(transaction, { riders, now }) {
  const findRider = key => riders.find(rider => rider.key === key);
  await seedAnnouncement(transaction, now);
  await seedPendingWeatherCalls(transaction, { riders, now });
  await seedDueWeatherCall(transaction, { findRider, now });
  await seedRideOfTheDay(transaction, { findRider, now });
}
