/**
 * The reads that stay available offline, by operation id, each with the number of distinct
 * responses to keep. Of a paged list, only the first page is kept.
 */
export const OFFLINE_RESPONSE_LIMITS = {
  getHome: 1,

  getFitnessProfile: 1,
  listActivities: 3,
  getActivity: 10,

  getRide: 80,
  getRideResult: 5,
  listRecommendations: 1,
  listRides: 12,
  listMyRides: 3,
  listRideParticipants: 10,

  // Up to 20 of them are bookmarked.
  getRoute: 40,
  listBookmarkedRoutes: 1,
  listCuratedRoutes: 6,
  listRoutes: 1,

  listChallenges: 2,
  getChallenge: 15,
  listBadges: 1,

  listBattles: 3,
  getBattle: 20,
  getLeaderboard: 4,
  getPointsHistory: 1,

  listFriends: 2,
  listFriendRequests: 2,
  listSimilarRiders: 1,
  getRider: 10,

  getChat: 60,
  listNotifications: 1,
  getUnreadCounts: 1,
  getNotificationSettings: 1,
};
