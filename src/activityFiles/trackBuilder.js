/**
 * @typedef {{lat: ?number, lon: ?number, elevationM: ?number, timeMs: ?number}} Trackpoint
 * @typedef {{sportName?: string, points: Trackpoint[]}} Segment `sportName` is the file's own word.
 */

/** Collects the segments of an XML file, whose elements arrive spread over many slices. */
export function createTrackBuilder() {
  let track = {};
  const segments = [{ track, points: [] }];
  const startSegment = () => segments.push({ track, points: [] });
  return {
    startSegment,
    startTrack() {
      track = {};
      startSegment();
    },
    /** Applies to the whole current track, because some apps write the sport after the points. */
    setSportName(sportName) {
      track.sportName = sportName;
    },
    addPoint(point) {
      segments[segments.length - 1].points.push(point);
    },
    /** @returns {Segment[]} */
    getSegments() {
      return segments.map(segment => ({ ...segment.track, points: segment.points }));
    },
  };
}
