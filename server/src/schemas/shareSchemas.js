import { z } from 'zod';
import { idSchema } from './commonSchemas.js';

export const shareTokenSchema = z.string().regex(/^[0-9a-f]{32}$/, 'Must be 32 hexadecimal digits');

export const sharedRideQuerySchema = z.object({
  token: shareTokenSchema.describe('The last segment of shareUrl'),
});

export const sharedRideSchema = z.object({ rideId: idSchema }).meta({ id: 'SharedRide' });
