/** The API's fields for a ride, from the form's values. */
export function buildRideFields(values, routeId) {
  return {
    title: values.title.trim(),
    description: values.description.trim(),
    startAt: values.startAt,
    meetLat: values.meetingPoint?.lat,
    meetLon: values.meetingPoint?.lon,
    meetLabel: values.meetLabel.trim(),
    routeId,
    stops: values.stops.map(({ kind, name, distanceKm, durationMinutes }) => ({
      kind,
      name,
      distanceKm,
      durationMinutes,
    })),
    paceMinKmh: values.paceBand.minKmh,
    paceMaxKmh: values.paceBand.maxKmh,
    capacity: values.capacity,
    visibility: values.visibility,
    isWeekly: values.isWeekly,
    tags: values.tags,
    bring: values.bring,
    weatherCallLeadMinutes: values.weatherCallLeadMinutes,
  };
}
