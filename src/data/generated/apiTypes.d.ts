// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export type GetHealthApiResponse = /** status 200 Success */ {
  status: "ok";
};
export type GetHealthApiArg = void;
export type CreateEmailCodeApiResponse = unknown;
export type CreateEmailCodeApiArg = {
  body: EmailCodeRequest;
};
export type CreateSessionApiResponse = /** status 201 Success */ Session;
export type CreateSessionApiArg = {
  body: Credentials;
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type GetProfileApiResponse = /** status 200 Success */ Profile;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Success */ Profile;
export type UpdateProfileApiArg = {
  body: ProfileChanges;
};
export type ListCountriesApiResponse = /** status 200 Success */ {
  items: Country[];
  nextCursor: string | null;
};
export type ListCountriesApiArg = void;
export type ListAreasApiResponse = /** status 200 Success */ {
  items: Area[];
  nextCursor: string | null;
};
export type ListAreasApiArg = {
  countryCode: string;
};
export type SearchLocationsApiResponse = /** status 200 Success */ {
  items: Location[];
  nextCursor: string | null;
};
export type SearchLocationsApiArg = {
  lat?: number;
  lon?: number;
  query: string;
  kind?: "town";
  countryCode?: string;
};
export type GetLocationLabelApiResponse =
  /** status 200 Success */ LocationLabel;
export type GetLocationLabelApiArg = {
  lat?: number;
  lon?: number;
};
export type CreateRoutePreviewApiResponse =
  /** status 200 Success */ RoutePreview;
export type CreateRoutePreviewApiArg = {
  body: RoutePreviewRequest;
};
export type ListActivitiesApiResponse = /** status 200 Success */ {
  items: Activity[];
  nextCursor: string | null;
};
export type ListActivitiesApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateActivityApiResponse =
  /** status 201 Success */ CreatedActivity;
export type CreateActivityApiArg = {
  body:
    | ({
        source: "manual";
      } & NewManualActivity)
    | ({
        source: "gpx";
      } & NewRecordedActivity)
    | ({
        source: "fit";
      } & NewRecordedActivity)
    | ({
        source: "tcx";
      } & NewRecordedActivity);
};
export type GetActivityApiResponse = /** status 200 Success */ ActivityDetail;
export type GetActivityApiArg = {
  id: string;
};
export type UpdateActivityApiResponse =
  /** status 200 Success */ ActivityDetail;
export type UpdateActivityApiArg = {
  id: string;
  body: {
    isExcludedFromMatching: boolean;
  };
};
export type DeleteActivityApiResponse = unknown;
export type DeleteActivityApiArg = {
  id: string;
};
export type GetFitnessProfileApiResponse =
  /** status 200 Success */ FitnessProfile;
export type GetFitnessProfileApiArg = void;
export type GetChatApiResponse = /** status 200 Success */ Chat;
export type GetChatApiArg = {
  id: string;
};
export type ListChatMessagesApiResponse =
  /** status 200 Success */ ChatMessagePage;
export type ListChatMessagesApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
  since?: string;
};
export type MarkChatReadApiResponse = /** status 200 Success */ ChatUnreadCount;
export type MarkChatReadApiArg = {
  id: string;
  body: ChatReadMarker;
};
export type ListNotificationsApiResponse =
  /** status 200 Success */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetUnreadCountsApiResponse = /** status 200 Success */ UnreadCounts;
export type GetUnreadCountsApiArg = void;
export type MarkNotificationsReadApiResponse =
  /** status 200 Success */ UnreadCounts;
export type MarkNotificationsReadApiArg = {
  body: NotificationFilter;
};
export type GetNotificationSettingsApiResponse =
  /** status 200 Success */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type UpdateNotificationSettingsApiResponse =
  /** status 200 Success */ NotificationSettings;
export type UpdateNotificationSettingsApiArg = {
  body: NotificationSettingsChanges;
};
export type ListRideRemindersApiResponse =
  /** status 200 Success */ RideReminderPage;
export type ListRideRemindersApiArg = void;
export type ApiError = {
  code: string;
  message: string;
  details?: {
    path: string;
    message: string;
  }[];
};
export type EmailCodeRequest = {
  email: string;
};
export type Profile = {
  id: string;
  authSubject: string;
  email: string | null;
  displayName: string;
  countryCode: string;
  countryName: string;
  area: string | null;
  areaName: string | null;
  homeTown: {
    lat: number;
    lon: number;
    name: string;
  } | null;
  /** The home town, or else the area's or country's centre */
  homeCentre: {
    lat: number;
    lon: number;
  };
  /** Null is any distance */
  travelRadiusKm: number | null;
  units: "metric" | "imperial";
  language: "en" | "ja";
  timeZone: string;
  role: "rider" | "curator";
  pointsBalance: number;
  pointsEarnedTotal: number;
  pushToken: string | null;
  isDiscoverable: boolean;
  isOnboarded: boolean;
  createdAt: string;
};
export type Session = {
  token: string;
  profile: Profile;
};
export type Credentials =
  | {
      provider: "email";
      email: string;
      code: string;
      /** Sets the defaults of a new profile */
      locale?: {
        countryCode?: string;
        units?: "metric" | "imperial";
        timeZone?: string;
      };
    }
  | {
      provider: "google";
      idToken: string;
      /** Sets the defaults of a new profile */
      locale?: {
        countryCode?: string;
        units?: "metric" | "imperial";
        timeZone?: string;
      };
    }
  | {
      provider: "apple";
      idToken: string;
      /** The value whose SHA-256 is in idToken */
      nonce: string;
      /** Sets the defaults of a new profile */
      locale?: {
        countryCode?: string;
        units?: "metric" | "imperial";
        timeZone?: string;
      };
    };
export type ProfileChanges = {
  displayName?: string;
  countryCode?: string;
  area?: string | null;
  homeTown?: {
    lat: number;
    lon: number;
    name: string;
  } | null;
  /** Null is any distance */
  travelRadiusKm?: number | null;
  units?: "metric" | "imperial";
  language?: "en" | "ja";
  timeZone?: string;
  pushToken?: string | null;
  /** Whether the rider appears in search and suggestions */
  isDiscoverable?: boolean;
  isOnboarded?: boolean;
};
export type Country = {
  countryCode: string;
  name: string;
};
export type Area = {
  lat: number;
  lon: number;
  /** The value that a profile stores */
  area: string;
  /** In the rider's language */
  name: string;
};
export type Location = {
  lat: number;
  lon: number;
  id: string;
  kind:
    | "roadside_station"
    | "landmark"
    | "station"
    | "pass"
    | "bridge"
    | "convenience_store"
    | "cafe"
    | "park"
    | "address"
    | "neighbourhood"
    | "town";
  name: string;
  /** Where the location is */
  description: string | null;
  /** One line to store as a meeting point or home town */
  label: string;
  countryCode: string | null;
  timeZone: string;
  /** From lat and lon, when they were given */
  distanceKm: number | null;
};
export type LocationLabel = {
  label: string;
  timeZone: string;
};
export type RouteLeg = {
  polyline: string;
  distanceKm: number;
  followsRoads: boolean;
  straightReason:
    ("no_road_data" | "no_road_nearby" | "not_connected" | "too_long") | null;
};
export type RoutePreview = {
  polyline: string;
  distanceKm: number;
  elevationGainM: number | null;
  /** Metres, evenly spaced */
  elevationProfile: number[] | null;
  /** One for each pair of consecutive waypoints */
  legs: RouteLeg[];
};
export type RoutePreviewRequest = {
  waypoints: {
    lat: number;
    lon: number;
  }[];
};
export type Activity = {
  id: string;
  ownerId: string;
  source: "gpx" | "fit" | "tcx" | "manual";
  rideType: "standard" | "virtual" | "ebike";
  startedAt: string;
  timeZone: string;
  /** In timeZone; 0 is Sunday */
  dayOfWeek: number;
  /** In timeZone */
  startHour: number;
  distanceKm: number;
  movingTimeS: number;
  elevationGainM: number;
  avgSpeedKmh: number;
  thumbnailPolyline: string | null;
  isExcludedFromMatching: boolean;
};
export type RiderProgress = {
  fitness: {
    previousSpeedKmh: number | null;
    speedKmh: number | null;
  };
};
export type CreatedActivity = {
  id: string;
  ownerId: string;
  source: "gpx" | "fit" | "tcx" | "manual";
  rideType: "standard" | "virtual" | "ebike";
  startedAt: string;
  timeZone: string;
  /** In timeZone; 0 is Sunday */
  dayOfWeek: number;
  /** In timeZone */
  startHour: number;
  distanceKm: number;
  movingTimeS: number;
  elevationGainM: number;
  avgSpeedKmh: number;
  thumbnailPolyline: string | null;
  isExcludedFromMatching: boolean;
  progress: RiderProgress;
};
export type NewManualActivity = {
  source: "manual";
  startedAt: string;
  distanceKm: number;
  movingTimeS: number;
  elevationGainM: number;
};
export type UploadedSegment = {
  /** In units of 1e-7 degrees */
  latDeltas: number[];
  /** In units of 1e-7 degrees */
  lonDeltas: number[];
  /** From the Unix epoch */
  timeDeltasMs: number[];
  elevationsM: (number | null)[];
};
export type NewRecordedActivity = {
  source: "gpx" | "fit" | "tcx";
  rideType?: "standard" | "virtual" | "ebike";
  segments: UploadedSegment[];
};
export type ActivityDetail = {
  id: string;
  ownerId: string;
  source: "gpx" | "fit" | "tcx" | "manual";
  rideType: "standard" | "virtual" | "ebike";
  startedAt: string;
  timeZone: string;
  /** In timeZone; 0 is Sunday */
  dayOfWeek: number;
  /** In timeZone */
  startHour: number;
  distanceKm: number;
  movingTimeS: number;
  elevationGainM: number;
  avgSpeedKmh: number;
  thumbnailPolyline: string | null;
  isExcludedFromMatching: boolean;
  trackPolyline: string | null;
  /** Metres, evenly spaced along the track */
  elevationProfile: number[] | null;
};
export type PaceRange = {
  minKmh: number;
  maxKmh: number;
};
export type FitnessProfile = {
  ownerId: string;
  ftpProxySpeedKmh: number | null;
  /** Set only while ftpProxySpeedKmh is eased after a break */
  speedBeforeBreakKmh: number | null;
  typicalDistanceKm: number | null;
  typicalElevationM: number | null;
  /** 0 is Sunday */
  preferredDays: number[];
  preferredStartHour: number | null;
  ridesLast28d: number;
  flatSpeedKmh: number | null;
  paceRange: PaceRange | null;
  updatedAt: string | null;
  /** The last 12 weeks from Monday, oldest first, counting every activity */
  weeklyDistances: {
    startDate: string;
    distanceKm: number;
  }[];
  /** Those of the last 12 months that have a matching activity, oldest first */
  paceTrend: {
    month: string;
    flatSpeedKmh: number;
  }[];
};
export type Chat = {
  rideId: string;
  title: string;
  startAt: string;
  timeZone: string;
  meetLabel: string;
  joinedCount: number;
  maxMessageLength: number;
  readOnlyCode: ("CHAT_CANCELLED" | "CHAT_EXPIRED") | null;
  unreadCount: number;
};
export type ChatMessage = {
  id: string;
  rideId: string;
  senderId: string;
  senderName: string;
  text: string;
  sentAt: string;
};
export type ChatMessagePage = {
  items: ChatMessage[];
  nextCursor: string | null;
};
export type ChatUnreadCount = {
  unreadCount: number;
};
export type ChatReadMarker = {
  sentAt: string;
};
export type Notification = {
  id: string;
  kind: string;
  category:
    | "rideInvitations"
    | "rideUpdates"
    | "rideParticipants"
    | "chat"
    | "rideMatches"
    | "challenges"
    | "battles"
    | "friends"
    | "moderation";
  subjectType:
    "ride" | "chat" | "friendship" | "rider" | "challenge" | "battle";
  subjectId: string;
  actor: {
    id: string;
    displayName: string;
  } | null;
  title: string;
  body: string;
  createdAt: string;
  readAt: string | null;
};
export type NotificationPage = {
  items: Notification[];
  nextCursor: string | null;
};
export type UnreadCounts = {
  total: number;
  tabs: {
    home: number;
    discover: number;
    compete: number;
    you: number;
  };
};
export type NotificationFilter = {
  ids?: string[];
  subjectType?:
    "ride" | "chat" | "friendship" | "rider" | "challenge" | "battle";
  subjectId?: string;
};
export type NotificationSettings = {
  rideInvitations: boolean;
  rideUpdates: boolean;
  rideParticipants: boolean;
  chat: boolean;
  rideMatches: boolean;
  challenges: boolean;
  battles: boolean;
  friends: boolean;
  rideReminders: boolean;
};
export type NotificationSettingsChanges = {
  rideInvitations?: boolean;
  rideUpdates?: boolean;
  rideParticipants?: boolean;
  chat?: boolean;
  rideMatches?: boolean;
  challenges?: boolean;
  battles?: boolean;
  friends?: boolean;
  rideReminders?: boolean;
};
export type RideReminder = {
  id: string;
  rideId: string;
  title: string;
  body: string;
  fireAt: string;
};
export type RideReminderPage = {
  items: RideReminder[];
  nextCursor: string | null;
};
