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
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdatePhotoApiResponse = /** status 200 Success */ Profile;
export type UpdatePhotoApiArg = {
  body: PhotoUpload;
};
export type DeletePhotoApiResponse = /** status 200 Success */ Profile;
export type DeletePhotoApiArg = void;
export type ExportAccountDataApiResponse =
  /** status 200 Success */ AccountExportPart;
export type ExportAccountDataApiArg = {
  cursor?: string;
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
export type PreviewRouteSourceApiResponse = /** status 200 Success */ RouteLine;
export type PreviewRouteSourceApiArg = {
  body: RouteSource;
};
export type CreateRouteApiResponse = /** status 201 Success */ RouteDetail;
export type CreateRouteApiArg = {
  body: NewRoute;
};
export type ListRoutesApiResponse = /** status 200 Success */ RoutePage;
export type ListRoutesApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetRouteApiResponse = /** status 200 Success */ ViewedRoute;
export type GetRouteApiArg = {
  id: string;
};
export type UpdateRouteApiResponse = /** status 200 Success */ RouteDetail;
export type UpdateRouteApiArg = {
  id: string;
  body: RouteChanges;
};
export type DeleteRouteApiResponse = unknown;
export type DeleteRouteApiArg = {
  id: string;
};
export type ExportRouteGpxApiResponse = /** status 200 Success */ ExportedFile;
export type ExportRouteGpxApiArg = {
  id: string;
};
export type CreateRouteVariantApiResponse =
  /** status 201 Success */ RouteDetail;
export type CreateRouteVariantApiArg = {
  id: string;
  body: NewRouteVariant;
};
export type ListBookmarkedRoutesApiResponse =
  /** status 200 Success */ BookmarkedRouteList;
export type ListBookmarkedRoutesApiArg = void;
export type BookmarkRouteApiResponse = unknown;
export type BookmarkRouteApiArg = {
  id: string;
};
export type UnbookmarkRouteApiResponse = unknown;
export type UnbookmarkRouteApiArg = {
  id: string;
};
export type ListCuratedRoutesApiResponse =
  /** status 200 Success */ CuratedRoutePage;
export type ListCuratedRoutesApiArg = {
  cursor?: string;
  limit?: number;
  area?: Prefecture;
  tag?: RouteTag;
  minDistanceKm?: number;
  maxDistanceKm?: number;
  minDifficulty?: number;
  maxDifficulty?: number;
  /** nearest measures from lat and lon, or else from the rider's home */
  sort?: "featured" | "nearest";
  lat?: number;
  lon?: number;
};
export type GetCuratedRouteApiResponse = /** status 200 Success */ ViewedRoute;
export type GetCuratedRouteApiArg = {
  id: string;
};
export type ListAdminRoutesApiResponse =
  /** status 200 Success */ AdminRoutePage;
export type ListAdminRoutesApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateCuratedRouteApiResponse =
  /** status 201 Success */ AdminRoute;
export type CreateCuratedRouteApiArg = {
  body: NewCuratedRoute;
};
export type GetAdminRouteApiResponse = /** status 200 Success */ AdminRoute;
export type GetAdminRouteApiArg = {
  id: string;
};
export type UpdateCuratedRouteApiResponse =
  /** status 200 Success */ AdminRoute;
export type UpdateCuratedRouteApiArg = {
  id: string;
  body: CuratedRouteChanges;
};
export type DeleteCuratedRouteApiResponse = unknown;
export type DeleteCuratedRouteApiArg = {
  id: string;
};
export type PreviewCuratedRouteTraceApiResponse =
  /** status 200 Success */ RouteLine;
export type PreviewCuratedRouteTraceApiArg = {
  id: string;
  body: TraceRequest;
};
export type ListActivitiesApiResponse = /** status 200 Success */ {
  items: Activity[];
  nextCursor: string | null;
};
export type ListActivitiesApiArg = {
  cursor?: string;
  limit?: number;
  /** Leaves out manual entries */
  kind?: "recorded";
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
  /** status 200 Success */ UpdatedActivity;
export type UpdateActivityApiArg = {
  id: string;
  body: {
    startedAt?: string;
    distanceKm?: number;
    movingTimeS?: number;
    elevationGainM?: number;
    isExcludedFromMatching?: boolean;
  };
};
export type DeleteActivityApiResponse = unknown;
export type DeleteActivityApiArg = {
  id: string;
};
export type GetFitnessProfileApiResponse =
  /** status 200 Success */ FitnessProfile;
export type GetFitnessProfileApiArg = void;
export type CreateRideApiResponse = /** status 201 Success */ RideDetail;
export type CreateRideApiArg = {
  body: NewRide;
};
export type ListRidesApiResponse = /** status 200 Success */ RideSearchPage;
export type ListRidesApiArg = {
  cursor?: string;
  limit?: number;
  startFrom?: string;
  startBefore?: string;
  minDistanceKm?: number;
  maxDistanceKm?: number;
  minElevationGainM?: number;
  maxElevationGainM?: number;
  minPaceKmh?: number;
  maxPaceKmh?: number;
  paceStatus?: "in_band";
  routeId?: string;
  tags?: RideTag[];
  lat?: number;
  lon?: number;
  radiusKm?: number;
  south?: number;
  west?: number;
  north?: number;
  east?: number;
  /** beginners lists the rides with that tag by date, and then the others */
  sort?: "date" | "fit" | "nearest" | "beginners";
};
export type GetRideApiResponse = /** status 200 Success */ RideDetail;
export type GetRideApiArg = {
  id: string;
  lat?: number;
  lon?: number;
};
export type UpdateRideApiResponse = /** status 200 Success */ RideDetail;
export type UpdateRideApiArg = {
  id: string;
  body: RideChanges;
};
export type JoinRideApiResponse = /** status 200 Success */ RideDetail;
export type JoinRideApiArg = {
  id: string;
};
export type LeaveRideApiResponse = /** status 200 Success */ RideDetail;
export type LeaveRideApiArg = {
  id: string;
};
export type RequestSeatAlertApiResponse = /** status 200 Success */ RideDetail;
export type RequestSeatAlertApiArg = {
  id: string;
};
export type WithdrawSeatAlertApiResponse = /** status 200 Success */ RideDetail;
export type WithdrawSeatAlertApiArg = {
  id: string;
};
export type EndRideSeriesApiResponse = /** status 200 Success */ RideDetail;
export type EndRideSeriesApiArg = {
  id: string;
};
export type CancelRideApiResponse = /** status 200 Success */ RideDetail;
export type CancelRideApiArg = {
  id: string;
  body: RideCancellation;
};
export type PostRideAnnouncementApiResponse =
  /** status 200 Success */ RideDetail;
export type PostRideAnnouncementApiArg = {
  id: string;
  body: NewAnnouncement;
};
export type ConfirmRideWeatherApiResponse =
  /** status 200 Success */ RideDetail;
export type ConfirmRideWeatherApiArg = {
  id: string;
};
export type InviteRidersApiResponse = /** status 200 Success */ RideDetail;
export type InviteRidersApiArg = {
  id: string;
  body: RideInvitations;
};
export type DeclineRideInvitationApiResponse =
  /** status 200 Success */ RideDetail;
export type DeclineRideInvitationApiArg = {
  id: string;
};
export type ShareRideApiResponse = /** status 200 Success */ RideDetail;
export type ShareRideApiArg = {
  id: string;
};
export type GetSharedRideApiResponse = /** status 200 Success */ SharedRide;
export type GetSharedRideApiArg = {
  /** The last segment of shareUrl */
  token: string;
};
export type ListRideParticipantsApiResponse =
  /** status 200 Success */ RideParticipantPage;
export type ListRideParticipantsApiArg = {
  id: string;
};
export type RemoveRideParticipantApiResponse = unknown;
export type RemoveRideParticipantApiArg = {
  id: string;
  userId: string;
};
export type ExportRideGpxApiResponse = /** status 200 Success */ ExportedFile;
export type ExportRideGpxApiArg = {
  id: string;
};
export type ExportRideCalendarApiResponse =
  /** status 200 Success */ ExportedFile;
export type ExportRideCalendarApiArg = {
  id: string;
};
export type GetRideResultApiResponse = /** status 200 Success */ RideResult;
export type GetRideResultApiArg = {
  id: string;
};
export type UpdateRideAttendanceApiResponse = unknown;
export type UpdateRideAttendanceApiArg = {
  id: string;
  body: AttendanceAnswer;
};
export type RateRidePaceApiResponse = unknown;
export type RateRidePaceApiArg = {
  id: string;
  body: PaceRating;
};
export type ListRecommendationsApiResponse =
  /** status 200 Success */ RecommendationPage;
export type ListRecommendationsApiArg = {
  cursor?: string;
  limit?: number;
  lat?: number;
  lon?: number;
  /** verdict regroups the 200 highest scores: good_match, easy and stretch, too_hard */
  sort?: "score" | "verdict";
};
export type ListRidePinsApiResponse = /** status 200 Success */ RidePins;
export type ListRidePinsApiArg = {
  startFrom?: string;
  startBefore?: string;
  minDistanceKm?: number;
  maxDistanceKm?: number;
  minElevationGainM?: number;
  maxElevationGainM?: number;
  minPaceKmh?: number;
  maxPaceKmh?: number;
  paceStatus?: "in_band";
  routeId?: string;
  tags?: RideTag[];
  lat?: number;
  lon?: number;
  radiusKm?: number;
  south?: number;
  west?: number;
  north?: number;
  east?: number;
};
export type ListMyRidesApiResponse = /** status 200 Success */ RidePage;
export type ListMyRidesApiArg = {
  cursor?: string;
  limit?: number;
  section?: "upcoming" | "invited" | "past";
};
export type GetRidePaceSuggestionApiResponse =
  /** status 200 Success */ RidePaceSuggestion;
export type GetRidePaceSuggestionApiArg = {
  routeId: string;
};
export type ListStopSuggestionsApiResponse =
  /** status 200 Success */ StopSuggestions;
export type ListStopSuggestionsApiArg = {
  routeId: string;
};
export type PreviewRideTimesApiResponse = /** status 200 Success */ RideTimes;
export type PreviewRideTimesApiArg = {
  body: RideTimesRequest;
};
export type GetRideAudienceApiResponse = /** status 200 Success */ RideAudience;
export type GetRideAudienceApiArg = {
  routeId: string;
  startAt: string;
  meetLat?: number;
  meetLon?: number;
  paceMinKmh?: number;
  paceMaxKmh?: number;
};
export type ListInviteeCandidatesApiResponse =
  /** status 200 Success */ InviteeCandidatePage;
export type ListInviteeCandidatesApiArg = {
  routeId: string;
  startAt: string;
  meetLat?: number;
  meetLon?: number;
  paceMinKmh?: number;
  paceMaxKmh?: number;
  /** Part of a display name */
  query?: string;
  /** Leaves out the riders who already have a part in this ride */
  rideId?: string;
  /** Lists the riders who joined that ride first */
  previousRideId?: string;
};
export type PreviewRideApiResponse = /** status 200 Success */ RideDetail;
export type PreviewRideApiArg = {
  body: NewRide;
};
export type SearchRidersApiResponse =
  /** status 200 Success */ RiderSearchResult;
export type SearchRidersApiArg = {
  query: string;
};
export type ListSimilarRidersApiResponse =
  /** status 200 Success */ SimilarRiderList;
export type ListSimilarRidersApiArg = {
  limit?: number;
};
export type GetRiderApiResponse = /** status 200 Success */ RiderDetail;
export type GetRiderApiArg = {
  id: string;
};
export type GetPhotoApiResponse = /** status 200 Success */ Photo;
export type GetPhotoApiArg = {
  id: string;
};
export type ListFriendsApiResponse = /** status 200 Success */ FriendPage;
export type ListFriendsApiArg = {
  cursor?: string;
  limit?: number;
  query?: string;
};
export type ListFriendRequestsApiResponse =
  /** status 200 Success */ FriendRequestPage;
export type ListFriendRequestsApiArg = {
  cursor?: string;
  limit?: number;
  direction?: "received" | "sent";
};
export type RequestFriendshipApiResponse = /** status 201 Success */ Friendship;
export type RequestFriendshipApiArg = {
  body: NewFriendship;
};
export type AcceptFriendRequestApiResponse =
  /** status 200 Success */ Friendship;
export type AcceptFriendRequestApiArg = {
  id: string;
};
export type DeclineFriendRequestApiResponse =
  /** status 200 Success */ Friendship;
export type DeclineFriendRequestApiArg = {
  id: string;
};
export type CancelFriendRequestApiResponse = unknown;
export type CancelFriendRequestApiArg = {
  id: string;
};
export type RemoveFriendApiResponse = unknown;
export type RemoveFriendApiArg = {
  id: string;
};
export type ListBlockedRidersApiResponse =
  /** status 200 Success */ BlockedRiderPage;
export type ListBlockedRidersApiArg = {
  cursor?: string;
  limit?: number;
};
export type BlockRiderApiResponse = unknown;
export type BlockRiderApiArg = {
  id: string;
};
export type UnblockRiderApiResponse = unknown;
export type UnblockRiderApiArg = {
  id: string;
};
export type CreateReportApiResponse = /** status 201 Success */ ReportReceipt;
export type CreateReportApiArg = {
  body: NewReport;
};
export type ListReportsApiResponse = /** status 200 Success */ ReportPage;
export type ListReportsApiArg = {
  cursor?: string;
  limit?: number;
  status?: "open" | "resolved";
};
export type ResolveReportApiResponse = unknown;
export type ResolveReportApiArg = {
  id: string;
  body: ReportDecision;
};
export type ListSuspensionsApiResponse =
  /** status 200 Success */ SuspensionPage;
export type ListSuspensionsApiArg = {
  cursor?: string;
  limit?: number;
};
export type LiftSuspensionApiResponse = unknown;
export type LiftSuspensionApiArg = {
  id: string;
};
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
export type ListClosedChatsApiResponse =
  /** status 200 Success */ ClosedChatPage;
export type ListClosedChatsApiArg = void;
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
export type ListChallengesApiResponse = /** status 200 Success */ ChallengeList;
export type ListChallengesApiArg = {
  /** The month of the items */
  period?: "current" | "previous";
};
export type GetChallengeApiResponse = /** status 200 Success */ ChallengeDetail;
export type GetChallengeApiArg = {
  id: string;
};
export type ListBadgesApiResponse = /** status 200 Success */ BadgePage;
export type ListBadgesApiArg = {
  cursor?: string;
  limit?: number;
};
export type ListAdminChallengesApiResponse = /** status 200 Success */ {
  items: AdminChallenge[];
  nextCursor: string | null;
};
export type ListAdminChallengesApiArg = {
  month: string;
};
export type CreateChallengeApiResponse =
  /** status 201 Success */ AdminChallenge;
export type CreateChallengeApiArg = {
  body: NewChallenge;
};
export type CopyChallengesApiResponse =
  /** status 200 Success */ CopiedChallenges;
export type CopyChallengesApiArg = {
  body: {
    month: string;
  };
};
export type GetAdminChallengeApiResponse =
  /** status 200 Success */ AdminChallenge;
export type GetAdminChallengeApiArg = {
  id: string;
};
export type UpdateChallengeApiResponse =
  /** status 200 Success */ AdminChallenge;
export type UpdateChallengeApiArg = {
  id: string;
  body: ChallengeChanges;
};
export type DeleteChallengeApiResponse = unknown;
export type DeleteChallengeApiArg = {
  id: string;
};
export type ListBattlesApiResponse = /** status 200 Success */ {
  items: Battle[];
  nextCursor: string | null;
  /** A new battle's prize is its stake times this */
  prizeMultiplier: number;
};
export type ListBattlesApiArg = {
  cursor?: string;
  limit?: number;
  /** "finished" includes declined and cancelled battles */
  section?: "all" | "pending" | "active" | "finished";
};
export type CreateBattleApiResponse = /** status 201 Success */ BattleDetail;
export type CreateBattleApiArg = {
  body: NewBattle;
};
export type PreviewBattleApiResponse = /** status 200 Success */ BattlePreview;
export type PreviewBattleApiArg = {
  opponentId: string;
  endAt: string;
};
export type GetBattleApiResponse = /** status 200 Success */ BattleDetail;
export type GetBattleApiArg = {
  id: string;
};
export type AcceptBattleApiResponse = /** status 200 Success */ BattleDetail;
export type AcceptBattleApiArg = {
  id: string;
};
export type DeclineBattleApiResponse = /** status 200 Success */ BattleDetail;
export type DeclineBattleApiArg = {
  id: string;
};
export type CancelBattleApiResponse = /** status 200 Success */ BattleDetail;
export type CancelBattleApiArg = {
  id: string;
};
export type GetLeaderboardApiResponse = /** status 200 Success */ Leaderboard;
export type GetLeaderboardApiArg = {
  cursor?: string;
  limit?: number;
  scope?: "friends" | "all";
  period?: "month" | "all";
};
export type GetPointsHistoryApiResponse =
  /** status 200 Success */ PointsHistory;
export type GetPointsHistoryApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetHomeApiResponse = /** status 200 Success */ Home;
export type GetHomeApiArg = void;
export type ApiError = {
  code: string;
  message: string;
  details?: {
    path: string;
    message: string;
  }[];
  /** The stored record that a 409 refers to */
  conflictingId?: string;
};
export type EmailCodeRequest = {
  email: string;
};
export type Profile = {
  id: string;
  authSubject: string;
  email: string | null;
  displayName: string;
  /** For getPhoto. Null without a photo */
  photoId: string | null;
  introduction: string;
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
  /** Whether curated routes and their challenges are offered in the rider's country */
  hasCuratedRoutes: boolean;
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
      /** Required when idToken holds its SHA-256 */
      nonce?: string;
      /** Lets deletion revoke the grant */
      authorizationCode?: string | null;
      /** Sets the defaults of a new profile */
      locale?: {
        countryCode?: string;
        units?: "metric" | "imperial";
        timeZone?: string;
      };
    };
export type ProfileChanges = {
  displayName?: string;
  introduction?: string;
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
export type PhotoUpload = {
  /** A JPEG, PNG or WebP file */
  base64: string;
};
export type AccountExportPart = {
  fileName: string;
  mimeType: string;
  content: string;
  /** Requests the content that follows */
  nextCursor: string | null;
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
export type RouteLine = {
  distanceKm: number;
  elevationGainM: number | null;
  polyline: string;
  /** Metres, at evenly spaced distances */
  elevationProfile: number[] | null;
  /** The runs of points in polyline that do not follow a road */
  straightRanges: {
    startIndex: number;
    endIndex: number;
    /** Not ridden, as on a ferry, and not in the totals */
    isGap?: boolean;
  }[];
  /** The line is derived from OpenStreetMap, and must credit it */
  hasOsmData: boolean;
  /** Null when unknown, as for a file */
  hasOneWayRoads: boolean | null;
  isTrimmed: boolean;
  /** The most that a road of this length can climb */
  maxElevationGainM: number;
};
export type RouteSource = {
  coordinates?: {
    lat: number;
    lon: number;
    elevationM?: number | null;
    /** From the Unix epoch. Reveals the gaps of a recording */
    timeMs?: number;
    /** Whether the point starts a file's segment */
    isSegmentStart?: boolean;
  }[];
  /** Whether the file of coordinates had timestamps */
  isRecording?: boolean;
  waypoints?: {
    lat: number;
    lon: number;
  }[];
  activityId?: string;
  /** By default, true for a recording or an activity */
  trimEnds?: boolean;
};
export type RouteCover =
  | "climb"
  | "coast"
  | "lake"
  | "river"
  | "island"
  | "arakawa"
  | "awaichi"
  | "biwaichi"
  | "fuji-subaru-line"
  | "fujiichi"
  | "hamaichi"
  | "ishigaki-west-loop"
  | "lake-yamanaka"
  | "miura-peninsula"
  | "norikura-echo-line"
  | "ring-ring-road"
  | "sakurajima-loop"
  | "shimanami-kaido"
  | "tamagawa"
  | "tokapuchi-400"
  | "tottori-uminami-road"
  | "toyama-bay"
  | "yabitsu-pass";
export type RouteDetail = {
  id: string;
  name: string;
  curated: boolean;
  distanceKm: number;
  elevationGainM: number | null;
  difficulty: number;
  thumbnailPolyline: string;
  cover: RouteCover | null;
  /** Joins named waypoints, and has published totals */
  isOverview: boolean;
  hasStraightLines: boolean;
  ownerId: string | null;
  sourceRouteId: string | null;
  regionCountry: string;
  /** The safety notes of a curated route */
  notes: string;
  polyline: string;
  /** Metres, at evenly spaced distances */
  elevationProfile: number[] | null;
  /** The runs of points in polyline that do not follow a road */
  straightRanges: {
    startIndex: number;
    endIndex: number;
    /** Not ridden, as on a ferry, and not in the totals */
    isGap?: boolean;
  }[];
  /** The line is derived from OpenStreetMap, and must credit it */
  hasOsmData: boolean;
  /** Null when unknown, as for a file */
  hasOneWayRoads: boolean | null;
  /** The ride's organiser has deleted their account, and the line is only its meeting point */
  isLineErased: boolean;
  /** Follows its source backward, on roads that may be one-way */
  mayOpposeOneWayRoads: boolean;
  waypoints: {
    lat: number;
    lon: number;
    elevationM?: number;
    names?: {
      en: string;
      ja: string;
    };
  }[];
};
export type NewRoute = {
  name: string;
  /** Used when the line has no elevations */
  elevationGainM?: number | null;
  /** Makes elevationGainM replace the measured climbing too */
  isClimbingCorrected?: boolean;
  /** Left out of the saved routes until a ride uses it */
  isDraft?: boolean;
  coordinates?: {
    lat: number;
    lon: number;
    elevationM?: number | null;
    /** From the Unix epoch. Reveals the gaps of a recording */
    timeMs?: number;
    /** Whether the point starts a file's segment */
    isSegmentStart?: boolean;
  }[];
  /** Whether the file of coordinates had timestamps */
  isRecording?: boolean;
  waypoints?: {
    lat: number;
    lon: number;
  }[];
  activityId?: string;
  /** By default, true for a recording or an activity */
  trimEnds?: boolean;
};
export type RouteShape = "loop" | "one_way" | "out_and_back";
export type RouteSummary = {
  id: string;
  name: string;
  curated: boolean;
  distanceKm: number;
  elevationGainM: number | null;
  difficulty: number;
  thumbnailPolyline: string;
  cover: RouteCover | null;
  /** Joins named waypoints, and has published totals */
  isOverview: boolean;
  hasStraightLines: boolean;
  shape: RouteShape;
};
export type RoutePage = {
  items: RouteSummary[];
  nextCursor: string | null;
};
export type RouteTag = "climb" | "coast" | "lake" | "river" | "island";
export type RouteGuide = {
  regionLabel: string;
  tagline: string;
  description: string;
  trainAccess: string;
  /** When a curator checked the route on its current line */
  checkedAt: string | null;
  tags: RouteTag[];
  /** 1 is January */
  bestMonths: number[];
  highlights: {
    lat: number;
    lon: number;
    name: string;
    description: string;
    distanceKm: number;
  }[];
};
export type ExpectedPace = {
  speedKmh: number;
  lowerSpeedKmh: number;
  upperSpeedKmh: number;
  movingTimeS: number;
  /** Lowered because the rider has no activity in the last 28 days */
  isEased: boolean;
  isRoughEstimate: boolean;
};
export type Climb = {
  startKm: number;
  lengthKm: number;
  gainM: number;
  gradientPercent: number;
  expectedTime: {
    minS: number;
    maxS: number;
  } | null;
};
export type ViewedRoute = {
  id: string;
  name: string;
  curated: boolean;
  distanceKm: number;
  elevationGainM: number | null;
  difficulty: number;
  thumbnailPolyline: string;
  cover: RouteCover | null;
  /** Joins named waypoints, and has published totals */
  isOverview: boolean;
  hasStraightLines: boolean;
  ownerId: string | null;
  sourceRouteId: string | null;
  regionCountry: string;
  /** The safety notes of a curated route */
  notes: string;
  polyline: string;
  /** Metres, at evenly spaced distances */
  elevationProfile: number[] | null;
  /** The runs of points in polyline that do not follow a road */
  straightRanges: {
    startIndex: number;
    endIndex: number;
    /** Not ridden, as on a ferry, and not in the totals */
    isGap?: boolean;
  }[];
  /** The line is derived from OpenStreetMap, and must credit it */
  hasOsmData: boolean;
  /** Null when unknown, as for a file */
  hasOneWayRoads: boolean | null;
  /** The ride's organiser has deleted their account, and the line is only its meeting point */
  isLineErased: boolean;
  /** Follows its source backward, on roads that may be one-way */
  mayOpposeOneWayRoads: boolean;
  waypoints: {
    lat: number;
    lon: number;
    elevationM?: number;
    names?: {
      en: string;
      ja: string;
    };
  }[];
  shape: RouteShape;
  /** Of the curated route that this route is, or was copied from */
  advice: {
    safetyNotes: string;
    trainAccess: string;
  } | null;
  guide: RouteGuide | null;
  expectedPace: ExpectedPace | null;
  /** Empty for an overview, and for a line without elevations */
  climbs: Climb[];
  variant: {
    baseRouteId: string;
    /** Starts at the finish */
    isReversed: boolean;
    /** Returns along the same line */
    isOutAndBack: boolean;
  } | null;
  canEdit: boolean;
  canEditClimbing: boolean;
  /** The most that a road of this length can climb */
  maxElevationGainM: number;
};
export type RouteChanges = {
  name?: string;
  elevationGainM?: number | null;
};
export type ExportedFile = {
  fileName: string;
  mimeType: string;
  content: string;
};
export type NewRouteVariant = {
  /** Starts at the finish */
  isReversed: boolean;
  /** Returns along the same line */
  isOutAndBack: boolean;
};
export type BookmarkedRoute = {
  id: string;
  name: string;
  curated: boolean;
  distanceKm: number;
  elevationGainM: number | null;
  difficulty: number;
  thumbnailPolyline: string;
  cover: RouteCover | null;
  /** Joins named waypoints, and has published totals */
  isOverview: boolean;
  hasStraightLines: boolean;
  shape: RouteShape;
  regionLabel: string;
  tagline: string;
};
export type BookmarkedRouteList = {
  items: BookmarkedRoute[];
};
export type CuratedRouteSummary = {
  id: string;
  name: string;
  curated: boolean;
  distanceKm: number;
  elevationGainM: number | null;
  difficulty: number;
  thumbnailPolyline: string;
  cover: RouteCover | null;
  /** Joins named waypoints, and has published totals */
  isOverview: boolean;
  hasStraightLines: boolean;
  shape: RouteShape;
  regionLabel: string;
  tagline: string;
  start: {
    lat: number;
    lon: number;
  };
  /** When a curator checked the route on its current line */
  checkedAt: string | null;
  expectedPace: ExpectedPace | null;
  /** To the start, when sorted by nearest */
  distanceFromRiderKm: number | null;
};
export type Prefecture =
  | "Hokkaido"
  | "Aomori"
  | "Iwate"
  | "Miyagi"
  | "Akita"
  | "Yamagata"
  | "Fukushima"
  | "Ibaraki"
  | "Tochigi"
  | "Gunma"
  | "Saitama"
  | "Chiba"
  | "Tokyo"
  | "Kanagawa"
  | "Niigata"
  | "Toyama"
  | "Ishikawa"
  | "Fukui"
  | "Yamanashi"
  | "Nagano"
  | "Gifu"
  | "Shizuoka"
  | "Aichi"
  | "Mie"
  | "Shiga"
  | "Kyoto"
  | "Osaka"
  | "Hyogo"
  | "Nara"
  | "Wakayama"
  | "Tottori"
  | "Shimane"
  | "Okayama"
  | "Hiroshima"
  | "Yamaguchi"
  | "Tokushima"
  | "Kagawa"
  | "Ehime"
  | "Kochi"
  | "Fukuoka"
  | "Saga"
  | "Nagasaki"
  | "Kumamoto"
  | "Oita"
  | "Miyazaki"
  | "Kagoshima"
  | "Okinawa";
export type CuratedRoutePage = {
  items: CuratedRouteSummary[];
  nextCursor: string | null;
  /** Every area that has a published route, whatever the filters */
  areas: {
    area: Prefecture;
    name: string;
  }[];
};
export type AdminRouteSummary = {
  id: string;
  name: string;
  curated: boolean;
  distanceKm: number;
  elevationGainM: number | null;
  difficulty: number;
  thumbnailPolyline: string;
  cover: RouteCover | null;
  /** Joins named waypoints, and has published totals */
  isOverview: boolean;
  hasStraightLines: boolean;
  shape: RouteShape;
  regionLabel: string;
  tagline: string;
  start: {
    lat: number;
    lon: number;
  };
  /** When a curator checked the route on its current line */
  checkedAt: string | null;
  isPublished: boolean;
};
export type AdminRoutePage = {
  items: AdminRouteSummary[];
  nextCursor: string | null;
};
export type CuratedRouteTextsOutput = {
  name: string;
  regionLabel: string;
  tagline: string;
  description: string;
  safetyNotes: string;
  trainAccess: string;
};
export type HighlightTextsOutput = {
  name: string;
  description: string;
};
export type AdminRoute = {
  id: string;
  name: string;
  curated: boolean;
  distanceKm: number;
  elevationGainM: number | null;
  difficulty: number;
  thumbnailPolyline: string;
  cover: RouteCover;
  /** Joins named waypoints, and has published totals */
  isOverview: boolean;
  hasStraightLines: boolean;
  ownerId: string | null;
  sourceRouteId: string | null;
  regionCountry: string;
  /** The safety notes of a curated route */
  notes: string;
  polyline: string;
  /** Metres, at evenly spaced distances */
  elevationProfile: number[] | null;
  /** The runs of points in polyline that do not follow a road */
  straightRanges: {
    startIndex: number;
    endIndex: number;
    /** Not ridden, as on a ferry, and not in the totals */
    isGap?: boolean;
  }[];
  /** The line is derived from OpenStreetMap, and must credit it */
  hasOsmData: boolean;
  /** Null when unknown, as for a file */
  hasOneWayRoads: boolean | null;
  /** The ride's organiser has deleted their account, and the line is only its meeting point */
  isLineErased: boolean;
  /** Follows its source backward, on roads that may be one-way */
  mayOpposeOneWayRoads: boolean;
  waypoints: {
    lat: number;
    lon: number;
    elevationM?: number;
    names?: {
      en: string;
      ja: string;
    };
  }[];
  isPublished: boolean;
  texts: {
    en: CuratedRouteTextsOutput;
    ja: CuratedRouteTextsOutput;
  };
  highlights: {
    distanceKm: number;
    en: HighlightTextsOutput;
    ja: HighlightTextsOutput;
    /** Absent when it is on the line at distanceKm */
    position?: {
      lat: number;
      lon: number;
    };
  }[];
  areas: Prefecture[];
  tags: RouteTag[];
  /** 1 is January */
  bestMonths: number[];
  start: {
    lat: number;
    lon: number;
  };
  /** When a curator checked the route on its current line */
  checkedAt: string | null;
  /** Changes with the line and with distanceKm */
  lineHash: string;
};
export type CuratedRouteTexts = {
  name: string;
  regionLabel?: string;
  tagline?: string;
  description?: string;
  safetyNotes?: string;
  trainAccess?: string;
};
export type HighlightTexts = {
  name: string;
  description: string;
};
export type NewCuratedRoute = {
  isPublished?: boolean;
  cover?: RouteCover;
  difficulty: number;
  texts: {
    en: CuratedRouteTexts;
    ja: CuratedRouteTexts;
  };
  /** One whose distanceKm is unchanged keeps its position, also on a new line */
  highlights?: {
    distanceKm: number;
    en: HighlightTexts;
    ja: HighlightTexts;
  }[];
  areas?: Prefecture[];
  tags?: RouteTag[];
  /** 1 is January */
  bestMonths?: number[];
  line: RouteSource;
  /** true sets checkedAt to now. Without it, a new line clears it */
  isChecked?: boolean;
  /** The published distance. Used for an overview only */
  distanceKm?: number;
  /** Used for an overview, and for a line without elevations */
  elevationGainM?: number | null;
};
export type CuratedRouteChanges = {
  isPublished?: boolean;
  cover?: RouteCover;
  difficulty?: number;
  /** An omitted text keeps its value */
  texts?: {
    en?: {
      name?: string;
      regionLabel?: string;
      tagline?: string;
      description?: string;
      safetyNotes?: string;
      trainAccess?: string;
    };
    ja?: {
      name?: string;
      regionLabel?: string;
      tagline?: string;
      description?: string;
      safetyNotes?: string;
      trainAccess?: string;
    };
  };
  /** One whose distanceKm is unchanged keeps its position, also on a new line */
  highlights?: {
    distanceKm: number;
    en: HighlightTexts;
    ja: HighlightTexts;
  }[];
  areas?: Prefecture[];
  tags?: RouteTag[];
  /** 1 is January */
  bestMonths?: number[];
  line?: RouteSource;
  /** Without line: replaces an overview by its trace on roads */
  shouldTrace?: boolean;
  /** Answers 409 unless it is the current lineHash */
  expectedLineHash?: string;
  /** true sets checkedAt to now. Without it, a new line clears it */
  isChecked?: boolean;
  /** The published distance. Used for an overview only */
  distanceKm?: number;
  /** Used for an overview, and for a line without elevations */
  elevationGainM?: number | null;
};
export type TraceRequest = {
  /** The published distance. Used for an overview only */
  distanceKm?: number;
};
export type ExclusionReason =
  "virtual" | "ebike" | "too_short" | "rider_choice";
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
  /** 0 unless isClimbingKnown */
  elevationGainM: number;
  isClimbingKnown: boolean;
  avgSpeedKmh: number;
  /** Travelled by train or car, and left out of every total */
  vehicleDistanceKm: number;
  thumbnailPolyline: string | null;
  isExcludedFromMatching: boolean;
  exclusionReason: ExclusionReason | null;
};
export type ChallengeChange = {
  id: string;
  title: string;
  kind: "sprint" | "rally" | "route";
  month: string;
  metric: "distance" | "time" | "elevation" | "rides";
  /** In km, seconds, metres or rides. For a route challenge, a percentage of the route */
  target: number;
  points: number;
  difficulty: number;
  routeId: string | null;
  routeName: string | null;
  /** The illustration of a route challenge's route */
  cover:
    | (
        | "climb"
        | "coast"
        | "lake"
        | "river"
        | "island"
        | "arakawa"
        | "awaichi"
        | "biwaichi"
        | "fuji-subaru-line"
        | "fujiichi"
        | "hamaichi"
        | "ishigaki-west-loop"
        | "lake-yamanaka"
        | "miura-peninsula"
        | "norikura-echo-line"
        | "ring-ring-road"
        | "sakurajima-loop"
        | "shimanami-kaido"
        | "tamagawa"
        | "tokapuchi-400"
        | "tottori-uminami-road"
        | "toyama-bay"
        | "yabitsu-pass"
      )
    | null;
  progress: {
    /** In km, seconds, metres or rides. For a route challenge, a percentage of the route */
    value: number;
    completedAt: string | null;
    awarded: boolean;
  };
  previousValue: number;
  isNewlyCompleted: boolean;
};
export type BattleChange = {
  metric: "distance" | "elevation" | "time";
  /** Whichever of the two riders is not the caller */
  rivalId: string;
  /** Null for a deleted account or a hidden rival */
  rivalName: string | null;
  battleId: string;
  /** In km, m or s, by metric */
  previousValue: number;
  /** In km, m or s, by metric */
  value: number;
  /** In km, m or s, by metric */
  rivalValue: number;
};
export type RiderProgress = {
  fitness: {
    previousSpeedKmh: number | null;
    speedKmh: number | null;
  };
  challenges: ChallengeChange[];
  battles: BattleChange[];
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
  /** 0 unless isClimbingKnown */
  elevationGainM: number;
  isClimbingKnown: boolean;
  avgSpeedKmh: number;
  /** Travelled by train or car, and left out of every total */
  vehicleDistanceKm: number;
  thumbnailPolyline: string | null;
  isExcludedFromMatching: boolean;
  exclusionReason: ExclusionReason | null;
  /** Except for `created`, the activity has the id of the one that it replaced */
  outcome:
    "created" | "refreshed" | "replaced_fragment" | "replaced_manual_entry";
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
  /** The first and last time of each other sport's session in the file */
  omittedTimesMs?: number[];
  /** For a manual entry of the same day within 10% in distance: `ask` answers 409 MANUAL_ENTRY_MATCH, and `keep`, the default, stores both */
  onManualMatch?: "ask" | "replace" | "keep";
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
  /** 0 unless isClimbingKnown */
  elevationGainM: number;
  isClimbingKnown: boolean;
  avgSpeedKmh: number;
  /** Travelled by train or car, and left out of every total */
  vehicleDistanceKm: number;
  thumbnailPolyline: string | null;
  isExcludedFromMatching: boolean;
  exclusionReason: ExclusionReason | null;
  trackPolyline: string | null;
  /** The steps of trackPolyline that were not ridden, as on a train */
  straightRanges: {
    startIndex: number;
    endIndex: number;
    isGap: true;
  }[];
  /** Metres, evenly spaced along the track */
  elevationProfile: number[] | null;
};
export type UpdatedActivity = {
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
  /** 0 unless isClimbingKnown */
  elevationGainM: number;
  isClimbingKnown: boolean;
  avgSpeedKmh: number;
  /** Travelled by train or car, and left out of every total */
  vehicleDistanceKm: number;
  thumbnailPolyline: string | null;
  isExcludedFromMatching: boolean;
  exclusionReason: ExclusionReason | null;
  trackPolyline: string | null;
  /** The steps of trackPolyline that were not ridden, as on a train */
  straightRanges: {
    startIndex: number;
    endIndex: number;
    isGap: true;
  }[];
  /** Metres, evenly spaced along the track */
  elevationProfile: number[] | null;
  progress?: RiderProgress;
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
  /** Also null when no activity has elevations */
  typicalElevationM: number | null;
  /** 0 is Sunday */
  preferredDays: number[];
  preferredStartHour: number | null;
  ridesLast28d: number;
  flatSpeedKmh: number | null;
  paceRange: PaceRange | null;
  updatedAt: string | null;
  /** Why no activity counts for matching, latest first; empty while one does */
  exclusionReasons: ExclusionReason[];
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
export type RideTag = "no_drop" | "beginners" | "women";
export type RideEffort = {
  /** Of the middle of the band, converted to a flat speed */
  pace: "relaxed" | "steady" | "brisk" | "fast";
  terrain: ("flat" | "rolling" | "hilly" | "mountainous") | null;
  movingTimeS: number;
};
export type ScorePart = {
  points: number;
  maxPoints: number;
};
export type RideFit = {
  /** Up to 60 */
  pacePenalty: number;
  /** Up to 25 */
  distancePenalty: number;
  /** 0 or 15 */
  dayPenalty: number;
  /** Their points sum to fitScore */
  scoreParts: {
    pace: ScorePart;
    distance: ScorePart;
    day: ScorePart;
  };
  /** Between riderSpeedKmh and the middle of the band */
  paceDifferencePercent: number;
  riderSpeedKmh: number;
  typicalDistanceKm: number;
  isPreferredDay: boolean;
  /** fitScore is under the threshold of recommendations */
  isLowScore: boolean;
  /** The forecast is under the band on this steep route, and would not be on a flat one */
  isSlowedByClimbing: boolean;
};
export type PaceStatus =
  "above_band" | "in_band" | "below_band" | "far_below_band";
export type Verdict = "good_match" | "easy" | "stretch" | "too_hard";
export type VerdictReason = {
  kind:
    | "pace_within"
    | "expected_speed"
    | "faster_than_rider"
    | "slowed_by_climbing"
    | "over_longest_distance"
    | "over_typical_distance"
    | "over_most_climbing"
    | "over_typical_climbing";
  /** Percent for pace_within; the forecast in km/h for expected_speed and slowed_by_climbing; otherwise the difference in km/h, km or m */
  value: number;
};
export type RecentRides = {
  maxDistanceKm: number;
  maxElevationGainM: number;
  /** After a break, the two values are medians */
  isTypical: boolean;
  isDistanceWellBeyond: boolean;
  isClimbingWellBeyond: boolean;
};
export type OrganiserRecord = {
  /** Rides that started with at least one other rider */
  ledRideCount: number;
  /** Of the pace ratings, from 0 to 1 in steps of 0.1. Null until there are five */
  asAdvertisedShare: number | null;
};
export type Announcement = {
  id: string;
  text: string;
  postedAt: string;
};
export type WeatherCall = {
  status: "pending" | "confirmed";
  dueAt: string;
  confirmedAt: string | null;
};
export type DescribedRoute = {
  id: string;
  name: string;
  curated: boolean;
  distanceKm: number;
  elevationGainM: number | null;
  difficulty: number;
  thumbnailPolyline: string;
  cover: RouteCover | null;
  /** Joins named waypoints, and has published totals */
  isOverview: boolean;
  hasStraightLines: boolean;
  ownerId: string | null;
  sourceRouteId: string | null;
  regionCountry: string;
  /** The safety notes of a curated route */
  notes: string;
  polyline: string;
  /** Metres, at evenly spaced distances */
  elevationProfile: number[] | null;
  /** The runs of points in polyline that do not follow a road */
  straightRanges: {
    startIndex: number;
    endIndex: number;
    /** Not ridden, as on a ferry, and not in the totals */
    isGap?: boolean;
  }[];
  /** The line is derived from OpenStreetMap, and must credit it */
  hasOsmData: boolean;
  /** Null when unknown, as for a file */
  hasOneWayRoads: boolean | null;
  /** The ride's organiser has deleted their account, and the line is only its meeting point */
  isLineErased: boolean;
  /** Follows its source backward, on roads that may be one-way */
  mayOpposeOneWayRoads: boolean;
  waypoints: {
    lat: number;
    lon: number;
    elevationM?: number;
    names?: {
      en: string;
      ja: string;
    };
  }[];
  shape: RouteShape;
  /** Of the curated route that this route is, or was copied from */
  advice: {
    safetyNotes: string;
    trainAccess: string;
  } | null;
};
export type StopKind = "regroup" | "food" | "sight";
export type RideStop = {
  kind: StopKind;
  name: string;
  distanceKm: number;
  durationMinutes: number;
};
export type RideTimeline = {
  meetAt: string;
  stops: {
    kind: StopKind;
    name: string;
    distanceKm: number;
    durationMinutes: number;
    lat: number;
    lon: number;
    arrivalAt: string;
  }[];
  /** At the middle of the pace band, as is each arrivalAt */
  finishAt: string;
  earliestFinishAt: string;
  latestFinishAt: string;
  /** Null when the ride ends at its meeting point */
  finishLabel: string | null;
};
export type BringItem =
  | "helmet"
  | "lights"
  | "spare_tube"
  | "cash"
  | "snacks"
  | "warm_layer"
  | "lock"
  | "train_bag";
export type RideDetail = {
  id: string;
  organiserId: string;
  organiserName: string;
  title: string;
  startAt: string;
  /** The latestFinishAt of the ride's timeline */
  expectedEndAt: string;
  timeZone: string;
  meetLat: number;
  meetLon: number;
  meetLabel: string;
  distanceFromRiderKm: number;
  /** What distanceFromRiderKm is measured from. For an area or a country, its center */
  distanceOrigin: "position" | "home_town" | "area" | "country";
  routeId: string;
  distanceKm: number;
  elevationGainM: number | null;
  thumbnailPolyline: string;
  cover: RouteCover | null;
  paceMinKmh: number;
  paceMaxKmh: number;
  capacity: number;
  joinedCount: number;
  /** Joined riders, the organiser first. A summary has the first four */
  participants: {
    userId: string;
    displayName: string;
    /** For getPhoto. Null without a photo */
    photoId: string | null;
  }[];
  visibility: "public" | "friends";
  tags: RideTag[];
  /** False once its series has ended */
  isWeekly: boolean;
  effort: RideEffort;
  status: "open" | "full" | "cancelled" | "done";
  /** Increases with every edit, announcement and weather decision */
  revision: number;
  /** Increases when a chat message is sent or removed; null unless the rider has joined */
  chatRevision: number | null;
  fitScore: number | null;
  fit: RideFit | null;
  expectedPace: ExpectedPace | null;
  paceStatus: PaceStatus | null;
  verdict: Verdict | null;
  verdictReason: VerdictReason | null;
  recentRides: RecentRides | null;
  /** Another ride that the rider has joined, and that overlaps this one in time */
  clash: {
    rideId: string;
    title: string;
  } | null;
  isOrganiser: boolean;
  participantState: ("invited" | "joined" | "left") | null;
  canJoin: boolean;
  joinRefusalCode:
    | (
        | "RIDE_CANCELLED"
        | "RIDE_STARTED"
        | "ALREADY_JOINED"
        | "REMOVED_FROM_RIDE"
        | "RIDE_FULL"
      )
    | null;
  organiserRecord: OrganiserRecord;
  /** The latest. Null on a cancelled ride */
  announcement: Announcement | null;
  canAnnounce: boolean;
  /** How long before startAt the organiser decides on the weather. Null for no call */
  weatherCallLeadMinutes: number | null;
  /** Null once the ride starts or is cancelled */
  weatherCall: WeatherCall | null;
  /** From then until expectedEndAt, Home leads with it */
  rideDayStartAt: string;
  /** The rider had joined, and expectedEndAt has passed */
  hasResult: boolean;
  description: string;
  route: DescribedRoute;
  /** In riding order */
  stops: RideStop[];
  timeline: RideTimeline;
  bring: BringItem[];
  /** Until a weekly ride starts: the start of the ride that is published then */
  nextStartAt: string | null;
  hasSeatAlert: boolean;
  /** For the organiser: the riders with a seat alert */
  waitingCount: number | null;
  cancellationReason: string | null;
  /** With canManage: the riders that cancelling notifies, for each RideScope */
  cancellationRecipientCounts: {
    ride: number;
    series: number;
  } | null;
  /** From the public pace ranges of the other joined riders, ascending. Empty with fewer than three */
  otherRiderSpeedsKmh: number[];
  /** A web page that anyone can read. Null for a friends-only ride, and until shareRide for a ride from 1.1.0 or earlier */
  shareUrl: string | null;
  canLeave: boolean;
  canChat: boolean;
  /** Edit, invite, remove and cancel */
  canManage: boolean;
  /** For the organiser of a public ride, once riders have been notified: the matchCount of RideAudience, or 0 when that is null. Never the number sent */
  notifiedCount: number | null;
};
export type NewRide = {
  title: string;
  description?: string;
  startAt: string;
  meetLat: number;
  meetLon: number;
  meetLabel: string;
  routeId: string;
  paceMinKmh: number;
  paceMaxKmh: number;
  /** The organiser included */
  capacity: number;
  visibility: "public" | "friends";
  stops?: {
    kind: StopKind;
    name: string;
    /** Along the route */
    distanceKm: number;
    durationMinutes: number;
  }[];
  tags?: RideTag[];
  bring?: BringItem[];
  /** How long before startAt the organiser decides on the weather. Null for no call */
  weatherCallLeadMinutes?: number | null;
  /** Publishes the next week's ride at this one's start */
  isWeekly?: boolean;
  /** Generated by the client. An id in use answers 409 RIDE_ALREADY_PUBLISHED */
  id?: string;
  inviteeIds?: string[];
};
export type RideSummary = {
  id: string;
  organiserId: string;
  organiserName: string;
  title: string;
  startAt: string;
  /** The latestFinishAt of the ride's timeline */
  expectedEndAt: string;
  timeZone: string;
  meetLat: number;
  meetLon: number;
  meetLabel: string;
  distanceFromRiderKm: number;
  /** What distanceFromRiderKm is measured from. For an area or a country, its center */
  distanceOrigin: "position" | "home_town" | "area" | "country";
  routeId: string;
  distanceKm: number;
  elevationGainM: number | null;
  thumbnailPolyline: string;
  cover: RouteCover | null;
  paceMinKmh: number;
  paceMaxKmh: number;
  capacity: number;
  joinedCount: number;
  /** Joined riders, the organiser first. A summary has the first four */
  participants: {
    userId: string;
    displayName: string;
    /** For getPhoto. Null without a photo */
    photoId: string | null;
  }[];
  visibility: "public" | "friends";
  tags: RideTag[];
  /** False once its series has ended */
  isWeekly: boolean;
  effort: RideEffort;
  status: "open" | "full" | "cancelled" | "done";
  /** Increases with every edit, announcement and weather decision */
  revision: number;
  /** Increases when a chat message is sent or removed; null unless the rider has joined */
  chatRevision: number | null;
  fitScore: number | null;
  fit: RideFit | null;
  expectedPace: ExpectedPace | null;
  paceStatus: PaceStatus | null;
  verdict: Verdict | null;
  verdictReason: VerdictReason | null;
  recentRides: RecentRides | null;
  /** Another ride that the rider has joined, and that overlaps this one in time */
  clash: {
    rideId: string;
    title: string;
  } | null;
  isOrganiser: boolean;
  participantState: ("invited" | "joined" | "left") | null;
  canJoin: boolean;
  joinRefusalCode:
    | (
        | "RIDE_CANCELLED"
        | "RIDE_STARTED"
        | "ALREADY_JOINED"
        | "REMOVED_FROM_RIDE"
        | "RIDE_FULL"
      )
    | null;
};
export type RideSearchPage = {
  items: RideSummary[];
  nextCursor: string | null;
  /** On an empty first page: the nearest ride that passes every filter but the area */
  nearestRideDistanceKm: number | null;
};
export type RideScope = "ride" | "series";
export type RideChanges = {
  title?: string;
  description?: string;
  startAt?: string;
  meetLat?: number;
  meetLon?: number;
  meetLabel?: string;
  routeId?: string;
  paceMinKmh?: number;
  paceMaxKmh?: number;
  /** The organiser included */
  capacity?: number;
  visibility?: "public" | "friends";
  /** Required when the route of a ride that has stops is replaced */
  stops?: {
    kind: StopKind;
    name: string;
    /** Along the route */
    distanceKm: number;
    durationMinutes: number;
  }[];
  tags?: RideTag[];
  bring?: BringItem[];
  /** How long before startAt the organiser decides on the weather. Null for no call */
  weatherCallLeadMinutes?: number | null;
  /** Publishes the next week's ride at this one's start */
  isWeekly?: boolean;
  scope?: RideScope;
};
export type RideCancellation = {
  reason?: string;
  scope?: RideScope;
};
export type NewAnnouncement = {
  text: string;
};
export type RideInvitations = {
  inviteeIds: string[];
};
export type SharedRide = {
  rideId: string;
};
export type RideParticipant = {
  userId: string;
  displayName: string;
  /** For getPhoto. Null without a photo */
  photoId: string | null;
  areaName: string | null;
  paceRange: PaceRange | null;
  state: "invited" | "joined" | "declined";
  joinedAt: string | null;
  isOrganiser: boolean;
  canRemove: boolean;
  canInviteAgain: boolean;
};
export type RideParticipantPage = {
  items: RideParticipant[];
  nextCursor: string | null;
  /** The joined riders whom a block omits from items */
  hiddenCount: number;
};
export type Attendance = "unanswered" | "rode" | "absent";
export type RideCompanion = {
  userId: string;
  displayName: string;
  /** For getPhoto. Null without a photo */
  photoId: string | null;
  areaName: string | null;
  paceRange: PaceRange | null;
  relationship:
    | "none"
    | "request_sent"
    | "request_received"
    | "request_declined"
    | "friends";
  friendshipId: string | null;
  isOrganiser: boolean;
  /** Up to and including this ride */
  commonRideCount: number;
};
export type RideResult = {
  attendance: Attendance;
  /** The rider's activity that overlaps the ride for longest */
  activity: {
    id: string;
    distanceKm: number;
    avgSpeedKmh: number;
  } | null;
  /** The forecast as of the start */
  expectedPace: ExpectedPace | null;
  comparison: ("on_forecast" | "in_range" | "faster" | "slower") | null;
  canRatePace: boolean;
  hasRatedPace: boolean;
  /** For the organiser, over all of their rides. Updated five ratings at a time */
  paceRatingCounts: {
    slower: number;
    as_advertised: number;
    faster: number;
  } | null;
  /** The other joined riders */
  companions: RideCompanion[];
  /** The organiser's next ride */
  nextRide: RideSummary | null;
};
export type AttendanceAnswer = {
  isAbsent: boolean;
};
export type PaceRating = {
  rating: "slower" | "as_advertised" | "faster";
};
export type RecommendationPage = {
  items: RideSummary[];
  nextCursor: string | null;
  /** On the first page: the ride to lead with. Never too_hard, a clash or declined */
  hero: {
    id: string;
    organiserId: string;
    organiserName: string;
    title: string;
    startAt: string;
    /** The latestFinishAt of the ride's timeline */
    expectedEndAt: string;
    timeZone: string;
    meetLat: number;
    meetLon: number;
    meetLabel: string;
    distanceFromRiderKm: number;
    /** What distanceFromRiderKm is measured from. For an area or a country, its center */
    distanceOrigin: "position" | "home_town" | "area" | "country";
    routeId: string;
    distanceKm: number;
    elevationGainM: number | null;
    thumbnailPolyline: string;
    cover: RouteCover | null;
    paceMinKmh: number;
    paceMaxKmh: number;
    capacity: number;
    joinedCount: number;
    /** Joined riders, the organiser first. A summary has the first four */
    participants: {
      userId: string;
      displayName: string;
      /** For getPhoto. Null without a photo */
      photoId: string | null;
    }[];
    visibility: "public" | "friends";
    tags: RideTag[];
    /** False once its series has ended */
    isWeekly: boolean;
    effort: RideEffort;
    status: "open" | "full" | "cancelled" | "done";
    /** Increases with every edit, announcement and weather decision */
    revision: number;
    /** Increases when a chat message is sent or removed; null unless the rider has joined */
    chatRevision: number | null;
    fitScore: number | null;
    fit: RideFit | null;
    expectedPace: ExpectedPace | null;
    paceStatus: PaceStatus | null;
    verdict: Verdict | null;
    verdictReason: VerdictReason | null;
    recentRides: RecentRides | null;
    /** Another ride that the rider has joined, and that overlaps this one in time */
    clash: {
      rideId: string;
      title: string;
    } | null;
    isOrganiser: boolean;
    participantState: ("invited" | "joined" | "left") | null;
    canJoin: boolean;
    joinRefusalCode:
      | (
          | "RIDE_CANCELLED"
          | "RIDE_STARTED"
          | "ALREADY_JOINED"
          | "REMOVED_FROM_RIDE"
          | "RIDE_FULL"
        )
      | null;
    polyline: string;
  } | null;
  /** The full line of the first page's first ride */
  heroPolyline: string | null;
  emptyReason: ("no_activities" | "outside_radius" | "no_matches") | null;
  /** With outside_radius, of the nearest match; with no_matches, of any joinable ride */
  nearestRideDistanceKm: number | null;
  /** The rider is back from a break */
  isPaceEased: boolean;
};
export type RidePins = {
  items: {
    id: string;
    meetLat: number;
    meetLon: number;
    fitScore: number | null;
  }[];
  /** Later rides match too, and are left out */
  isTruncated: boolean;
  /** On an empty first page: the nearest ride that passes every filter but the area */
  nearestRideDistanceKm: number | null;
};
export type RidePage = {
  items: RideSummary[];
  nextCursor: string | null;
};
export type RidePaceSuggestion = {
  expectedPace: ExpectedPace | null;
  paceMinKmh: number;
  paceMaxKmh: number;
};
export type StopSuggestions = {
  items: {
    kind: StopKind;
    /** Of a highlight. Null for the top of a climb */
    name: string | null;
    distanceKm: number;
  }[];
};
export type RideTimes = {
  meetAt: string;
  stops: {
    kind: StopKind;
    name: string;
    distanceKm: number;
    durationMinutes: number;
    lat: number;
    lon: number;
    arrivalAt: string;
  }[];
  /** At the middle of the pace band, as is each arrivalAt */
  finishAt: string;
  earliestFinishAt: string;
  latestFinishAt: string;
};
export type RideTimesRequest = {
  routeId: string;
  startAt: string;
  paceMinKmh: number;
  paceMaxKmh: number;
  stops?: {
    kind: StopKind;
    name: string;
    /** Along the route */
    distanceKm: number;
    durationMinutes: number;
  }[];
};
export type RideAudience = {
  /** Nearby riders by speed on the route, from rounded counts. Empty with fewer than five */
  bins: {
    minKmh: number;
    maxKmh: number;
    riderCount: number;
  }[];
  /** A rounded estimate, 5 or more. Null when it is smaller */
  matchCount: number | null;
};
export type InviteeCandidate = {
  userId: string;
  displayName: string;
  /** For getPhoto. Null without a photo */
  photoId: string | null;
  areaName: string | null;
  paceRange: PaceRange | null;
  /** From paceRange, not from a forecast */
  paceStatus: PaceStatus | null;
  isFriend: boolean;
  /** Joined previousRideId */
  isPreviousRider: boolean;
  /** Declined rideId. A second invitation leaves remainingInvitationCount unchanged */
  hasDeclined: boolean;
};
export type InviteeCandidatePage = {
  items: InviteeCandidate[];
  nextCursor: string | null;
  remainingInvitationCount: number;
};
export type RiderSummary = {
  userId: string;
  displayName: string;
  /** For getPhoto. Null without a photo */
  photoId: string | null;
  areaName: string | null;
  paceRange: PaceRange | null;
  relationship:
    | "none"
    | "request_sent"
    | "request_received"
    | "request_declined"
    | "friends";
  friendshipId: string | null;
};
export type RiderSearchResult = {
  items: RiderSummary[];
  nextCursor: string | null;
  isTruncated: boolean;
};
export type SimilarRider = {
  userId: string;
  displayName: string;
  /** For getPhoto. Null without a photo */
  photoId: string | null;
  areaName: string | null;
  paceRange: PaceRange | null;
  relationship:
    | "none"
    | "request_sent"
    | "request_received"
    | "request_declined"
    | "friends";
  friendshipId: string | null;
  reasons: (
    | "same_pace"
    | "slightly_faster"
    | "slightly_slower"
    | "similar_habits"
    | "same_area"
  )[];
};
export type SimilarRiderList = {
  items: SimilarRider[];
  nextCursor: string | null;
  emptyReason: ("no_activities" | "no_area" | "no_matches") | null;
};
export type CommonRide = {
  id: string;
  title: string;
  startAt: string;
  timeZone: string;
  thumbnailPolyline: string;
  cover: RouteCover | null;
};
export type RiderDetail = {
  userId: string;
  displayName: string;
  /** For getPhoto. Null without a photo */
  photoId: string | null;
  areaName: string | null;
  paceRange: PaceRange | null;
  relationship:
    | "none"
    | "request_sent"
    | "request_received"
    | "request_declined"
    | "friends";
  friendshipId: string | null;
  introduction: string;
  /** "YYYY-MM" */
  memberSince: string;
  organiserRecord: OrganiserRecord;
  /** The next three that the rider organises */
  nextRides: RideSummary[];
  isViewer: boolean;
  viewerPaceRange: PaceRange | null;
  pointsEarnedTotal: number;
  commonRideCount: number;
  commonRides: CommonRide[];
};
export type Photo = {
  /** A square JPEG */
  dataUri: string;
};
export type FriendPage = {
  items: RiderSummary[];
  nextCursor: string | null;
  totalCount: number;
};
export type FriendRequestPage = {
  items: RiderSummary[];
  nextCursor: string | null;
};
export type Friendship = {
  id: string;
  requesterId: string;
  addresseeId: string;
  status: "pending" | "accepted" | "declined";
  createdAt: string;
  answeredAt: string | null;
};
export type NewFriendship = {
  addresseeId: string;
};
export type BlockedRider = {
  userId: string;
  displayName: string;
  blockedAt: string;
};
export type BlockedRiderPage = {
  items: BlockedRider[];
  nextCursor: string | null;
};
export type ReportReceipt = {
  id: string;
};
export type NewReport = {
  subjectType:
    "rider" | "photo" | "introduction" | "ride" | "message" | "announcement";
  /** For a photo or an introduction, the rider's id */
  subjectId: string;
  reason: "harassment" | "offensive" | "spam" | "unsafe" | "other";
  comment?: string;
};
export type Report = {
  id: string;
  subjectType:
    "rider" | "photo" | "introduction" | "ride" | "message" | "announcement";
  subjectId: string;
  /** The subject's text at the time of the report */
  content: string;
  photo: Photo | null;
  reason: "harassment" | "offensive" | "spam" | "unsafe" | "other";
  comment: string;
  createdAt: string;
  reporterName: string | null;
  authorId: string;
  authorName: string;
  authorReportCount: number;
  /** False once a name, photo or introduction has changed */
  canRemoveContent: boolean;
  canSuspend: boolean;
  resolution: ("dismissed" | "content_removed" | "suspended") | null;
  resolverName: string | null;
  resolvedAt: string | null;
};
export type ReportPage = {
  items: Report[];
  nextCursor: string | null;
};
export type ReportDecision = {
  resolution: "dismissed" | "content_removed" | "suspended";
};
export type Suspension = {
  userId: string;
  displayName: string;
  suspendedAt: string;
};
export type SuspensionPage = {
  items: Suspension[];
  nextCursor: string | null;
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
  /** For getPhoto. Null without a photo */
  senderPhotoId: string | null;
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
export type ClosedChatPage = {
  items: {
    rideId: string;
    lastSentAt: string;
  }[];
  nextCursor: string | null;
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
    | "seatAlerts"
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
  /** Also mails rideMatches. Setting it sets rideMatches; clearing rideMatches clears it */
  rideMatchMail: boolean;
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
  /** Also mails rideMatches. Setting it sets rideMatches; clearing rideMatches clears it */
  rideMatchMail?: boolean;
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
export type Challenge = {
  id: string;
  title: string;
  kind: "sprint" | "rally" | "route";
  month: string;
  metric: "distance" | "time" | "elevation" | "rides";
  /** In km, seconds, metres or rides. For a route challenge, a percentage of the route */
  target: number;
  points: number;
  difficulty: number;
  routeId: string | null;
  routeName: string | null;
  /** The illustration of a route challenge's route */
  cover:
    | (
        | "climb"
        | "coast"
        | "lake"
        | "river"
        | "island"
        | "arakawa"
        | "awaichi"
        | "biwaichi"
        | "fuji-subaru-line"
        | "fujiichi"
        | "hamaichi"
        | "ishigaki-west-loop"
        | "lake-yamanaka"
        | "miura-peninsula"
        | "norikura-echo-line"
        | "ring-ring-road"
        | "sakurajima-loop"
        | "shimanami-kaido"
        | "tamagawa"
        | "tokapuchi-400"
        | "tottori-uminami-road"
        | "toyama-bay"
        | "yabitsu-pass"
      )
    | null;
  progress: {
    /** In km, seconds, metres or rides. For a route challenge, a percentage of the route */
    value: number;
    completedAt: string | null;
    awarded: boolean;
  };
};
export type ChallengeList = {
  items: Challenge[];
  nextCursor: string | null;
  /** The current month in the rider's time zone */
  month: string;
  /** 0 on the last day */
  daysLeft: number;
  /** The previous month, while it still accepts activities */
  lateEntry: {
    month: string;
    closesAt: string;
  } | null;
};
export type ChallengeDetail = {
  id: string;
  title: string;
  kind: "sprint" | "rally" | "route";
  month: string;
  metric: "distance" | "time" | "elevation" | "rides";
  /** In km, seconds, metres or rides. For a route challenge, a percentage of the route */
  target: number;
  points: number;
  difficulty: number;
  routeId: string | null;
  routeName: string | null;
  /** The illustration of a route challenge's route */
  cover:
    | (
        | "climb"
        | "coast"
        | "lake"
        | "river"
        | "island"
        | "arakawa"
        | "awaichi"
        | "biwaichi"
        | "fuji-subaru-line"
        | "fujiichi"
        | "hamaichi"
        | "ishigaki-west-loop"
        | "lake-yamanaka"
        | "miura-peninsula"
        | "norikura-echo-line"
        | "ring-ring-road"
        | "sakurajima-loop"
        | "shimanami-kaido"
        | "tamagawa"
        | "tokapuchi-400"
        | "tottori-uminami-road"
        | "toyama-bay"
        | "yabitsu-pass"
      )
    | null;
  progress: {
    /** In km, seconds, metres or rides. For a route challenge, a percentage of the route */
    value: number;
    completedAt: string | null;
    awarded: boolean;
  };
  basePoints: number;
  /** Null once the month has ended */
  daysLeft: number | null;
  /** Set while the ended month still accepts activities */
  lateEntry: {
    month: string;
    closesAt: string;
  } | null;
  /** The activities that count, oldest first */
  activities: {
    id: string;
    startedAt: string;
    timeZone: string;
    distanceKm: number;
    movingTimeS: number;
    elevationGainM: number;
    thumbnailPolyline: string | null;
    /** In km, seconds, metres or rides. For a route challenge, a percentage of the route */
    value: number;
  }[];
  route: {
    distanceKm: number;
    elevationGainM: number | null;
    /** Whether the curated route can still be opened */
    isPublished: boolean;
    polyline: string;
    /** The points of polyline that the best attempt did not cover */
    missedRanges: {
      startIndex: number;
      endIndex: number;
    }[];
  } | null;
};
export type BadgePage = {
  items: Challenge[];
  nextCursor: string | null;
  badgeCount: number;
  pointsTotal: number;
};
export type AdminChallenge = {
  id: string;
  title: string;
  kind: "sprint" | "rally" | "route";
  month: string;
  metric: "distance" | "time" | "elevation" | "rides";
  /** In km, seconds, metres or rides. For a route challenge, a percentage of the route */
  target: number;
  points: number;
  difficulty: number;
  routeId: string | null;
  routeName: string | null;
  /** The illustration of a route challenge's route */
  cover:
    | (
        | "climb"
        | "coast"
        | "lake"
        | "river"
        | "island"
        | "arakawa"
        | "awaichi"
        | "biwaichi"
        | "fuji-subaru-line"
        | "fujiichi"
        | "hamaichi"
        | "ishigaki-west-loop"
        | "lake-yamanaka"
        | "miura-peninsula"
        | "norikura-echo-line"
        | "ring-ring-road"
        | "sakurajima-loop"
        | "shimanami-kaido"
        | "tamagawa"
        | "tokapuchi-400"
        | "tottori-uminami-road"
        | "toyama-bay"
        | "yabitsu-pass"
      )
    | null;
  titleJa: string | null;
  routeNameJa: string | null;
  basePoints: number;
  repeatsMonthly: boolean;
  awardCount: number;
  /** Whether awardCount is only a lower bound */
  isAwardCountCapped: boolean;
  /** Only the titles and repeatsMonthly can change */
  isFrozen: boolean;
};
export type NewChallenge = {
  title: string;
  titleJa?: string | null;
  kind: "sprint" | "rally" | "route";
  month: string;
  /** Required, except for a route challenge */
  metric?: "distance" | "time" | "elevation" | "rides";
  /** Required along with metric */
  target?: number;
  /** For a route challenge: a published exact curated route */
  routeId?: string | null;
  basePoints: number;
  /** 1 by default, or else the route's */
  difficulty?: number;
  /** Applies to its copies in other months too */
  repeatsMonthly?: boolean;
};
export type CopiedChallenges = {
  copiedCount: number;
  skippedCount: number;
};
export type ChallengeChanges = {
  title?: string;
  titleJa?: string | null;
  kind?: "sprint" | "rally" | "route";
  month?: string;
  /** Required, except for a route challenge */
  metric?: "distance" | "time" | "elevation" | "rides";
  /** Required along with metric */
  target?: number;
  /** For a route challenge: a published exact curated route */
  routeId?: string | null;
  basePoints?: number;
  /** 1 by default, or else the route's */
  difficulty?: number;
  /** Applies to its copies in other months too */
  repeatsMonthly?: boolean;
};
export type Battle = {
  id: string;
  creatorId: string;
  opponentId: string;
  metric: "distance" | "elevation" | "time";
  isRecordedOnly: boolean;
  startAt: string;
  endAt: string;
  timeZone: string;
  stake: number;
  /** Both stakes */
  prize: number;
  status: "pending" | "active" | "declined" | "cancelled" | "finished";
  /** The rival's is null until Accept, and while isRivalHidden */
  creatorValue: number | null;
  /** The rival's is null until Accept, and while isRivalHidden */
  opponentValue: number | null;
  winnerId: string | null;
  /** When the battle is cancelled if it is still pending */
  expiresAt: string;
  closedAt: string | null;
  /** Whichever of the two riders is not the caller */
  rivalId: string;
  /** Null for a deleted account or a hidden rival */
  rivalName: string | null;
  /** For getPhoto. Null without a photo */
  rivalPhotoId: string | null;
  /** Either rider has blocked the other */
  isRivalHidden: boolean;
  /** In km, m or s, by metric */
  ownValue: number;
  /** The rival's is null until Accept, and while isRivalHidden */
  rivalValue: number | null;
  outcome:
    ("won" | "lost" | "tied" | "declined" | "cancelled" | "expired") | null;
  canDecline: boolean;
  canCancel: boolean;
};
export type BattleDetail = {
  id: string;
  creatorId: string;
  opponentId: string;
  metric: "distance" | "elevation" | "time";
  isRecordedOnly: boolean;
  startAt: string;
  endAt: string;
  timeZone: string;
  stake: number;
  /** Both stakes */
  prize: number;
  status: "pending" | "active" | "declined" | "cancelled" | "finished";
  /** The rival's is null until Accept, and while isRivalHidden */
  creatorValue: number | null;
  /** The rival's is null until Accept, and while isRivalHidden */
  opponentValue: number | null;
  winnerId: string | null;
  /** When the battle is cancelled if it is still pending */
  expiresAt: string;
  closedAt: string | null;
  /** Whichever of the two riders is not the caller */
  rivalId: string;
  /** Null for a deleted account or a hidden rival */
  rivalName: string | null;
  /** For getPhoto. Null without a photo */
  rivalPhotoId: string | null;
  /** Either rider has blocked the other */
  isRivalHidden: boolean;
  /** In km, m or s, by metric */
  ownValue: number;
  /** The rival's is null until Accept, and while isRivalHidden */
  rivalValue: number | null;
  outcome:
    ("won" | "lost" | "tied" | "declined" | "cancelled" | "expired") | null;
  canDecline: boolean;
  canCancel: boolean;
  dayCount: number;
  /** In km, m or s, by metric */
  ownManualValue: number;
  /** The running total on each day so far */
  ownDailyTotals: number[];
  /** The rival's is null until Accept, and while isRivalHidden */
  rivalManualValue: number | null;
  /** The running total on each day so far */
  rivalDailyTotals: number[];
  /** The points that the invitee lacks to accept */
  shortfall: number;
  /** Null once closed, unless the caller won */
  winRanking: ("ranked" | "uncertain" | "unranked") | null;
  /** For one rival in one month */
  maxRankedWinCount: number;
  canAccept: boolean;
  canRematch: boolean;
};
export type NewBattle = {
  opponentId: string;
  metric: "distance" | "elevation" | "time";
  startAt: string;
  endAt: string;
  stake: number;
  isRecordedOnly?: boolean;
};
export type BattlePreview = {
  /** Whether a win earns leaderboard points. "uncertain" depends on other open battles */
  winRanking: "ranked" | "uncertain" | "unranked";
  /** For one rival in one month */
  maxRankedWinCount: number;
};
export type LeaderboardRow = {
  /** Equal points share a rank */
  rank: number;
  userId: string;
  displayName: string;
  /** For getPhoto. Null without a photo */
  photoId: string | null;
  points: number;
};
export type Leaderboard = {
  items: LeaderboardRow[];
  nextCursor: string | null;
  /** "YYYY-MM", or null for all time */
  month: string | null;
  ownRow: LeaderboardRow;
};
export type PointsEntry = {
  id: string;
  delta: number;
  reason: "challenge" | "battle_hold" | "battle_release" | "battle_win";
  /** The challenge or the battle */
  refId: string;
  at: string;
  /** The part of delta that counts for the leaderboard */
  earnedPoints: number;
  challengeTitle: string | null;
  battle: {
    metric: "distance" | "elevation" | "time";
    /** Null for a deleted account or a hidden rival */
    rivalName: string | null;
    /** Either rider has blocked the other */
    isRivalHidden: boolean;
    outcome:
      ("won" | "lost" | "tied" | "declined" | "cancelled" | "expired") | null;
  } | null;
};
export type PointsHistory = {
  items: PointsEntry[];
  nextCursor: string | null;
  pointsBalance: number;
  pointsEarnedTotal: number;
  /** Staked in open battles */
  pointsHeld: number;
};
export type Home = {
  /** The next joined ride, from its rideDayStartAt until its expectedEndAt */
  rideDay: {
    ride: RideDetail;
    unreadMessageCount: number;
  } | null;
  /** An unanswered ride of the last week, or else one ridden in the last day */
  finishedRide: {
    ride: RideSummary;
    attendance: Attendance;
  } | null;
  recommendations: RecommendationPage;
  upcomingRides: RidePage;
  invitedRides: RidePage;
  pendingBattles: {
    items: Battle[];
    nextCursor: string | null;
    /** A new battle's prize is its stake times this */
    prizeMultiplier: number;
  };
  challenges: ChallengeList;
  similarRiders: SimilarRiderList;
  /** The nearest curated routes; empty with a recommended hero, and outside JP */
  nearbyRoutes: CuratedRouteSummary[];
  /** As in NotificationSettings; null with a recommended hero, or without an email address */
  rideMatchMail: boolean | null;
  /** As in FitnessProfile */
  exclusionReasons: ExclusionReason[];
};
