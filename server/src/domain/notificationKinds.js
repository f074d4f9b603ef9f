import assert from 'node:assert';

/** Maps each category to the tab whose badge counts it. */
export const TAB_BY_CATEGORY = {
  rideInvitations: 'home',
  rideUpdates: 'home',
  rideParticipants: 'home',
  chat: 'home',
  rideMatches: 'home',
  seatAlerts: 'home',
  challenges: 'compete',
  battles: 'compete',
  friends: 'you',
  moderation: 'you',
};

export const NOTIFICATION_CATEGORIES = Object.keys(TAB_BY_CATEGORY);

/** A curator's decision, and an alert that the rider requested, have no switch. */
const MANDATORY_CATEGORIES = ['moderation', 'seatAlerts'];

/** The app schedules `rideReminders` on the phone. */
export const CONFIGURABLE_CATEGORIES = [
  ...NOTIFICATION_CATEGORIES.filter(category => !MANDATORY_CATEGORIES.includes(category)),
  'rideReminders',
];

/** These are delivered across a block, without their actor, because an active battle continues. */
export const BLOCK_EXEMPT_KINDS = ['battle_ending', 'battle_won', 'battle_lost', 'battle_tied'];

/** What `subjectId` identifies. The id of a `chat` is its ride's. */
export const SUBJECT_TYPES = ['ride', 'chat', 'friendship', 'rider', 'challenge', 'battle'];

/**
 * Declares a kind of notification. Its text is under `notifications.<name>` in the locale files.
 *
 * @param {object} kind
 * @param {string} kind.name
 * @param {string} kind.category One of NOTIFICATION_CATEGORIES.
 * @param {string} kind.subjectType One of SUBJECT_TYPES.
 * @param {boolean} [kind.isMailed]
 * @param {boolean} [kind.isCollapsible] Replaces the rider's previous one about the same subject.
 */
export function defineNotificationKind(kind) {
  assert(NOTIFICATION_CATEGORIES.includes(kind.category), `Unknown category ${kind.category}`);
  assert(SUBJECT_TYPES.includes(kind.subjectType), `Unknown subjectType ${kind.subjectType}`);
  return { isMailed: false, isCollapsible: false, ...kind };
}
