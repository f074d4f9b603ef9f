import { z } from 'zod';
import { createMeasurementSchema, createNumberSchema } from '../../components/form/fieldSchemas';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { i18n } from '../../i18n/i18n';
import { moment } from '../../i18n/moment';

const LIMITS = FIELD_LIMITS.createActivity;
const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_MINUTE = 60;

const durationPartSchema = createNumberSchema({ minimum: 0, emptyValue: 0 });
const durationSchema = z
  .object({ hours: durationPartSchema, minutes: durationPartSchema })
  .transform(({ hours, minutes }) =>
    Math.round(hours * SECONDS_PER_HOUR + minutes * SECONDS_PER_MINUTE),
  );

/** Undefined while the typed `hours` or `minutes` are not a number. */
export function parseMovingTimeS({ hours, minutes }) {
  return durationSchema.safeParse({ hours, minutes }).data;
}

function createMovingTimeSchema({ formatDuration }) {
  const { minimum, maximum } = LIMITS.movingTimeS;
  const message = i18n.t('activities:manual.movingTimeRange', {
    minimum: formatDuration(minimum),
    maximum: formatDuration(maximum),
  });
  return durationSchema.refine(timeS => timeS >= minimum && timeS <= maximum, {
    message,
    path: ['hours'],
  });
}

/** Turns the form's text, typed in the rider's units, into the body of `POST /v1/activities`. */
export function createManualActivitySchema(formatters) {
  return z
    .object({
      startedAt: z
        .string()
        .refine(text => new Date(text) <= new Date(), i18n.t('activities:manual.future')),
      distanceKm: createMeasurementSchema({
        quantity: 'distance',
        formatters,
        ...LIMITS.distanceKm,
      }),
      movingTimeS: createMovingTimeSchema(formatters),
      elevationGainM: createMeasurementSchema({
        quantity: 'elevation',
        formatters,
        ...LIMITS.elevationGainM,
        emptyValue: 0,
      }),
    })
    .transform(values => ({ source: 'manual', ...values }));
}

/** The time stays empty even with `rideValues`, because an entry is an input of the forecast. */
export function createInitialValues(rideValues, { formatFieldText }) {
  return {
    startedAt: rideValues?.startedAt ?? moment().startOf('minute').toISOString(),
    distanceKm: formatFieldText('distance', rideValues?.distanceKm ?? null),
    movingTimeS: { hours: '', minutes: '' },
    elevationGainM: formatFieldText('elevation', rideValues?.elevationGainM ?? null),
  };
}

export function convertToFormValues(
  { startedAt, distanceKm, movingTimeS, elevationGainM },
  { convertToDisplay },
) {
  const formatInput = value => String(Number(value.toFixed(2)));
  const movingTime = moment.duration(Math.round(movingTimeS / SECONDS_PER_MINUTE), 'minutes');
  return {
    startedAt,
    distanceKm: formatInput(convertToDisplay('distance', distanceKm)),
    movingTimeS: {
      hours: String(Math.floor(movingTime.asHours())),
      minutes: String(movingTime.minutes()),
    },
    elevationGainM: formatInput(convertToDisplay('elevation', elevationGainM)),
  };
}

export function computeAverageSpeedKmh({ distanceKm, movingTimeS }) {
  return (distanceKm * SECONDS_PER_HOUR) / movingTimeS;
}
