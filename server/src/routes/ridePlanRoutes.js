import {
  inviteeCandidatePageSchema,
  inviteeQuerySchema,
  paceSuggestionSchema,
  rideAudienceSchema,
  ridePlanQuerySchema,
  rideTimesRequestSchema,
  routeQuerySchema,
} from '../schemas/ridePlanSchemas.js';
import { newRideSchema, rideDetailSchema } from '../schemas/rideSchemas.js';
import { rideTimesSchema, stopSuggestionsSchema } from '../schemas/rideTimelineSchemas.js';
import {
  getAudience,
  getPaceSuggestion,
  listInviteeCandidates,
} from '../services/matching/planRide.js';
import { previewRide } from '../services/rides/publishRide.js';
import { listStopSuggestions } from '../services/rides/rideStops.js';
import { previewRideTimes } from '../services/rides/rideTimeline.js';
import { defineOperation } from './defineOperation.js';

const RIDER_SEARCH_RATE_LIMIT = {
  name: 'ridePlan',
  maxCount: 300,
  windowS: 60,
  isPerProcess: true,
};
const STOP_PLANNING_RATE_LIMIT = { ...RIDER_SEARCH_RATE_LIMIT, name: 'stopPlanning' };

export const ridePlanOperations = [
  defineOperation({
    operationId: 'getRidePaceSuggestion',
    method: 'get',
    path: '/v1/ride-plans/pace',
    tag: 'Rides',
    summary: "Read the organiser's forecast for a route, and a pace band around it",
    query: routeQuerySchema,
    response: paceSuggestionSchema,
    handle: ({ database, user, query, now }) => getPaceSuggestion(database, { user, query, now }),
  }),
  defineOperation({
    operationId: 'listStopSuggestions',
    method: 'get',
    path: '/v1/ride-plans/stops',
    tag: 'Rides',
    summary: "Suggest stops at a route's big climbs and highlights",
    query: routeQuerySchema,
    response: stopSuggestionsSchema,
    rateLimit: STOP_PLANNING_RATE_LIMIT,
    handle: ({ database, user, query: { routeId }, language }) =>
      listStopSuggestions(database, { routeId, user, language }),
  }),
  defineOperation({
    operationId: 'previewRideTimes',
    method: 'post',
    path: '/v1/ride-plans/times',
    tag: 'Rides',
    summary: 'Estimate when a planned ride reaches its stops and its finish',
    isReadOnly: true,
    body: rideTimesRequestSchema,
    response: rideTimesSchema,
    rateLimit: STOP_PLANNING_RATE_LIMIT,
    handle: ({ database, user, body }) => previewRideTimes(database, { user, body }),
  }),
  defineOperation({
    operationId: 'getRideAudience',
    method: 'get',
    path: '/v1/ride-plans/audience',
    tag: 'Rides',
    summary: "Estimate nearby riders' speeds on a planned ride, and how many match it",
    query: ridePlanQuerySchema,
    response: rideAudienceSchema,
    rateLimit: RIDER_SEARCH_RATE_LIMIT,
    handle: ({ database, user, query }) => getAudience(database, { user, query }),
  }),
  defineOperation({
    operationId: 'listInviteeCandidates',
    method: 'get',
    path: '/v1/ride-plans/invitees',
    tag: 'Rides',
    summary: 'List friends and then other riders to invite, with how the ride suits each',
    query: inviteeQuerySchema,
    response: inviteeCandidatePageSchema,
    rateLimit: RIDER_SEARCH_RATE_LIMIT,
    handle: ({ database, user, query, language }) =>
      listInviteeCandidates(database, { user, query, language }),
  }),
  defineOperation({
    operationId: 'previewRide',
    method: 'post',
    path: '/v1/ride-plans/preview',
    tag: 'Rides',
    summary: 'Show an unpublished ride in the form of a published one',
    isReadOnly: true,
    body: newRideSchema,
    response: rideDetailSchema,
    handle: ({ database, user, body, now }) => previewRide(database, { user, body, now }),
  }),
];
