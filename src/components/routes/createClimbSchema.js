import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { createMeasurementSchema } from '../form/fieldSchemas';

/** The climbing that a rider enters for a route. Empty text means unknown. */
export function createClimbSchema(formatters) {
  return createMeasurementSchema({
    ...FIELD_LIMITS.createRoute.elevationGainM,
    quantity: 'elevation',
    formatters,
    emptyValue: null,
  });
}
