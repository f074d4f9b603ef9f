import { getRideEndAt } from './rideStatus.js';
import { MS_PER_DAY } from './units.js';

const OPEN_AFTER_END_MS = 7 * MS_PER_DAY;

/** In Unicode code points, after trimming. */
export const MAX_MESSAGE_LENGTH = 1000;
export const READ_ONLY_CODES = ['CHAT_CANCELLED', 'CHAT_EXPIRED'];

/** Returns one of READ_ONLY_CODES, or null while the ride's chat accepts messages. */
export function getReadOnlyCode(ride, now) {
  if (ride.cancelledAt) {
    return 'CHAT_CANCELLED';
  }
  return now - getRideEndAt(ride) >= OPEN_AFTER_END_MS ? 'CHAT_EXPIRED' : null;
}
