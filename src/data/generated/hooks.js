// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { useScreenQuery } from '../useScreenQuery';
import { generatedApi } from './endpoints';

/**
 * Check that the server and its database answer
 * @param {import('./apiTypes').GetHealthApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetHealthApiResponse} & Record<string, any>}
 */
export const useGetHealthQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getHealth, args, options);

/** Mail a sign-in code */
export const useCreateEmailCodeMutation = options => generatedApi.endpoints.createEmailCode.useMutation(options);

/** Sign in, creating the profile the first time */
export const useCreateSessionMutation = options => generatedApi.endpoints.createSession.useMutation(options);

/** Sign out, revoking the token */
export const useDeleteSessionMutation = options => generatedApi.endpoints.deleteSession.useMutation(options);

/**
 * Read the rider's own profile
 * @param {import('./apiTypes').GetProfileApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetProfileApiResponse} & Record<string, any>}
 */
export const useGetProfileQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getProfile, args, options);

/** Change the rider's own profile */
export const useUpdateProfileMutation = options => generatedApi.endpoints.updateProfile.useMutation(options);

/** Delete the rider's account and personal data */
export const useDeleteAccountMutation = options => generatedApi.endpoints.deleteAccount.useMutation(options);

/** Replace the rider's photo */
export const useUpdatePhotoMutation = options => generatedApi.endpoints.updatePhoto.useMutation(options);

/** Remove the rider's photo */
export const useDeletePhotoMutation = options => generatedApi.endpoints.deletePhoto.useMutation(options);

/**
 * Download the rider's data as consecutive parts of one JSON file
 * @param {import('./apiTypes').ExportAccountDataApiArg} [args]
 * @returns {{data?: import('./apiTypes').ExportAccountDataApiResponse} & Record<string, any>}
 */
export const useExportAccountDataQuery = (args, options) => useScreenQuery(generatedApi.endpoints.exportAccountData, args, options);

/**
 * List every country, in one page
 * @param {import('./apiTypes').ListCountriesApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListCountriesApiResponse} & Record<string, any>}
 */
export const useListCountriesQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listCountries, args, options);

/**
 * List a country's prefectures or states with their centres, in one page
 * @param {import('./apiTypes').ListAreasApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListAreasApiResponse} & Record<string, any>}
 */
export const useListAreasQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listAreas, args, options);

/**
 * Find the best matches for a name, address or Japanese postal code, in one page
 * @param {import('./apiTypes').SearchLocationsApiArg} [args]
 * @returns {{data?: import('./apiTypes').SearchLocationsApiResponse} & Record<string, any>}
 */
export const useSearchLocationsQuery = (args, options) => useScreenQuery(generatedApi.endpoints.searchLocations, args, options);

/**
 * Label a dropped pin from what is near it
 * @param {import('./apiTypes').GetLocationLabelApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetLocationLabelApiResponse} & Record<string, any>}
 */
export const useGetLocationLabelQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getLocationLabel, args, options);

/** Join waypoints along roads, or by straight legs where there are none */
export const useCreateRoutePreviewMutation = options => generatedApi.endpoints.createRoutePreview.useMutation(options);

/** Compute the line that a file, a drawing or an activity would be saved as */
export const usePreviewRouteSourceMutation = options => generatedApi.endpoints.previewRouteSource.useMutation(options);

/** Save a route from coordinates, drawn waypoints or an activity */
export const useCreateRouteMutation = options => generatedApi.endpoints.createRoute.useMutation(options);

/**
 * List the rider's saved routes, newest first
 * @param {import('./apiTypes').ListRoutesApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListRoutesApiResponse} & Record<string, any>}
 */
export const useListRoutesQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listRoutes, args, options);

/**
 * Read a saved route, a curated route or a visible ride's route
 * @param {import('./apiTypes').GetRouteApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetRouteApiResponse} & Record<string, any>}
 */
export const useGetRouteQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getRoute, args, options);

/** Rename a saved route, or enter its climbing */
export const useUpdateRouteMutation = options => generatedApi.endpoints.updateRoute.useMutation(options);

/** Delete a saved route. Rides keep their copies */
export const useDeleteRouteMutation = options => generatedApi.endpoints.deleteRoute.useMutation(options);

/**
 * Export a route as GPX 1.1
 * @param {import('./apiTypes').ExportRouteGpxApiArg} [args]
 * @returns {{data?: import('./apiTypes').ExportRouteGpxApiResponse} & Record<string, any>}
 */
export const useExportRouteGpxQuery = (args, options) => useScreenQuery(generatedApi.endpoints.exportRouteGpx, args, options);

/** Store a route reversed, or out and back, as a draft for a ride */
export const useCreateRouteVariantMutation = options => generatedApi.endpoints.createRouteVariant.useMutation(options);

/**
 * List all of the rider's bookmarked routes. Answers 403 to a profile outside JP
 * @param {import('./apiTypes').ListBookmarkedRoutesApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListBookmarkedRoutesApiResponse} & Record<string, any>}
 */
export const useListBookmarkedRoutesQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listBookmarkedRoutes, args, options);

/** Bookmark a published curated route. Answers 403 to a profile outside JP */
export const useBookmarkRouteMutation = options => generatedApi.endpoints.bookmarkRoute.useMutation(options);

/** Remove a bookmark, if there is one */
export const useUnbookmarkRouteMutation = options => generatedApi.endpoints.unbookmarkRoute.useMutation(options);

/**
 * List published curated routes. Answers 403 to a profile outside JP
 * @param {import('./apiTypes').ListCuratedRoutesApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListCuratedRoutesApiResponse} & Record<string, any>}
 */
export const useListCuratedRoutesQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listCuratedRoutes, args, options);

/**
 * Read a published curated route. Answers 403 to a profile outside JP
 * @param {import('./apiTypes').GetCuratedRouteApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetCuratedRouteApiResponse} & Record<string, any>}
 */
export const useGetCuratedRouteQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getCuratedRoute, args, options);

/**
 * List curated routes, drafts included
 * @param {import('./apiTypes').ListAdminRoutesApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListAdminRoutesApiResponse} & Record<string, any>}
 */
export const useListAdminRoutesQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listAdminRoutes, args, options);

/** Create a curated route, as a draft unless isPublished is true */
export const useCreateCuratedRouteMutation = options => generatedApi.endpoints.createCuratedRoute.useMutation(options);

/**
 * Read a curated route in both languages
 * @param {import('./apiTypes').GetAdminRouteApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetAdminRouteApiResponse} & Record<string, any>}
 */
export const useGetAdminRouteQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getAdminRoute, args, options);

/** Edit, publish or unpublish a curated route, or replace its line */
export const useUpdateCuratedRouteMutation = options => generatedApi.endpoints.updateCuratedRoute.useMutation(options);

/** Delete a curated route. Rides keep their copies */
export const useDeleteCuratedRouteMutation = options => generatedApi.endpoints.deleteCuratedRoute.useMutation(options);

/** Compute the exact track that shouldTrace would give to an overview */
export const usePreviewCuratedRouteTraceMutation = options => generatedApi.endpoints.previewCuratedRouteTrace.useMutation(options);

/**
 * List the rider's activities, newest first
 * @param {import('./apiTypes').ListActivitiesApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListActivitiesApiResponse} & Record<string, any>}
 */
export const useListActivitiesQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listActivities, args, options);

/** Save a manual entry or the trackpoints of a recording */
export const useCreateActivityMutation = options => generatedApi.endpoints.createActivity.useMutation(options);

/**
 * Read an activity with its track
 * @param {import('./apiTypes').GetActivityApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetActivityApiResponse} & Record<string, any>}
 */
export const useGetActivityQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getActivity, args, options);

/** Edit a manual entry, or set whether an activity is left out of matching */
export const useUpdateActivityMutation = options => generatedApi.endpoints.updateActivity.useMutation(options);

/** Delete an activity */
export const useDeleteActivityMutation = options => generatedApi.endpoints.deleteActivity.useMutation(options);

/**
 * Read the rider's fitness profile, with weekly distance and pace trend
 * @param {import('./apiTypes').GetFitnessProfileApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetFitnessProfileApiResponse} & Record<string, any>}
 */
export const useGetFitnessProfileQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getFitnessProfile, args, options);

/** Publish a ride */
export const useCreateRideMutation = options => generatedApi.endpoints.createRide.useMutation(options);

/**
 * Search the visible upcoming rides
 * @param {import('./apiTypes').ListRidesApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListRidesApiResponse} & Record<string, any>}
 */
export const useListRidesQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listRides, args, options);

/**
 * Read a ride, with the rider's forecast and the group's speeds
 * @param {import('./apiTypes').GetRideApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetRideApiResponse} & Record<string, any>}
 */
export const useGetRideQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getRide, args, options);

/** Edit a ride that has not started */
export const useUpdateRideMutation = options => generatedApi.endpoints.updateRide.useMutation(options);

/** Join a ride */
export const useJoinRideMutation = options => generatedApi.endpoints.joinRide.useMutation(options);

/** Leave a ride */
export const useLeaveRideMutation = options => generatedApi.endpoints.leaveRide.useMutation(options);

/** Ask to be notified once when a full ride has a seat */
export const useRequestSeatAlertMutation = options => generatedApi.endpoints.requestSeatAlert.useMutation(options);

/** Stop waiting for a seat */
export const useWithdrawSeatAlertMutation = options => generatedApi.endpoints.withdrawSeatAlert.useMutation(options);

/** Stop repeating a weekly ride, and keep the rides that are published */
export const useEndRideSeriesMutation = options => generatedApi.endpoints.endRideSeries.useMutation(options);

/** Cancel a ride and notify its participants */
export const useCancelRideMutation = options => generatedApi.endpoints.cancelRide.useMutation(options);

/** Pin an announcement on a ride, and send it to the joined riders */
export const usePostRideAnnouncementMutation = options => generatedApi.endpoints.postRideAnnouncement.useMutation(options);

/** Answer the weather call: the ride takes place */
export const useConfirmRideWeatherMutation = options => generatedApi.endpoints.confirmRideWeather.useMutation(options);

/** Invite riders to a ride */
export const useInviteRidersMutation = options => generatedApi.endpoints.inviteRiders.useMutation(options);

/** Decline an invitation */
export const useDeclineRideInvitationMutation = options => generatedApi.endpoints.declineRideInvitation.useMutation(options);

/** Give a public ride a shareUrl, unless it has one */
export const useShareRideMutation = options => generatedApi.endpoints.shareRide.useMutation(options);

/**
 * Find the ride of a shareUrl
 * @param {import('./apiTypes').GetSharedRideApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetSharedRideApiResponse} & Record<string, any>}
 */
export const useGetSharedRideQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getSharedRide, args, options);

/**
 * List a ride's joined riders and, for its organiser, the invitees
 * @param {import('./apiTypes').ListRideParticipantsApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListRideParticipantsApiResponse} & Record<string, any>}
 */
export const useListRideParticipantsQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listRideParticipants, args, options);

/** Remove a joined or invited rider, who cannot join again */
export const useRemoveRideParticipantMutation = options => generatedApi.endpoints.removeRideParticipant.useMutation(options);

/**
 * Export a ride's route as a GPX file
 * @param {import('./apiTypes').ExportRideGpxApiArg} [args]
 * @returns {{data?: import('./apiTypes').ExportRideGpxApiResponse} & Record<string, any>}
 */
export const useExportRideGpxQuery = (args, options) => useScreenQuery(generatedApi.endpoints.exportRideGpx, args, options);

/**
 * Export a ride as an iCalendar file
 * @param {import('./apiTypes').ExportRideCalendarApiArg} [args]
 * @returns {{data?: import('./apiTypes').ExportRideCalendarApiResponse} & Record<string, any>}
 */
export const useExportRideCalendarQuery = (args, options) => useScreenQuery(generatedApi.endpoints.exportRideCalendar, args, options);

/**
 * Read a joined rider's result of a finished ride, beside the forecast from before it
 * @param {import('./apiTypes').GetRideResultApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetRideResultApiResponse} & Record<string, any>}
 */
export const useGetRideResultQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getRideResult, args, options);

/** Say that the rider missed a finished ride, or withdraw that answer */
export const useUpdateRideAttendanceMutation = options => generatedApi.endpoints.updateRideAttendance.useMutation(options);

/** Add an anonymous rating of a finished ride's pace to its organiser's totals */
export const useRateRidePaceMutation = options => generatedApi.endpoints.rateRidePace.useMutation(options);

/**
 * List joinable rides in the travel radius that score 60 or more
 * @param {import('./apiTypes').ListRecommendationsApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListRecommendationsApiResponse} & Record<string, any>}
 */
export const useListRecommendationsQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listRecommendations, args, options);

/**
 * List the meeting points of the 300 soonest rides that pass the filters
 * @param {import('./apiTypes').ListRidePinsApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListRidePinsApiResponse} & Record<string, any>}
 */
export const useListRidePinsQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listRidePins, args, options);

/**
 * List the rider's upcoming rides, open invitations, or past and cancelled rides
 * @param {import('./apiTypes').ListMyRidesApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListMyRidesApiResponse} & Record<string, any>}
 */
export const useListMyRidesQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listMyRides, args, options);

/**
 * Read the organiser's forecast for a route, and a pace band around it
 * @param {import('./apiTypes').GetRidePaceSuggestionApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetRidePaceSuggestionApiResponse} & Record<string, any>}
 */
export const useGetRidePaceSuggestionQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getRidePaceSuggestion, args, options);

/**
 * Suggest stops at a route's big climbs and highlights
 * @param {import('./apiTypes').ListStopSuggestionsApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListStopSuggestionsApiResponse} & Record<string, any>}
 */
export const useListStopSuggestionsQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listStopSuggestions, args, options);

/** Estimate when a planned ride reaches its stops and its finish */
export const usePreviewRideTimesMutation = options => generatedApi.endpoints.previewRideTimes.useMutation(options);

/**
 * Estimate nearby riders' speeds on a planned ride, and how many match it
 * @param {import('./apiTypes').GetRideAudienceApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetRideAudienceApiResponse} & Record<string, any>}
 */
export const useGetRideAudienceQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getRideAudience, args, options);

/**
 * List friends and then other riders to invite, with how the ride suits each
 * @param {import('./apiTypes').ListInviteeCandidatesApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListInviteeCandidatesApiResponse} & Record<string, any>}
 */
export const useListInviteeCandidatesQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listInviteeCandidates, args, options);

/** Show an unpublished ride in the form of a published one */
export const usePreviewRideMutation = options => generatedApi.endpoints.previewRide.useMutation(options);

/**
 * Find riders by display name, friends first
 * @param {import('./apiTypes').SearchRidersApiArg} [args]
 * @returns {{data?: import('./apiTypes').SearchRidersApiResponse} & Record<string, any>}
 */
export const useSearchRidersQuery = (args, options) => useScreenQuery(generatedApi.endpoints.searchRiders, args, options);

/**
 * List nearby riders with a similar pace and habits, most alike first
 * @param {import('./apiTypes').ListSimilarRidersApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListSimilarRidersApiResponse} & Record<string, any>}
 */
export const useListSimilarRidersQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listSimilarRiders, args, options);

/**
 * Read a rider's public page
 * @param {import('./apiTypes').GetRiderApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetRiderApiResponse} & Record<string, any>}
 */
export const useGetRiderQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getRider, args, options);

/**
 * Read the photo of a rider whose page the caller may see
 * @param {import('./apiTypes').GetPhotoApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetPhotoApiResponse} & Record<string, any>}
 */
export const useGetPhotoQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getPhoto, args, options);

/**
 * List the rider's friends by name
 * @param {import('./apiTypes').ListFriendsApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListFriendsApiResponse} & Record<string, any>}
 */
export const useListFriendsQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listFriends, args, options);

/**
 * List the riders of pending requests, latest first
 * @param {import('./apiTypes').ListFriendRequestsApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListFriendRequestsApiResponse} & Record<string, any>}
 */
export const useListFriendRequestsQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listFriendRequests, args, options);

/** Send a friend request. Crossed requests become a friendship */
export const useRequestFriendshipMutation = options => generatedApi.endpoints.requestFriendship.useMutation(options);

/** Accept a received request */
export const useAcceptFriendRequestMutation = options => generatedApi.endpoints.acceptFriendRequest.useMutation(options);

/** Decline a received request */
export const useDeclineFriendRequestMutation = options => generatedApi.endpoints.declineFriendRequest.useMutation(options);

/** Withdraw a sent request */
export const useCancelFriendRequestMutation = options => generatedApi.endpoints.cancelFriendRequest.useMutation(options);

/** End a friendship, with the pending battles between the two riders */
export const useRemoveFriendMutation = options => generatedApi.endpoints.removeFriend.useMutation(options);

/**
 * List the riders whom the rider has blocked, latest first
 * @param {import('./apiTypes').ListBlockedRidersApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListBlockedRidersApiResponse} & Record<string, any>}
 */
export const useListBlockedRidersQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listBlockedRiders, args, options);

/** Block a rider. Ends the friendship, pending battles and seats on each other's rides */
export const useBlockRiderMutation = options => generatedApi.endpoints.blockRider.useMutation(options);

/** Lift a block */
export const useUnblockRiderMutation = options => generatedApi.endpoints.unblockRider.useMutation(options);

/** Report a rider, or something that they posted, to the curators */
export const useCreateReportMutation = options => generatedApi.endpoints.createReport.useMutation(options);

/**
 * List open reports oldest first, or resolved ones latest first
 * @param {import('./apiTypes').ListReportsApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListReportsApiResponse} & Record<string, any>}
 */
export const useListReportsQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listReports, args, options);

/** Dismiss a report, remove its content, or suspend its author, which removes any content but a name */
export const useResolveReportMutation = options => generatedApi.endpoints.resolveReport.useMutation(options);

/**
 * List suspended accounts, latest first
 * @param {import('./apiTypes').ListSuspensionsApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListSuspensionsApiResponse} & Record<string, any>}
 */
export const useListSuspensionsQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listSuspensions, args, options);

/** Let a suspended rider sign in again */
export const useLiftSuspensionMutation = options => generatedApi.endpoints.liftSuspension.useMutation(options);

/**
 * Read the state of a ride's chat; a WebSocket upgrade of this path opens its socket
 * @param {import('./apiTypes').GetChatApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetChatApiResponse} & Record<string, any>}
 */
export const useGetChatQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getChat, args, options);

/**
 * List messages newest first or, given `since`, the later ones oldest first
 * @param {import('./apiTypes').ListChatMessagesApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListChatMessagesApiResponse} & Record<string, any>}
 */
export const useListChatMessagesQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listChatMessages, args, options);

/** Mark the messages up to `sentAt` as read */
export const useMarkChatReadMutation = options => generatedApi.endpoints.markChatRead.useMutation(options);

/**
 * List the latest chats that a block has closed; their earlier messages can still be listed
 * @param {import('./apiTypes').ListClosedChatsApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListClosedChatsApiResponse} & Record<string, any>}
 */
export const useListClosedChatsQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listClosedChats, args, options);

/**
 * List the inbox, newest first
 * @param {import('./apiTypes').ListNotificationsApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListNotificationsApiResponse} & Record<string, any>}
 */
export const useListNotificationsQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listNotifications, args, options);

/**
 * Count unread notifications, in total and for each tab
 * @param {import('./apiTypes').GetUnreadCountsApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetUnreadCountsApiResponse} & Record<string, any>}
 */
export const useGetUnreadCountsQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getUnreadCounts, args, options);

/** Mark the notifications that match a filter as read; an empty filter matches all */
export const useMarkNotificationsReadMutation = options => generatedApi.endpoints.markNotificationsRead.useMutation(options);

/**
 * Read which categories of notification are on
 * @param {import('./apiTypes').GetNotificationSettingsApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetNotificationSettingsApiResponse} & Record<string, any>}
 */
export const useGetNotificationSettingsQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getNotificationSettings, args, options);

/** Switch categories of notification on or off */
export const useUpdateNotificationSettingsMutation = options => generatedApi.endpoints.updateNotificationSettings.useMutation(options);

/**
 * List the reminders that the phone should schedule, in one page
 * @param {import('./apiTypes').ListRideRemindersApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListRideRemindersApiResponse} & Record<string, any>}
 */
export const useListRideRemindersQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listRideReminders, args, options);

/**
 * List this month's challenges with progress. Route challenges are for JP only
 * @param {import('./apiTypes').ListChallengesApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListChallengesApiResponse} & Record<string, any>}
 */
export const useListChallengesQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listChallenges, args, options);

/**
 * Read a challenge and the activities that count toward it
 * @param {import('./apiTypes').GetChallengeApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetChallengeApiResponse} & Record<string, any>}
 */
export const useGetChallengeQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getChallenge, args, options);

/**
 * List the challenges that the rider has completed, latest month first
 * @param {import('./apiTypes').ListBadgesApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListBadgesApiResponse} & Record<string, any>}
 */
export const useListBadgesQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listBadges, args, options);

/**
 * List the challenges of any month
 * @param {import('./apiTypes').ListAdminChallengesApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListAdminChallengesApiResponse} & Record<string, any>}
 */
export const useListAdminChallengesQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listAdminChallenges, args, options);

/** Create a challenge. Activities that are already saved count toward it */
export const useCreateChallengeMutation = options => generatedApi.endpoints.createChallenge.useMutation(options);

/** Copy into a month the challenges of the month before it */
export const useCopyChallengesMutation = options => generatedApi.endpoints.copyChallenges.useMutation(options);

/**
 * Read a challenge in both languages
 * @param {import('./apiTypes').GetAdminChallengeApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetAdminChallengeApiResponse} & Record<string, any>}
 */
export const useGetAdminChallengeQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getAdminChallenge, args, options);

/** Edit a challenge. After its first award, only the titles and repeatsMonthly can change */
export const useUpdateChallengeMutation = options => generatedApi.endpoints.updateChallenge.useMutation(options);

/** Delete a challenge and stop its repetition. Badges and points that it awarded stay */
export const useDeleteChallengeMutation = options => generatedApi.endpoints.deleteChallenge.useMutation(options);

/**
 * List the rider's battles
 * @param {import('./apiTypes').ListBattlesApiArg} [args]
 * @returns {{data?: import('./apiTypes').ListBattlesApiResponse} & Record<string, any>}
 */
export const useListBattlesQuery = (args, options) => useScreenQuery(generatedApi.endpoints.listBattles, args, options);

/** Invite a friend to a battle, and hold the creator's stake */
export const useCreateBattleMutation = options => generatedApi.endpoints.createBattle.useMutation(options);

/**
 * Read whether winning a planned battle would count for the leaderboard
 * @param {import('./apiTypes').PreviewBattleApiArg} [args]
 * @returns {{data?: import('./apiTypes').PreviewBattleApiResponse} & Record<string, any>}
 */
export const usePreviewBattleQuery = (args, options) => useScreenQuery(generatedApi.endpoints.previewBattle, args, options);

/**
 * Read a battle, with both sides' progress by day
 * @param {import('./apiTypes').GetBattleApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetBattleApiResponse} & Record<string, any>}
 */
export const useGetBattleQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getBattle, args, options);

/** Accept an invitation, and hold the invitee's stake */
export const useAcceptBattleMutation = options => generatedApi.endpoints.acceptBattle.useMutation(options);

/** Decline an invitation, and release the creator's stake */
export const useDeclineBattleMutation = options => generatedApi.endpoints.declineBattle.useMutation(options);

/** Cancel a pending battle, and release the creator's stake */
export const useCancelBattleMutation = options => generatedApi.endpoints.cancelBattle.useMutation(options);

/**
 * Rank riders by earned points, with the rider's own row
 * @param {import('./apiTypes').GetLeaderboardApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetLeaderboardApiResponse} & Record<string, any>}
 */
export const useGetLeaderboardQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getLeaderboard, args, options);

/**
 * List every change of the rider's balance, newest first
 * @param {import('./apiTypes').GetPointsHistoryApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetPointsHistoryApiResponse} & Record<string, any>}
 */
export const useGetPointsHistoryQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getPointsHistory, args, options);

/**
 * Get the first page of each list on Home, with the recommendations sorted by verdict
 * @param {import('./apiTypes').GetHomeApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetHomeApiResponse} & Record<string, any>}
 */
export const useGetHomeQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getHome, args, options);
