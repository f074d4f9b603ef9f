import { idParamsSchema } from '../schemas/commonSchemas.js';
import {
  attendanceAnswerSchema,
  paceRatingSchema,
  rideResultSchema,
} from '../schemas/rideResultSchemas.js';
import { getRideResult } from '../services/rideResults/getRideResult.js';
import { ratePace, updateAttendance } from '../services/rideResults/rideAnswers.js';
import { defineOperation } from './defineOperation.js';

export const rideResultOperations = [
  defineOperation({
    operationId: 'getRideResult',
    method: 'get',
    path: '/v1/rides/{id}/result',
    tag: 'Rides',
    summary: "Read a joined rider's result of a finished ride, beside the forecast from before it",
    params: idParamsSchema,
    response: rideResultSchema,
    handle: ({ database, user, params, language, now }) =>
      getRideResult(database, { rideId: params.id, user, language, now }),
  }),
  defineOperation({
    operationId: 'updateRideAttendance',
    method: 'put',
    path: '/v1/rides/{id}/attendance',
    tag: 'Rides',
    summary: 'Say that the rider missed a finished ride, or withdraw that answer',
    params: idParamsSchema,
    body: attendanceAnswerSchema,
    handle: ({ transaction, user, params, body, now }) =>
      updateAttendance(transaction, { ...body, rideId: params.id, userId: user.id, now }),
  }),
  defineOperation({
    operationId: 'rateRidePace',
    method: 'post',
    path: '/v1/rides/{id}/pace-rating',
    tag: 'Rides',
    summary: "Add an anonymous rating of a finished ride's pace to its organiser's totals",
    params: idParamsSchema,
    body: paceRatingSchema,
    isBodySecret: true,
    handle: ({ transaction, user, params, body, now }) =>
      ratePace(transaction, { ...body, rideId: params.id, userId: user.id, now }),
  }),
];
