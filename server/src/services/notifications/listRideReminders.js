import moment from 'moment-timezone';
import { translateText } from '../../i18n/translate.js';
import { listRidesToRemind } from '../../repositories/rideReminderRepository.js';

// A ride has two reminders, and Notifee schedules at most 50 on Android.
const MAX_RIDE_COUNT = 20;
const PREVIOUS_EVENING_HOUR = 20;

function buildReminders(ride, language) {
  const start = moment.tz(ride.startAt, ride.timeZone);
  const values = { time: start.format('H:mm'), meetLabel: ride.meetLabel };
  const fireTimes = {
    previousEvening: start.clone().subtract(1, 'day').hour(PREVIOUS_EVENING_HOUR).startOf('hour'),
    hourBefore: start.clone().subtract(1, 'hour'),
  };
  return Object.entries(fireTimes).map(([name, fireTime]) => ({
    id: `${ride.id}:${name}`,
    rideId: ride.id,
    title: ride.title,
    body: translateText(language, `reminders.${name}`, values),
    fireAt: fireTime.toDate(),
  }));
}

export async function listRideReminders(database, { userId, language, now }) {
  const rides = await listRidesToRemind(database, { userId, now, rowCount: MAX_RIDE_COUNT });
  const reminders = rides.flatMap(ride => buildReminders(ride, language));
  return { items: reminders.filter(reminder => reminder.fireAt > now), nextCursor: null };
}
