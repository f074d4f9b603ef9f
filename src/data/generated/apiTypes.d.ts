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
