/** A write invalidates its own OpenAPI tag, and the tags listed for it here. */
const DEPENDENT_TAGS = {
  Profile: [
    'Activities',
    'Challenges',
    'CuratedRoutes',
    'Fitness',
    'Notifications',
    'Points',
    'Regions',
    'Riders',
    'Rides',
  ],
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
  Rides: ['Chat', 'Notifications', 'Riders'],
  Riders: ['Battles', 'Chat', 'Friends', 'Points', 'Rides'],
  Friends: ['Battles', 'Chat', 'Notifications', 'Points', 'Profile', 'Riders', 'Rides'],
  Chat: ['Notifications'],
  Challenges: ['CuratedRoutes', 'Points', 'Profile'],
  Battles: ['Notifications', 'Points', 'Profile'],
  Moderation: ['Chat', 'Friends', 'Riders', 'Rides'],
};

/** Writes that invalidate exactly these tags instead, by operation id. */
const OPERATION_OVERRIDES = {
  createReport: [],
  createRoutePreview: [],
  previewRide: [],
  previewRouteSource: [],
  markChatRead: ['Notifications'],
  updateNotificationSettings: ['Rides'],
};

export function listInvalidatedTags({ operationId, tag }) {
  return OPERATION_OVERRIDES[operationId] ?? [tag, ...(DEPENDENT_TAGS[tag] ?? [])];
}
