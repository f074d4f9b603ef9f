import { createRide } from '../factories/rides.js';
import { setTime } from '../support/clock.js';
import { runDueJobs } from '../support/testServer.js';

/** By default it starts on Saturday 16 January 2027, at 07:00 in Tokyo. */
export function createWeeklyRide(options) {
  return createRide({ isWeekly: true, ...options });
}

export async function listUpcomingRides(organiser) {
  const { items } = (await organiser.get('/v1/me/rides', { section: 'upcoming' })).body;
  return items.filter(ride => new Date(ride.startAt) > new Date());
}

/** Runs the jobs at `instant`. Resolves to the organiser's next ride, as `createRide` does, or null. */
export async function advanceToNextRide({ organiser, startAt }, instant = startAt) {
  setTime(instant);
  await runDueJobs();
  const [ride] = await listUpcomingRides(organiser);
  return ride ? { ...(await organiser.get(`/v1/rides/${ride.id}`)).body, organiser } : null;
}

export function convertFromTokyoTime(localTime) {
  return new Date(`${localTime}+09:00`).toISOString();
}
