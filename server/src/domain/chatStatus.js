import { getRideEndAt } from './rideStatus.js';
import { MS_PER_DAY } from './units.js';

const OPEN_AFTER_END_MS = 7 * MS_PER_DAY;
// U+2800 is the blank braille pattern. The app's composer has the same expression.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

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

export function hasVisibleCharacter(text) {
  return VISIBLE_CHARACTER_PATTERN.test(text);
}
