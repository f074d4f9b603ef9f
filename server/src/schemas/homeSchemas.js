import { z } from 'zod';
import { battlePageSchema } from './battleSchemas.js';
import { challengeListSchema } from './challengeSchemas.js';
import { similarRiderListSchema } from './riderSchemas.js';
import { ridePageSchema } from './rideSchemas.js';
import { recommendationPageSchema } from './rideSearchSchemas.js';

export const homeSchema = z
  .object({
    recommendations: recommendationPageSchema,
    upcomingRides: ridePageSchema,
    invitedRides: ridePageSchema,
    pendingBattles: battlePageSchema,
    challenges: challengeListSchema,
    similarRiders: similarRiderListSchema,
  })
  .meta({ id: 'Home' });
