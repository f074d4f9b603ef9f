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

/** Leave an activity out of matching, or include it again */
export const useUpdateActivityMutation = options => generatedApi.endpoints.updateActivity.useMutation(options);

/** Delete an activity */
export const useDeleteActivityMutation = options => generatedApi.endpoints.deleteActivity.useMutation(options);

/**
 * Read the rider's fitness profile, with weekly distance and pace trend
 * @param {import('./apiTypes').GetFitnessProfileApiArg} [args]
 * @returns {{data?: import('./apiTypes').GetFitnessProfileApiResponse} & Record<string, any>}
 */
export const useGetFitnessProfileQuery = (args, options) => useScreenQuery(generatedApi.endpoints.getFitnessProfile, args, options);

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
