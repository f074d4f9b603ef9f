import { z } from 'zod';
import { positionSchema } from './commonSchemas.js';

const MAX_WAYPOINT_COUNT = 100;

export const waypointsSchema = z.array(positionSchema).min(2).max(MAX_WAYPOINT_COUNT);

export const routePreviewRequestSchema = z
  .object({ waypoints: waypointsSchema })
  .meta({ id: 'RoutePreviewRequest' });

const routeLegSchema = z
  .object({
    polyline: z.string(),
    distanceKm: z.number(),
    followsRoads: z.boolean(),
    straightReason: z
      .enum(['no_road_data', 'no_road_nearby', 'not_connected', 'too_long'])
      .nullable(),
  })
  .meta({ id: 'RouteLeg' });

export const routePreviewSchema = z
  .object({
    polyline: z.string(),
    distanceKm: z.number(),
    elevationGainM: z.number().nullable(),
    elevationProfile: z.array(z.number()).nullable().describe('Metres, evenly spaced'),
    legs: z.array(routeLegSchema).describe('One for each pair of consecutive waypoints'),
  })
  .meta({ id: 'RoutePreview' });
