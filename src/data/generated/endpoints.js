// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from "../baseApi";
export const addTagTypes = [
    "Health",
    "Auth",
    "Profile",
    "Regions",
    "Locations",
    "Routes",
    "CuratedRoutes",
    "Activities",
    "Fitness",
    "Rides",
    "Riders",
    "Friends",
    "Moderation",
    "Chat",
    "Notifications",
    "Challenges",
    "Battles",
    "Points",
    "Home",
];
const injectedRtkApi = api
    .enhanceEndpoints({
    addTagTypes,
})
    .injectEndpoints({
    endpoints: (build) => ({
        getHealth: build.query({
            query: () => ({ url: `/health` }),
            providesTags: ["Health"],
        }),
        createEmailCode: build.mutation({
            query: (queryArg) => ({
                url: `/v1/auth/email-codes`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Auth"],
        }),
        createSession: build.mutation({
            query: (queryArg) => ({
                url: `/v1/auth/sessions`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Auth"],
        }),
        deleteSession: build.mutation({
            query: () => ({ url: `/v1/auth/sessions/current`, method: "DELETE" }),
            invalidatesTags: ["Auth"],
        }),
        getProfile: build.query({
            query: () => ({ url: `/v1/me` }),
            providesTags: ["Profile"],
        }),
        updateProfile: build.mutation({
            query: (queryArg) => ({
                url: `/v1/me`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["Profile"],
        }),
        deleteAccount: build.mutation({
            query: () => ({ url: `/v1/me`, method: "DELETE" }),
            invalidatesTags: ["Profile"],
        }),
        updatePhoto: build.mutation({
            query: (queryArg) => ({
                url: `/v1/me/photo`,
                method: "PUT",
                body: queryArg.body,
            }),
            invalidatesTags: ["Profile"],
        }),
        deletePhoto: build.mutation({
            query: () => ({ url: `/v1/me/photo`, method: "DELETE" }),
            invalidatesTags: ["Profile"],
        }),
        exportAccountData: build.query({
            query: (queryArg) => ({
                url: `/v1/me/export`,
                params: {
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["Profile"],
        }),
        listCountries: build.query({
            query: () => ({ url: `/v1/countries` }),
            providesTags: ["Regions"],
        }),
        listAreas: build.query({
            query: (queryArg) => ({
                url: `/v1/countries/${encodeURIComponent(String(queryArg.countryCode))}/areas`,
            }),
            providesTags: ["Regions"],
        }),
        searchLocations: build.query({
            query: (queryArg) => ({
                url: `/v1/locations`,
                params: {
                    lat: queryArg.lat,
                    lon: queryArg.lon,
                    query: queryArg.query,
                    kind: queryArg.kind,
                    countryCode: queryArg.countryCode,
                },
            }),
            providesTags: ["Locations"],
        }),
        getLocationLabel: build.query({
            query: (queryArg) => ({
                url: `/v1/locations/label`,
                params: {
                    lat: queryArg.lat,
                    lon: queryArg.lon,
                },
            }),
            providesTags: ["Locations"],
        }),
        createRoutePreview: build.mutation({
            query: (queryArg) => ({
                url: `/v1/route-previews`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Routes"],
        }),
        previewRouteSource: build.mutation({
            query: (queryArg) => ({
                url: `/v1/routes/preview`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Routes"],
        }),
        createRoute: build.mutation({
            query: (queryArg) => ({
                url: `/v1/routes`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Routes"],
        }),
        listRoutes: build.query({
            query: (queryArg) => ({
                url: `/v1/routes`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Routes"],
        }),
        getRoute: build.query({
            query: (queryArg) => ({
                url: `/v1/routes/${encodeURIComponent(String(queryArg.id))}`,
            }),
            providesTags: ["Routes"],
        }),
        updateRoute: build.mutation({
            query: (queryArg) => ({
                url: `/v1/routes/${encodeURIComponent(String(queryArg.id))}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["Routes"],
        }),
        deleteRoute: build.mutation({
            query: (queryArg) => ({
                url: `/v1/routes/${encodeURIComponent(String(queryArg.id))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["Routes"],
        }),
        exportRouteGpx: build.query({
            query: (queryArg) => ({
                url: `/v1/routes/${encodeURIComponent(String(queryArg.id))}/gpx`,
            }),
            providesTags: ["Routes"],
        }),
        createRouteVariant: build.mutation({
            query: (queryArg) => ({
                url: `/v1/routes/${encodeURIComponent(String(queryArg.id))}/variants`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Routes"],
        }),
        listBookmarkedRoutes: build.query({
            query: () => ({ url: `/v1/route-bookmarks` }),
            providesTags: ["Routes"],
        }),
        bookmarkRoute: build.mutation({
            query: (queryArg) => ({
                url: `/v1/curated-routes/${encodeURIComponent(String(queryArg.id))}/bookmark`,
                method: "PUT",
            }),
            invalidatesTags: ["Routes"],
        }),
        unbookmarkRoute: build.mutation({
            query: (queryArg) => ({
                url: `/v1/curated-routes/${encodeURIComponent(String(queryArg.id))}/bookmark`,
                method: "DELETE",
            }),
            invalidatesTags: ["Routes"],
        }),
        listCuratedRoutes: build.query({
            query: (queryArg) => ({
                url: `/v1/curated-routes`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    area: queryArg.area,
                    tag: queryArg.tag,
                    minDistanceKm: queryArg.minDistanceKm,
                    maxDistanceKm: queryArg.maxDistanceKm,
                    minDifficulty: queryArg.minDifficulty,
                    maxDifficulty: queryArg.maxDifficulty,
                    sort: queryArg.sort,
                    lat: queryArg.lat,
                    lon: queryArg.lon,
                },
            }),
            providesTags: ["CuratedRoutes"],
        }),
        getCuratedRoute: build.query({
            query: (queryArg) => ({
                url: `/v1/curated-routes/${encodeURIComponent(String(queryArg.id))}`,
            }),
            providesTags: ["CuratedRoutes"],
        }),
        listAdminRoutes: build.query({
            query: (queryArg) => ({
                url: `/v1/admin/curated-routes`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["CuratedRoutes"],
        }),
        createCuratedRoute: build.mutation({
            query: (queryArg) => ({
                url: `/v1/admin/curated-routes`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["CuratedRoutes"],
        }),
        getAdminRoute: build.query({
            query: (queryArg) => ({
                url: `/v1/admin/curated-routes/${encodeURIComponent(String(queryArg.id))}`,
            }),
            providesTags: ["CuratedRoutes"],
        }),
        updateCuratedRoute: build.mutation({
            query: (queryArg) => ({
                url: `/v1/admin/curated-routes/${encodeURIComponent(String(queryArg.id))}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["CuratedRoutes"],
        }),
        deleteCuratedRoute: build.mutation({
            query: (queryArg) => ({
                url: `/v1/admin/curated-routes/${encodeURIComponent(String(queryArg.id))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["CuratedRoutes"],
        }),
        previewCuratedRouteTrace: build.mutation({
            query: (queryArg) => ({
                url: `/v1/admin/curated-routes/${encodeURIComponent(String(queryArg.id))}/trace-preview`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["CuratedRoutes"],
        }),
        listActivities: build.query({
            query: (queryArg) => ({
                url: `/v1/activities`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    kind: queryArg.kind,
                },
            }),
            providesTags: ["Activities"],
        }),
        createActivity: build.mutation({
            query: (queryArg) => ({
                url: `/v1/activities`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Activities"],
        }),
        getActivity: build.query({
            query: (queryArg) => ({
                url: `/v1/activities/${encodeURIComponent(String(queryArg.id))}`,
            }),
            providesTags: ["Activities"],
        }),
        updateActivity: build.mutation({
            query: (queryArg) => ({
                url: `/v1/activities/${encodeURIComponent(String(queryArg.id))}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["Activities"],
        }),
        deleteActivity: build.mutation({
            query: (queryArg) => ({
                url: `/v1/activities/${encodeURIComponent(String(queryArg.id))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["Activities"],
        }),
        getFitnessProfile: build.query({
            query: () => ({ url: `/v1/me/fitness-profile` }),
            providesTags: ["Fitness"],
        }),
        createRide: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Rides"],
        }),
        listRides: build.query({
            query: (queryArg) => ({
                url: `/v1/rides`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    startFrom: queryArg.startFrom,
                    startBefore: queryArg.startBefore,
                    minDistanceKm: queryArg.minDistanceKm,
                    maxDistanceKm: queryArg.maxDistanceKm,
                    minElevationGainM: queryArg.minElevationGainM,
                    maxElevationGainM: queryArg.maxElevationGainM,
                    minPaceKmh: queryArg.minPaceKmh,
                    maxPaceKmh: queryArg.maxPaceKmh,
                    paceStatus: queryArg.paceStatus,
                    routeId: queryArg.routeId,
                    tags: queryArg.tags,
                    lat: queryArg.lat,
                    lon: queryArg.lon,
                    radiusKm: queryArg.radiusKm,
                    south: queryArg.south,
                    west: queryArg.west,
                    north: queryArg.north,
                    east: queryArg.east,
                    sort: queryArg.sort,
                },
            }),
            providesTags: ["Rides"],
        }),
        getRide: build.query({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}`,
                params: {
                    lat: queryArg.lat,
                    lon: queryArg.lon,
                },
            }),
            providesTags: ["Rides"],
        }),
        updateRide: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["Rides"],
        }),
        joinRide: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/join`,
                method: "POST",
            }),
            invalidatesTags: ["Rides"],
        }),
        leaveRide: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/leave`,
                method: "POST",
            }),
            invalidatesTags: ["Rides"],
        }),
        requestSeatAlert: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/seat-alert`,
                method: "PUT",
            }),
            invalidatesTags: ["Rides"],
        }),
        withdrawSeatAlert: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/seat-alert`,
                method: "DELETE",
            }),
            invalidatesTags: ["Rides"],
        }),
        endRideSeries: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/series`,
                method: "DELETE",
            }),
            invalidatesTags: ["Rides"],
        }),
        cancelRide: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/cancel`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Rides"],
        }),
        postRideAnnouncement: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/announcements`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Rides"],
        }),
        confirmRideWeather: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/confirm-weather`,
                method: "POST",
            }),
            invalidatesTags: ["Rides"],
        }),
        inviteRiders: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/invite`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Rides"],
        }),
        declineRideInvitation: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/decline`,
                method: "POST",
            }),
            invalidatesTags: ["Rides"],
        }),
        shareRide: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/share`,
                method: "POST",
            }),
            invalidatesTags: ["Rides"],
        }),
        getSharedRide: build.query({
            query: (queryArg) => ({
                url: `/v1/shared-ride`,
                params: {
                    token: queryArg.token,
                },
            }),
            providesTags: ["Rides"],
        }),
        listRideParticipants: build.query({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/participants`,
            }),
            providesTags: ["Rides"],
        }),
        removeRideParticipant: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/participants/${encodeURIComponent(String(queryArg.userId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["Rides"],
        }),
        exportRideGpx: build.query({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/gpx`,
            }),
            providesTags: ["Rides"],
        }),
        exportRideCalendar: build.query({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/calendar`,
            }),
            providesTags: ["Rides"],
        }),
        getRideResult: build.query({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/result`,
            }),
            providesTags: ["Rides"],
        }),
        updateRideAttendance: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/attendance`,
                method: "PUT",
                body: queryArg.body,
            }),
            invalidatesTags: ["Rides"],
        }),
        rateRidePace: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/pace-rating`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Rides"],
        }),
        listRecommendations: build.query({
            query: (queryArg) => ({
                url: `/v1/recommendations`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    lat: queryArg.lat,
                    lon: queryArg.lon,
                    sort: queryArg.sort,
                },
            }),
            providesTags: ["Rides"],
        }),
        listRidePins: build.query({
            query: (queryArg) => ({
                url: `/v1/ride-pins`,
                params: {
                    startFrom: queryArg.startFrom,
                    startBefore: queryArg.startBefore,
                    minDistanceKm: queryArg.minDistanceKm,
                    maxDistanceKm: queryArg.maxDistanceKm,
                    minElevationGainM: queryArg.minElevationGainM,
                    maxElevationGainM: queryArg.maxElevationGainM,
                    minPaceKmh: queryArg.minPaceKmh,
                    maxPaceKmh: queryArg.maxPaceKmh,
                    paceStatus: queryArg.paceStatus,
                    routeId: queryArg.routeId,
                    tags: queryArg.tags,
                    lat: queryArg.lat,
                    lon: queryArg.lon,
                    radiusKm: queryArg.radiusKm,
                    south: queryArg.south,
                    west: queryArg.west,
                    north: queryArg.north,
                    east: queryArg.east,
                },
            }),
            providesTags: ["Rides"],
        }),
        listMyRides: build.query({
            query: (queryArg) => ({
                url: `/v1/me/rides`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    section: queryArg.section,
                },
            }),
            providesTags: ["Rides"],
        }),
        getRidePaceSuggestion: build.query({
            query: (queryArg) => ({
                url: `/v1/ride-plans/pace`,
                params: {
                    routeId: queryArg.routeId,
                },
            }),
            providesTags: ["Rides"],
        }),
        listStopSuggestions: build.query({
            query: (queryArg) => ({
                url: `/v1/ride-plans/stops`,
                params: {
                    routeId: queryArg.routeId,
                },
            }),
            providesTags: ["Rides"],
        }),
        previewRideTimes: build.mutation({
            query: (queryArg) => ({
                url: `/v1/ride-plans/times`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Rides"],
        }),
        getRideAudience: build.query({
            query: (queryArg) => ({
                url: `/v1/ride-plans/audience`,
                params: {
                    routeId: queryArg.routeId,
                    startAt: queryArg.startAt,
                    meetLat: queryArg.meetLat,
                    meetLon: queryArg.meetLon,
                    paceMinKmh: queryArg.paceMinKmh,
                    paceMaxKmh: queryArg.paceMaxKmh,
                },
            }),
            providesTags: ["Rides"],
        }),
        listInviteeCandidates: build.query({
            query: (queryArg) => ({
                url: `/v1/ride-plans/invitees`,
                params: {
                    routeId: queryArg.routeId,
                    startAt: queryArg.startAt,
                    meetLat: queryArg.meetLat,
                    meetLon: queryArg.meetLon,
                    paceMinKmh: queryArg.paceMinKmh,
                    paceMaxKmh: queryArg.paceMaxKmh,
                    query: queryArg.query,
                    rideId: queryArg.rideId,
                    previousRideId: queryArg.previousRideId,
                },
            }),
            providesTags: ["Rides"],
        }),
        previewRide: build.mutation({
            query: (queryArg) => ({
                url: `/v1/ride-plans/preview`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Rides"],
        }),
        searchRiders: build.query({
            query: (queryArg) => ({
                url: `/v1/riders`,
                params: {
                    query: queryArg.query,
                },
            }),
            providesTags: ["Riders"],
        }),
        listSimilarRiders: build.query({
            query: (queryArg) => ({
                url: `/v1/similar-riders`,
                params: {
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Riders"],
        }),
        getRider: build.query({
            query: (queryArg) => ({
                url: `/v1/riders/${encodeURIComponent(String(queryArg.id))}`,
            }),
            providesTags: ["Riders"],
        }),
        getPhoto: build.query({
            query: (queryArg) => ({
                url: `/v1/photos/${encodeURIComponent(String(queryArg.id))}`,
            }),
            providesTags: ["Riders"],
        }),
        listFriends: build.query({
            query: (queryArg) => ({
                url: `/v1/friends`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    query: queryArg.query,
                },
            }),
            providesTags: ["Friends"],
        }),
        listFriendRequests: build.query({
            query: (queryArg) => ({
                url: `/v1/friend-requests`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    direction: queryArg.direction,
                },
            }),
            providesTags: ["Friends"],
        }),
        requestFriendship: build.mutation({
            query: (queryArg) => ({
                url: `/v1/friendships`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Friends"],
        }),
        acceptFriendRequest: build.mutation({
            query: (queryArg) => ({
                url: `/v1/friendships/${encodeURIComponent(String(queryArg.id))}/accept`,
                method: "POST",
            }),
            invalidatesTags: ["Friends"],
        }),
        declineFriendRequest: build.mutation({
            query: (queryArg) => ({
                url: `/v1/friendships/${encodeURIComponent(String(queryArg.id))}/decline`,
                method: "POST",
            }),
            invalidatesTags: ["Friends"],
        }),
        cancelFriendRequest: build.mutation({
            query: (queryArg) => ({
                url: `/v1/friendships/${encodeURIComponent(String(queryArg.id))}/cancel`,
                method: "POST",
            }),
            invalidatesTags: ["Friends"],
        }),
        removeFriend: build.mutation({
            query: (queryArg) => ({
                url: `/v1/friendships/${encodeURIComponent(String(queryArg.id))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["Friends"],
        }),
        listBlockedRiders: build.query({
            query: (queryArg) => ({
                url: `/v1/blocked-riders`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Friends"],
        }),
        blockRider: build.mutation({
            query: (queryArg) => ({
                url: `/v1/blocked-riders/${encodeURIComponent(String(queryArg.id))}`,
                method: "PUT",
            }),
            invalidatesTags: ["Friends"],
        }),
        unblockRider: build.mutation({
            query: (queryArg) => ({
                url: `/v1/blocked-riders/${encodeURIComponent(String(queryArg.id))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["Friends"],
        }),
        createReport: build.mutation({
            query: (queryArg) => ({
                url: `/v1/reports`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Moderation"],
        }),
        listReports: build.query({
            query: (queryArg) => ({
                url: `/v1/admin/reports`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    status: queryArg.status,
                },
            }),
            providesTags: ["Moderation"],
        }),
        resolveReport: build.mutation({
            query: (queryArg) => ({
                url: `/v1/admin/reports/${encodeURIComponent(String(queryArg.id))}/resolve`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Moderation"],
        }),
        listSuspensions: build.query({
            query: (queryArg) => ({
                url: `/v1/admin/suspended-riders`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Moderation"],
        }),
        liftSuspension: build.mutation({
            query: (queryArg) => ({
                url: `/v1/admin/suspended-riders/${encodeURIComponent(String(queryArg.id))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["Moderation"],
        }),
        getChat: build.query({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/chat`,
            }),
            providesTags: ["Chat"],
        }),
        listChatMessages: build.query({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/messages`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    since: queryArg.since,
                },
            }),
            providesTags: ["Chat"],
        }),
        markChatRead: build.mutation({
            query: (queryArg) => ({
                url: `/v1/rides/${encodeURIComponent(String(queryArg.id))}/chat/read`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Chat"],
        }),
        listClosedChats: build.query({
            query: () => ({ url: `/v1/closed-chats` }),
            providesTags: ["Chat"],
        }),
        listNotifications: build.query({
            query: (queryArg) => ({
                url: `/v1/notifications`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Notifications"],
        }),
        getUnreadCounts: build.query({
            query: () => ({ url: `/v1/notifications/unread-counts` }),
            providesTags: ["Notifications"],
        }),
        markNotificationsRead: build.mutation({
            query: (queryArg) => ({
                url: `/v1/notifications/read`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Notifications"],
        }),
        getNotificationSettings: build.query({
            query: () => ({ url: `/v1/me/notification-settings` }),
            providesTags: ["Notifications"],
        }),
        updateNotificationSettings: build.mutation({
            query: (queryArg) => ({
                url: `/v1/me/notification-settings`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["Notifications"],
        }),
        listRideReminders: build.query({
            query: () => ({ url: `/v1/me/ride-reminders` }),
            providesTags: ["Rides"],
        }),
        listChallenges: build.query({
            query: (queryArg) => ({
                url: `/v1/challenges`,
                params: {
                    period: queryArg.period,
                },
            }),
            providesTags: ["Challenges"],
        }),
        getChallenge: build.query({
            query: (queryArg) => ({
                url: `/v1/challenges/${encodeURIComponent(String(queryArg.id))}`,
            }),
            providesTags: ["Challenges"],
        }),
        listBadges: build.query({
            query: (queryArg) => ({
                url: `/v1/me/badges`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Challenges"],
        }),
        listAdminChallenges: build.query({
            query: (queryArg) => ({
                url: `/v1/admin/challenges`,
                params: {
                    month: queryArg.month,
                },
            }),
            providesTags: ["Challenges"],
        }),
        createChallenge: build.mutation({
            query: (queryArg) => ({
                url: `/v1/admin/challenges`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Challenges"],
        }),
        copyChallenges: build.mutation({
            query: (queryArg) => ({
                url: `/v1/admin/challenges/copy`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Challenges"],
        }),
        getAdminChallenge: build.query({
            query: (queryArg) => ({
                url: `/v1/admin/challenges/${encodeURIComponent(String(queryArg.id))}`,
            }),
            providesTags: ["Challenges"],
        }),
        updateChallenge: build.mutation({
            query: (queryArg) => ({
                url: `/v1/admin/challenges/${encodeURIComponent(String(queryArg.id))}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["Challenges"],
        }),
        deleteChallenge: build.mutation({
            query: (queryArg) => ({
                url: `/v1/admin/challenges/${encodeURIComponent(String(queryArg.id))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["Challenges"],
        }),
        listBattles: build.query({
            query: (queryArg) => ({
                url: `/v1/battles`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    section: queryArg.section,
                },
            }),
            providesTags: ["Battles"],
        }),
        createBattle: build.mutation({
            query: (queryArg) => ({
                url: `/v1/battles`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Battles"],
        }),
        previewBattle: build.query({
            query: (queryArg) => ({
                url: `/v1/battle-preview`,
                params: {
                    opponentId: queryArg.opponentId,
                    endAt: queryArg.endAt,
                },
            }),
            providesTags: ["Battles"],
        }),
        getBattle: build.query({
            query: (queryArg) => ({
                url: `/v1/battles/${encodeURIComponent(String(queryArg.id))}`,
            }),
            providesTags: ["Battles"],
        }),
        acceptBattle: build.mutation({
            query: (queryArg) => ({
                url: `/v1/battles/${encodeURIComponent(String(queryArg.id))}/accept`,
                method: "POST",
            }),
            invalidatesTags: ["Battles"],
        }),
        declineBattle: build.mutation({
            query: (queryArg) => ({
                url: `/v1/battles/${encodeURIComponent(String(queryArg.id))}/decline`,
                method: "POST",
            }),
            invalidatesTags: ["Battles"],
        }),
        cancelBattle: build.mutation({
            query: (queryArg) => ({
                url: `/v1/battles/${encodeURIComponent(String(queryArg.id))}/cancel`,
                method: "POST",
            }),
            invalidatesTags: ["Battles"],
        }),
        getLeaderboard: build.query({
            query: (queryArg) => ({
                url: `/v1/leaderboard`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    scope: queryArg.scope,
                    period: queryArg.period,
                },
            }),
            providesTags: ["Points"],
        }),
        getPointsHistory: build.query({
            query: (queryArg) => ({
                url: `/v1/me/points`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Points"],
        }),
        getHome: build.query({
            query: () => ({ url: `/v1/home` }),
            providesTags: ["Home"],
        }),
    }),
    overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
