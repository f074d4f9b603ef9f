import { classifySport } from './sports.js';

/**
 * @typedef {object} Trackpoint
 * @property {?number} lat
 * @property {?number} lon
 * @property {?number} elevationM
 * @property {?number} timeMs
 * @property {number} [odometerM] The device's own distance from the start.
 *
 * @typedef {object} Segment
 * @property {import('./sports.js').Sport} [sport]
 * @property {boolean} [isPlanned] Whether it belongs to a course, whose times are invented.
 * @property {Trackpoint[]} points
 */

/** Collects the segments of an XML file, whose elements arrive spread over many slices. */
export function createTrackBuilder() {
  let track = {};
  const segments = [{ track, points: [] }];
  const startSegment = () => segments.push({ track, points: [] });
  return {
    startSegment,
    startTrack({ isPlanned = false } = {}) {
      track = { isPlanned };
      startSegment();
    },
    /** Applies to the whole current track, because some apps write the sport after the points. */
    setSportName(sportName) {
      track.sport = classifySport(sportName);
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
