import { OPERATIONS } from './generated/operations';

export const ALL_TAGS = [...new Set(Object.values(OPERATIONS).map(operation => operation.tag))];

/** A write invalidates its own OpenAPI tag, and the tags listed for it here. */
const DEPENDENT_TAGS = {
  // The server renders names and messages under almost every tag in the profile's language.
  Profile: ALL_TAGS,
  Activities: [
    'Battles',
    'Challenges',
    'CuratedRoutes',
    'Fitness',
    'Notifications',
    'Points',
    'Profile',
    'Riders',
    'Rides',
    'Routes',
  ],
  CuratedRoutes: ['Challenges', 'Routes'],
  // A drawn route becomes a saved route once a ride uses it.
  Rides: ['Chat', 'Notifications', 'Riders', 'Routes'],
  Friends: ['Battles', 'Chat', 'Notifications', 'Points', 'Profile', 'Riders', 'Rides'],
  Challenges: ['CuratedRoutes', 'Points', 'Profile'],
  Battles: ['Notifications', 'Points', 'Profile'],
  Moderation: ['Battles', 'Chat', 'Friends', 'Notifications', 'Points', 'Riders', 'Rides'],
};

/** Writes that invalidate exactly these tags instead, by operation id. */
const OPERATION_OVERRIDES = {
  createReport: [],
  createRoutePreview: [],
  previewRide: [],
  previewRideTimes: [],
  previewRouteSource: [],
  previewCuratedRouteTrace: [],
  markChatRead: ['Notifications'],
  // Ride reminders follow the settings.
  updateNotificationSettings: ['Notifications', 'Rides'],
  // The pace suggestion and the audience of a planned ride follow its route's climbing.
  updateRoute: ['Rides', 'Routes'],
};

export function listInvalidatedTags(operationId) {
  const { tag } = OPERATIONS[operationId];
  return OPERATION_OVERRIDES[operationId] ?? [tag, ...(DEPENDENT_TAGS[tag] ?? [])];
}
