import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { computeDistanceM, isSameCoordinate } from '../../../components/map/mapGeometry';
import { useGetLocationLabelQuery } from '../../../data/api';
import { keepLocalTime } from './startTimes';

/**
 * @typedef {object} MeetingPoint The pin, whose text is the form's `meetLabel`.
 * @property {number} lat
 * @property {number} lon
 * @property {boolean} isRouteStart Whether it follows the route's start.
 * @property {boolean} isLookedUp
 * @property {string} [label] The latest looked-up text. Any other `meetLabel` is the organiser's own.
 * @property {?{text: string, lat: number, lon: number}} [labelOrigin] Where `text` was first used.
 * @property {?string} [replacedLabel] The organiser's own text, once the pin has left its origin.
 */

const MAX_LABEL_DISTANCE_M = 500;

function hasOwnLabel({ meetingPoint, meetLabel }) {
  return meetLabel !== '' && meetLabel !== meetingPoint.label;
}

function getLabelOrigin({ lat, lon, labelOrigin }, text) {
  return labelOrigin?.text === text ? labelOrigin : { text, lat, lon };
}

/** A pin that moves over MAX_LABEL_DISTANCE_M from its label's origin loses the label. */
export function moveMeetingPin(form, { lat, lon }, { isRouteStart = false } = {}) {
  const { meetingPoint, meetLabel } = form.getValues();
  const movedPoint = { ...meetingPoint, lat, lon, isRouteStart, isLookedUp: false };
  const labelOrigin = getLabelOrigin(meetingPoint ?? movedPoint, meetLabel);
  if (computeDistanceM(labelOrigin, movedPoint) <= MAX_LABEL_DISTANCE_M) {
    form.setValue('meetingPoint', { ...movedPoint, labelOrigin });
  } else {
    const replacedLabel = hasOwnLabel({ meetingPoint, meetLabel })
      ? meetLabel
      : meetingPoint.replacedLabel;
    form.setValue('meetingPoint', { ...movedPoint, labelOrigin: null, replacedLabel });
    form.setValue('meetLabel', '');
  }
  form.clearErrors('meetingPoint');
}

export function restoreMeetingLabel(form) {
  const meetingPoint = form.getValues('meetingPoint');
  form.setValue('meetLabel', meetingPoint.replacedLabel);
  form.setValue('meetingPoint', { ...meetingPoint, replacedLabel: null });
  form.clearErrors('meetLabel');
}

/** The organiser enters local time, so a change of time zone keeps the date and time of day. */
function applyTimeZone(form, timeZone) {
  form.setValue('startAt', keepLocalTime(form.getValues(), timeZone));
  form.setValue('timeZone', timeZone);
}

export function selectMeetingLocation(form, { lat, lon, label, timeZone }) {
  applyTimeZone(form, timeZone);
  form.setValue('meetingPoint', { lat, lon, isRouteStart: false, isLookedUp: true });
  form.setValue('meetLabel', label);
  form.clearErrors(['meetingPoint', 'meetLabel']);
}

function applyLookup(form, { label, timeZone }) {
  const { meetingPoint, meetLabel } = form.getValues();
  applyTimeZone(form, timeZone);
  form.setValue('meetingPoint', { ...meetingPoint, label, isLookedUp: true });
  if (!hasOwnLabel({ meetingPoint, meetLabel })) {
    form.setValue('meetLabel', label);
    form.clearErrors('meetLabel');
  }
}

function followRouteStart(form, routeStart) {
  const { meetingPoint, meetLabel } = form.getValues();
  if (meetingPoint && (!meetingPoint.isRouteStart || isSameCoordinate(meetingPoint, routeStart))) {
    return;
  }
  if (meetingPoint && hasOwnLabel({ meetingPoint, meetLabel })) {
    form.setValue('meetingPoint', { ...meetingPoint, isRouteStart: false });
  } else {
    moveMeetingPin(form, routeStart, { isRouteStart: true });
  }
}

/**
 * Keeps the meeting point at `routeStart` until the organiser moves or labels it, and looks up the
 * label and time zone of a moved pin. Returns that lookup's query.
 */
export function useMeetingPoint(form, routeStart) {
  const meetingPoint = useWatch({ control: form.control, name: 'meetingPoint' });
  const needsLookup = Boolean(meetingPoint) && !meetingPoint.isLookedUp;
  const lookup = useGetLocationLabelQuery(
    { lat: meetingPoint?.lat, lon: meetingPoint?.lon },
    { skip: !needsLookup },
  );

  useEffect(() => {
    if (routeStart) {
      followRouteStart(form, routeStart);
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
