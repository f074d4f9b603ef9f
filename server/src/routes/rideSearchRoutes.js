import { ridePageSchema } from '../schemas/rideSchemas.js';
import {
  myRideQuerySchema,
  recommendationPageSchema,
  recommendationQuerySchema,
  ridePinQuerySchema,
  ridePinsSchema,
  rideQuerySchema,
} from '../schemas/rideSearchSchemas.js';
import { listRidePins, listRides } from '../services/matching/discoverRides.js';
import { listRecommendations } from '../services/matching/listRecommendations.js';
import { listMyRides } from '../services/rides/listMyRides.js';
import { defineOperation } from './defineOperation.js';

export const rideSearchOperations = [
  defineOperation({
    operationId: 'listRecommendations',
    method: 'get',
    path: '/v1/recommendations',
    tag: 'Rides',
    summary: 'List joinable rides in the travel radius that score 60 or more, best first',
    query: recommendationQuerySchema,
    response: recommendationPageSchema,
    handle: ({ database, user, query, now }) => listRecommendations(database, { user, query, now }),
  }),
  defineOperation({
    operationId: 'listRides',
    method: 'get',
    path: '/v1/rides',
    tag: 'Rides',
    summary: 'Search the visible upcoming rides',
    query: rideQuerySchema,
    response: ridePageSchema,
    handle: ({ database, user, query, now }) => listRides(database, { user, query, now }),
  }),
  defineOperation({
    operationId: 'listRidePins',
    method: 'get',
    path: '/v1/ride-pins',
    tag: 'Rides',
    summary: 'List the meeting points of the 300 soonest rides that pass the filters',
    query: ridePinQuerySchema,
    response: ridePinsSchema,
    handle: ({ database, user, query, now }) => listRidePins(database, { user, query, now }),
  }),
  defineOperation({
    operationId: 'listMyRides',
    method: 'get',
    path: '/v1/me/rides',
    tag: 'Rides',
    summary: "List the rider's upcoming rides, open invitations, or past and cancelled rides",
    query: myRideQuerySchema,
    response: ridePageSchema,
    handle: ({ database, user, query, now }) => listMyRides(database, { user, query, now }),
  }),
];
