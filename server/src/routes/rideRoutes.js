import { idParamsSchema } from '../schemas/commonSchemas.js';
import { newAnnouncementSchema } from '../schemas/rideDaySchemas.js';
import {
  newRideSchema,
  participantParamsSchema,
  rideCancellationSchema,
  rideChangesSchema,
  rideDetailSchema,
  rideInvitationsSchema,
  rideParticipantPageSchema,
} from '../schemas/rideSchemas.js';
import { rideDetailQuerySchema } from '../schemas/rideSearchSchemas.js';
import { exportedFileSchema } from '../schemas/routeSchemas.js';
import { sharedRideQuerySchema, sharedRideSchema } from '../schemas/shareSchemas.js';
import { postAnnouncement } from '../services/rides/announcements.js';
import { cancelRide } from '../services/rides/cancelRide.js';
import { editRide } from '../services/rides/editRide.js';
import { exportRideCalendar, exportRideGpx } from '../services/rides/exportRide.js';
import { inviteRiders } from '../services/rides/inviteRiders.js';
import { listRideParticipants } from '../services/rides/listRideParticipants.js';
import {
  declineInvitation,
  joinRide,
  leaveRide,
  removeParticipant,
} from '../services/rides/participation.js';
import { publishRide } from '../services/rides/publishRide.js';
import { getRide, loadRideDetail } from '../services/rides/rideDetail.js';
import { stopRepeating } from '../services/rides/rideSeries.js';
import { requestSeatAlert, withdrawSeatAlert } from '../services/rides/seatAlerts.js';
import { resolveShareToken, shareRide } from '../services/rides/shareRide.js';
import { confirmWeather } from '../services/rides/weatherCalls.js';
import { defineOperation } from './defineOperation.js';

/** A write to one ride, which responds with the updated ride. */
function defineRideWrite({ write, ...operation }) {
  return defineOperation({
    method: 'post',
    tag: 'Rides',
    params: idParamsSchema,
    response: rideDetailSchema,
    ...operation,
    async handle({ transaction, user, params: { id: rideId }, body, publicUrl, now }) {
      await write(transaction, { ...body, rideId, userId: user.id, now });
      return loadRideDetail(transaction, { rideId, user, publicUrl, now });
    },
  });
}

export const rideOperations = [
  defineOperation({
    operationId: 'createRide',
    method: 'post',
    path: '/v1/rides',
    tag: 'Rides',
    summary: 'Publish a ride',
    body: newRideSchema,
    response: rideDetailSchema,
    status: 201,
    rateLimit: { name: 'createRide', maxCount: 300, windowS: 3600 },
    async handle({ transaction, user, body, publicUrl, now }) {
      const rideId = await publishRide(transaction, { user, body, now });
      return loadRideDetail(transaction, { rideId, user, publicUrl, now });
    },
  }),
  defineOperation({
    operationId: 'getRide',
    method: 'get',
    path: '/v1/rides/{id}',
    tag: 'Rides',
    summary: "Read a ride, with the rider's forecast and the group's speeds",
    params: idParamsSchema,
    query: rideDetailQuerySchema,
    response: rideDetailSchema,
    handle: ({ database, user, params, query: position, publicUrl, now }) =>
      getRide(database, { rideId: params.id, user, position, publicUrl, now }),
  }),
  defineOperation({
    operationId: 'updateRide',
    method: 'patch',
    path: '/v1/rides/{id}',
    tag: 'Rides',
    summary: 'Edit a ride that has not started',
    params: idParamsSchema,
    body: rideChangesSchema,
    response: rideDetailSchema,
    rateLimit: { name: 'updateRide', maxCount: 60, windowS: 3600 },
    async handle({ transaction, user, params: { id: rideId }, body, publicUrl, now }) {
      await editRide(transaction, { rideId, user, changes: body, now });
      return loadRideDetail(transaction, { rideId, user, publicUrl, now });
    },
  }),
  defineRideWrite({
    operationId: 'joinRide',
    path: '/v1/rides/{id}/join',
    summary: 'Join a ride',
    write: joinRide,
  }),
  defineRideWrite({
    operationId: 'leaveRide',
    path: '/v1/rides/{id}/leave',
    summary: 'Leave a ride',
    write: leaveRide,
  }),
  defineRideWrite({
    operationId: 'requestSeatAlert',
    method: 'put',
    path: '/v1/rides/{id}/seat-alert',
    summary: 'Ask to be notified once when a full ride has a seat',
    rateLimit: { name: 'requestSeatAlert', maxCount: 60, windowS: 3600 },
    write: requestSeatAlert,
  }),
  defineRideWrite({
    operationId: 'withdrawSeatAlert',
    method: 'delete',
    path: '/v1/rides/{id}/seat-alert',
    summary: 'Stop waiting for a seat',
    write: withdrawSeatAlert,
  }),
  defineRideWrite({
    operationId: 'endRideSeries',
    method: 'delete',
    path: '/v1/rides/{id}/series',
    summary: 'Stop repeating a weekly ride, and keep the rides that are published',
    write: stopRepeating,
  }),
  defineRideWrite({
    operationId: 'cancelRide',
    path: '/v1/rides/{id}/cancel',
    summary: 'Cancel a ride and notify its participants',
    body: rideCancellationSchema,
    write: cancelRide,
  }),
  defineRideWrite({
    operationId: 'postRideAnnouncement',
    path: '/v1/rides/{id}/announcements',
    summary: 'Pin an announcement on a ride, and send it to the joined riders',
    body: newAnnouncementSchema,
    write: postAnnouncement,
  }),
  defineRideWrite({
    operationId: 'confirmRideWeather',
    path: '/v1/rides/{id}/confirm-weather',
    summary: 'Answer the weather call: the ride takes place',
    write: confirmWeather,
  }),
  defineRideWrite({
    operationId: 'inviteRiders',
    path: '/v1/rides/{id}/invite',
    summary: 'Invite riders to a ride',
    body: rideInvitationsSchema,
    write: inviteRiders,
  }),
  defineRideWrite({
    operationId: 'declineRideInvitation',
    path: '/v1/rides/{id}/decline',
    summary: 'Decline an invitation',
    write: declineInvitation,
  }),
  defineRideWrite({
    operationId: 'shareRide',
    path: '/v1/rides/{id}/share',
    summary: 'Give a public ride a shareUrl, unless it has one',
    write: shareRide,
  }),
  defineOperation({
    operationId: 'getSharedRide',
    method: 'get',
    path: '/v1/shared-ride',
    tag: 'Rides',
    summary: 'Find the ride of a shareUrl',
    query: sharedRideQuerySchema,
    response: sharedRideSchema,
    handle: ({ database, user, query }) =>
      resolveShareToken(database, { shareToken: query.token, userId: user.id }),
  }),
  defineOperation({
    operationId: 'listRideParticipants',
    method: 'get',
    path: '/v1/rides/{id}/participants',
    tag: 'Rides',
    summary: "List a ride's joined riders and, for its organiser, the invitees",
    params: idParamsSchema,
    response: rideParticipantPageSchema,
    handle: ({ database, user, params, language, now }) =>
      listRideParticipants(database, { rideId: params.id, userId: user.id, language, now }),
  }),
  defineOperation({
    operationId: 'removeRideParticipant',
    method: 'delete',
    path: '/v1/rides/{id}/participants/{userId}',
    tag: 'Rides',
    summary: 'Remove a joined or invited rider, who cannot join again',
    params: participantParamsSchema,
    handle: ({ transaction, user, params: { id: rideId, userId: participantId }, now }) =>
      removeParticipant(transaction, { rideId, userId: user.id, participantId, now }),
  }),
  defineOperation({
    operationId: 'exportRideGpx',
    method: 'get',
    path: '/v1/rides/{id}/gpx',
    tag: 'Rides',
    summary: "Export a ride's route as a GPX file",
    params: idParamsSchema,
    response: exportedFileSchema,
    handle: ({ database, user, params }) =>
      exportRideGpx(database, { rideId: params.id, userId: user.id }),
  }),
  defineOperation({
    operationId: 'exportRideCalendar',
    method: 'get',
    path: '/v1/rides/{id}/calendar',
    tag: 'Rides',
    summary: 'Export a ride as an iCalendar file',
    params: idParamsSchema,
    response: exportedFileSchema,
    handle: ({ database, user, params, now }) =>
      exportRideCalendar(database, { rideId: params.id, userId: user.id, now }),
  }),
];
