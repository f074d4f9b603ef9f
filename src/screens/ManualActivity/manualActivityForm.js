import { z } from 'zod';
import { createMeasurementSchema, createNumberSchema } from '../../components/form/fieldSchemas';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { i18n } from '../../i18n/i18n';
import { moment } from '../../i18n/moment';

const LIMITS = FIELD_LIMITS.createActivity;
const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_MINUTE = 60;

const durationPartSchema = createNumberSchema({ minimum: 0, emptyValue: 0 });

function createMovingTimeSchema({ formatDuration }) {
  const { minimum, maximum } = LIMITS.movingTimeS;
  const message = i18n.t('activities:manual.movingTimeRange', {
    minimum: formatDuration(minimum),
    maximum: formatDuration(maximum),
  });
  return z
    .object({ hours: durationPartSchema, minutes: durationPartSchema })
    .transform(({ hours, minutes }) =>
      Math.round(hours * SECONDS_PER_HOUR + minutes * SECONDS_PER_MINUTE),
    )
    .refine(timeS => timeS >= minimum && timeS <= maximum, { message, path: ['hours'] });
}

/** Turns the form's text, typed in the rider's units, into the body of `POST /v1/activities`. */
export function createManualActivitySchema(formatters) {
  return z
    .object({
      startedAt: z
        .string()
        .refine(text => new Date(text) <= new Date(), i18n.t('activities:manual.future')),
      distance: createMeasurementSchema({ quantity: 'distance', formatters, ...LIMITS.distanceKm }),
      movingTime: createMovingTimeSchema(formatters),
      elevationGain: createMeasurementSchema({
        quantity: 'elevation',
        formatters,
        ...LIMITS.elevationGainM,
        emptyValue: 0,
      }),
    })
    .transform(values => ({
      source: 'manual',
      startedAt: values.startedAt,
      distanceKm: values.distance,
      movingTimeS: values.movingTime,
      elevationGainM: values.elevationGain,
    }));
}

export function createEmptyValues() {
  return {
    startedAt: moment().startOf('minute').toISOString(),
    distance: '',
    movingTime: { hours: '', minutes: '' },
    elevationGain: '',
  };
}

export function convertToFormValues(
  { startedAt, distanceKm, movingTimeS, elevationGainM },
  { convertToDisplay },
) {
  const formatInput = value => String(Number(value.toFixed(2)));
  return {
    startedAt,
    distance: formatInput(convertToDisplay('distance', distanceKm)),
    movingTime: {
      hours: formatInput(Math.floor(movingTimeS / SECONDS_PER_HOUR)),
      minutes: formatInput((movingTimeS % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    },
    elevationGain: formatInput(convertToDisplay('elevation', elevationGainM)),
  };
}

export function computeAverageSpeedKmh({ distanceKm, movingTimeS }) {
  return (distanceKm * SECONDS_PER_HOUR) / movingTimeS;
}
