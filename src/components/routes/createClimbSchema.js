import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { createMeasurementSchema } from '../form/fieldSchemas';

const LIMITS = FIELD_LIMITS.createRoute.elevationGainM;

/** The climbing that a rider enters for a route or a previewed line. Empty text gives null. */
export function createClimbSchema({ maxElevationGainM }, formatters) {
  return createMeasurementSchema({
    minimum: LIMITS.minimum,
    maximum: Math.min(LIMITS.maximum, maxElevationGainM),
    quantity: 'elevation',
    formatters,
    emptyValue: null,
  });
}
