import { RouteMap } from '../map/RouteMap';

/** A ride detail's route, meeting point and stops. Other props are those of RouteMap. */
export function RideMap({ ride, ...mapProps }) {
  return (
    <RouteMap
      polyline={ride.route.polyline}
      straightRanges={ride.route.straightRanges}
      distanceKm={ride.distanceKm}
      meetingPoint={{ lat: ride.meetLat, lon: ride.meetLon }}
      stops={ride.timeline.stops}
      {...mapProps}
    />
  );
}
