// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const API_CHECKSUM = 215948585;
export const OPERATIONS = {
  "getHealth": {
    "method": "get",
    "tag": "Health"
  },
  "createEmailCode": {
    "method": "post",
    "tag": "Auth"
  },
  "createSession": {
    "method": "post",
    "tag": "Auth"
  },
  "deleteSession": {
    "method": "delete",
    "tag": "Auth"
  },
  "getProfile": {
    "method": "get",
    "tag": "Profile"
  },
  "updateProfile": {
    "method": "patch",
    "tag": "Profile"
  },
  "deleteAccount": {
    "method": "delete",
    "tag": "Profile"
  },
  "updatePhoto": {
    "method": "put",
    "tag": "Profile"
  },
  "deletePhoto": {
    "method": "delete",
    "tag": "Profile"
  },
  "exportAccountData": {
    "method": "get",
    "tag": "Profile"
  },
  "listCountries": {
    "method": "get",
    "tag": "Regions"
  },
  "listAreas": {
    "method": "get",
    "tag": "Regions"
  },
  "searchLocations": {
    "method": "get",
    "tag": "Locations"
  },
  "getLocationLabel": {
    "method": "get",
    "tag": "Locations"
  },
  "createRoutePreview": {
    "method": "post",
    "tag": "Routes"
  },
  "previewRouteSource": {
    "method": "post",
    "tag": "Routes"
  },
  "createRoute": {
    "method": "post",
    "tag": "Routes"
  },
  "listRoutes": {
    "method": "get",
    "tag": "Routes"
  },
  "getRoute": {
    "method": "get",
    "tag": "Routes"
  },
  "updateRoute": {
    "method": "patch",
    "tag": "Routes"
  },
  "deleteRoute": {
    "method": "delete",
    "tag": "Routes"
  },
  "exportRouteGpx": {
    "method": "get",
    "tag": "Routes"
  },
  "createRouteVariant": {
    "method": "post",
    "tag": "Routes"
  },
  "listBookmarkedRoutes": {
    "method": "get",
    "tag": "Routes"
  },
  "bookmarkRoute": {
    "method": "put",
    "tag": "Routes"
  },
  "unbookmarkRoute": {
    "method": "delete",
    "tag": "Routes"
  },
  "listCuratedRoutes": {
    "method": "get",
    "tag": "CuratedRoutes"
  },
  "getCuratedRoute": {
    "method": "get",
    "tag": "CuratedRoutes"
  },
  "listAdminRoutes": {
    "method": "get",
    "tag": "CuratedRoutes"
  },
  "createCuratedRoute": {
    "method": "post",
    "tag": "CuratedRoutes"
  },
  "getAdminRoute": {
    "method": "get",
    "tag": "CuratedRoutes"
  },
  "updateCuratedRoute": {
    "method": "patch",
    "tag": "CuratedRoutes"
  },
  "deleteCuratedRoute": {
    "method": "delete",
    "tag": "CuratedRoutes"
  },
  "previewCuratedRouteTrace": {
    "method": "post",
    "tag": "CuratedRoutes"
  },
  "listActivities": {
    "method": "get",
    "tag": "Activities"
  },
  "createActivity": {
    "method": "post",
    "tag": "Activities"
  },
  "getActivity": {
    "method": "get",
    "tag": "Activities"
  },
  "updateActivity": {
    "method": "patch",
    "tag": "Activities"
  },
  "deleteActivity": {
    "method": "delete",
    "tag": "Activities"
  },
  "getFitnessProfile": {
    "method": "get",
    "tag": "Fitness"
  },
  "createRide": {
    "method": "post",
    "tag": "Rides"
  },
  "listRides": {
    "method": "get",
    "tag": "Rides"
  },
  "getRide": {
    "method": "get",
    "tag": "Rides"
  },
  "updateRide": {
    "method": "patch",
    "tag": "Rides"
  },
  "joinRide": {
    "method": "post",
    "tag": "Rides"
  },
  "leaveRide": {
    "method": "post",
    "tag": "Rides"
  },
  "requestSeatAlert": {
    "method": "put",
    "tag": "Rides"
  },
  "withdrawSeatAlert": {
    "method": "delete",
    "tag": "Rides"
  },
  "endRideSeries": {
    "method": "delete",
    "tag": "Rides"
  },
  "cancelRide": {
    "method": "post",
    "tag": "Rides"
  },
  "postRideAnnouncement": {
    "method": "post",
    "tag": "Rides"
  },
  "confirmRideWeather": {
    "method": "post",
    "tag": "Rides"
  },
  "inviteRiders": {
    "method": "post",
    "tag": "Rides"
  },
  "declineRideInvitation": {
    "method": "post",
    "tag": "Rides"
  },
  "shareRide": {
    "method": "post",
    "tag": "Rides"
  },
  "getSharedRide": {
    "method": "get",
    "tag": "Rides"
  },
  "listRideParticipants": {
    "method": "get",
    "tag": "Rides"
  },
  "removeRideParticipant": {
    "method": "delete",
    "tag": "Rides"
  },
  "exportRideGpx": {
    "method": "get",
    "tag": "Rides"
  },
  "exportRideCalendar": {
    "method": "get",
    "tag": "Rides"
  },
  "getRideResult": {
    "method": "get",
    "tag": "Rides"
  },
  "updateRideAttendance": {
    "method": "put",
    "tag": "Rides"
  },
  "rateRidePace": {
    "method": "post",
    "tag": "Rides"
  },
  "listRecommendations": {
    "method": "get",
    "tag": "Rides"
  },
  "listRidePins": {
    "method": "get",
    "tag": "Rides"
  },
  "listMyRides": {
    "method": "get",
    "tag": "Rides"
  },
  "getRidePaceSuggestion": {
    "method": "get",
    "tag": "Rides"
  },
  "listStopSuggestions": {
    "method": "get",
    "tag": "Rides"
  },
  "previewRideTimes": {
    "method": "post",
    "tag": "Rides"
  },
  "getRideAudience": {
    "method": "get",
    "tag": "Rides"
  },
  "listInviteeCandidates": {
    "method": "get",
    "tag": "Rides"
  },
  "previewRide": {
    "method": "post",
    "tag": "Rides"
  },
  "searchRiders": {
    "method": "get",
    "tag": "Riders"
  },
  "listSimilarRiders": {
    "method": "get",
    "tag": "Riders"
  },
  "getRider": {
    "method": "get",
    "tag": "Riders"
  },
  "getPhoto": {
    "method": "get",
    "tag": "Riders"
  },
  "listFriends": {
    "method": "get",
    "tag": "Friends"
  },
  "listFriendRequests": {
    "method": "get",
    "tag": "Friends"
  },
  "requestFriendship": {
    "method": "post",
    "tag": "Friends"
  },
  "acceptFriendRequest": {
    "method": "post",
    "tag": "Friends"
  },
  "declineFriendRequest": {
    "method": "post",
    "tag": "Friends"
  },
  "cancelFriendRequest": {
    "method": "post",
    "tag": "Friends"
  },
  "removeFriend": {
    "method": "delete",
    "tag": "Friends"
  },
  "listBlockedRiders": {
    "method": "get",
    "tag": "Friends"
  },
  "blockRider": {
    "method": "put",
    "tag": "Friends"
  },
  "unblockRider": {
    "method": "delete",
    "tag": "Friends"
  },
  "createReport": {
    "method": "post",
    "tag": "Moderation"
  },
  "listReports": {
    "method": "get",
    "tag": "Moderation"
  },
  "resolveReport": {
    "method": "post",
    "tag": "Moderation"
  },
  "listSuspensions": {
    "method": "get",
    "tag": "Moderation"
  },
  "liftSuspension": {
    "method": "delete",
    "tag": "Moderation"
  },
  "getChat": {
    "method": "get",
    "tag": "Chat"
  },
  "listChatMessages": {
    "method": "get",
    "tag": "Chat"
  },
  "markChatRead": {
    "method": "post",
    "tag": "Chat"
  },
  "listClosedChats": {
    "method": "get",
    "tag": "Chat"
  },
  "listNotifications": {
    "method": "get",
    "tag": "Notifications"
  },
  "getUnreadCounts": {
    "method": "get",
    "tag": "Notifications"
  },
  "markNotificationsRead": {
    "method": "post",
    "tag": "Notifications"
  },
  "getNotificationSettings": {
    "method": "get",
    "tag": "Notifications"
  },
  "updateNotificationSettings": {
    "method": "patch",
    "tag": "Notifications"
  },
  "listRideReminders": {
    "method": "get",
    "tag": "Rides"
  },
  "listChallenges": {
    "method": "get",
    "tag": "Challenges"
  },
  "getChallenge": {
    "method": "get",
    "tag": "Challenges"
  },
  "listBadges": {
    "method": "get",
    "tag": "Challenges"
  },
  "listAdminChallenges": {
    "method": "get",
    "tag": "Challenges"
  },
  "createChallenge": {
    "method": "post",
    "tag": "Challenges"
  },
  "copyChallenges": {
    "method": "post",
    "tag": "Challenges"
  },
  "getAdminChallenge": {
    "method": "get",
    "tag": "Challenges"
  },
  "updateChallenge": {
    "method": "patch",
    "tag": "Challenges"
  },
  "deleteChallenge": {
    "method": "delete",
    "tag": "Challenges"
  },
  "listBattles": {
    "method": "get",
    "tag": "Battles"
  },
  "createBattle": {
    "method": "post",
    "tag": "Battles"
  },
  "previewBattle": {
    "method": "get",
    "tag": "Battles"
  },
  "getBattle": {
    "method": "get",
    "tag": "Battles"
  },
  "acceptBattle": {
    "method": "post",
    "tag": "Battles"
  },
  "declineBattle": {
    "method": "post",
    "tag": "Battles"
  },
  "cancelBattle": {
    "method": "post",
    "tag": "Battles"
  },
  "getLeaderboard": {
    "method": "get",
    "tag": "Points"
  },
  "getPointsHistory": {
    "method": "get",
    "tag": "Points"
  },
  "getHome": {
    "method": "get",
    "tag": "Home"
  }
};
