import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { isSameCoordinate } from '../../../components/map/mapGeometry';
import { useGetLocationLabelQuery } from '../../../data/api';
import { keepLocalTime } from './startTimes';

/** The pin keeps its previous `label`, by which the lookup recognises an unedited `meetLabel`. */
export function moveMeetingPin(form, { lat, lon }, { isRouteStart = false } = {}) {
  const label = form.getValues('meetingPoint')?.label;
  form.setValue('meetingPoint', { lat, lon, label, isRouteStart, isLookedUp: false });
  form.clearErrors('meetingPoint');
}

/** The organiser enters local time, so a change of time zone keeps the date and time of day. */
function applyTimeZone(form, timeZone) {
  form.setValue('startAt', keepLocalTime(form.getValues(), timeZone));
  form.setValue('timeZone', timeZone);
}

export function selectMeetingLocation(form, { lat, lon, label, timeZone }) {
  applyTimeZone(form, timeZone);
  form.setValue('meetingPoint', { lat, lon, label, isRouteStart: false, isLookedUp: true });
  form.setValue('meetLabel', label);
  form.clearErrors(['meetingPoint', 'meetLabel']);
}

function applyLookup(form, { label, timeZone }) {
  const { meetingPoint, meetLabel } = form.getValues();
  applyTimeZone(form, timeZone);
  form.setValue('meetingPoint', { ...meetingPoint, label, isLookedUp: true });
  if (meetLabel === '' || meetLabel === meetingPoint.label) {
    form.setValue('meetLabel', label);
    form.clearErrors('meetLabel');
  }
}

/**
 * Keeps the meeting point at `routeStart` until the organiser moves it, and looks up the label and
 * time zone of a moved pin. Returns that lookup's query.
 */
export function useMeetingPoint(form, routeStart) {
  const meetingPoint = useWatch({ control: form.control, name: 'meetingPoint' });
  const needsLookup = Boolean(meetingPoint) && !meetingPoint.isLookedUp;
  const lookup = useGetLocationLabelQuery(
    { lat: meetingPoint?.lat, lon: meetingPoint?.lon },
    { skip: !needsLookup },
  );

  useEffect(() => {
    const current = form.getValues('meetingPoint');
    if (
      routeStart &&
      (!current || (current.isRouteStart && !isSameCoordinate(current, routeStart)))
    ) {
      moveMeetingPin(form, routeStart, { isRouteStart: true });
    }
  }, [form, routeStart]);

  useEffect(() => {
    if (
      lookup.currentData &&
      isSameCoordinate(lookup.originalArgs, form.getValues('meetingPoint'))
    ) {
      applyLookup(form, lookup.currentData);
    }
  }, [form, lookup.currentData, lookup.originalArgs]);

  return lookup;
}
