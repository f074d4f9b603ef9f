import { accountOperations } from './accountRoutes.js';
import { activityOperations } from './activityRoutes.js';
import { authOperations } from './authRoutes.js';
import { battleOperations } from './battleRoutes.js';
import { challengeOperations } from './challengeRoutes.js';
import { chatOperations } from './chatRoutes.js';
import { curatedRouteOperations } from './curatedRouteRoutes.js';
import { friendOperations } from './friendRoutes.js';
import { healthOperations } from './healthRoutes.js';
import { homeOperations } from './homeRoutes.js';
import { locationOperations } from './locationRoutes.js';
import { moderationOperations } from './moderationRoutes.js';
import { notificationOperations } from './notificationRoutes.js';
import { pointsOperations } from './pointsRoutes.js';
import { profileOperations } from './profileRoutes.js';
import { regionOperations } from './regionRoutes.js';
import { ridePlanOperations } from './ridePlanRoutes.js';
import { rideResultOperations } from './rideResultRoutes.js';
import { rideOperations } from './rideRoutes.js';
import { riderOperations } from './riderRoutes.js';
import { rideSearchOperations } from './rideSearchRoutes.js';
import { routePreviewOperations } from './routePreviewRoutes.js';
import { routeOperations } from './routeRoutes.js';

export const operations = [
  // Express matches in this order, so a fixed path precedes a parameter at the same position.
  ...healthOperations,
  ...authOperations,
  ...profileOperations,
  ...accountOperations,
  ...regionOperations,
  ...locationOperations,
  ...routePreviewOperations,
  ...routeOperations,
  ...curatedRouteOperations,
  ...activityOperations,
  ...rideOperations,
  ...rideResultOperations,
  ...rideSearchOperations,
  ...ridePlanOperations,
  ...riderOperations,
  ...friendOperations,
  ...moderationOperations,
  ...chatOperations,
  ...notificationOperations,
  ...challengeOperations,
  ...battleOperations,
  ...pointsOperations,
  ...homeOperations,
];
