/**
 * Riding a way costs its length times a factor of at least 1. A highway type without a factor,
 * such as motorway or steps, is never used.
 */
const FACTOR_BY_HIGHWAY = new Map([
  ['cycleway', 1.1],
  ['path', 1.25],
  ['unclassified', 1.3],
  ['tertiary', 1.3],
  ['residential', 1.4],
  ['secondary', 1.45],
  ['living_street', 1.6],
  ['primary', 1.6],
  ['road', 1.6],
  ['trunk', 1.9],
  ['service', 2],
  ['footway', 2],
  ['pedestrian', 2],
  ['track', 2],
]);
const UNPAVED_MULTIPLIER = 2.5;
const RESTRICTED_MULTIPLIER = 3;
const CYCLE_ROUTE_MULTIPLIER = 0.75;

const OPEN_ACCESS_VALUES = new Set(['yes', 'designated', 'official', 'permissive']);
const RESTRICTED_ACCESS_VALUES = new Set(['destination', 'customers', 'dismount', 'discouraged']);
const CLOSED_ACCESS_VALUES = new Set([
  'no',
  'private',
  'permit',
  'military',
  'emergency',
  'delivery',
  'agricultural',
  'forestry',
  'use_sidepath',
]);
const PAVED_SURFACE_PATTERN = /^(paved|asphalt|chipseal|concrete|paving_stones|metal|wood)/;
const FORWARD_ONEWAY_VALUES = new Set(['yes', 'true', '1']);
const CYCLEWAY_KEYS = ['cycleway', 'cycleway:left', 'cycleway:right'];

/** The most specific access tag applies. A bicycle may be wheeled through a pedestrian street. */
function getBicycleAccess(tags) {
  const defaultAccess = tags.highway === 'pedestrian' ? 'dismount' : 'yes';
  return (tags.bicycle ?? tags.vehicle ?? tags.access ?? defaultAccess).split(';')[0];
}

function isPaved(tags) {
  if (tags.surface) {
    return PAVED_SURFACE_PATTERN.test(tags.surface);
  }
  if (tags.highway === 'track') {
    return tags.tracktype === 'grade1';
  }
  return tags.highway !== 'path' || tags.bicycle === 'designated';
}

function isRideable(tags, isCycleRoute) {
  if (tags.motorroad === 'yes' || CLOSED_ACCESS_VALUES.has(getBicycleAccess(tags))) {
    return false;
  }
  // An unpaved path without a bicycle tag is usually a hiking trail.
  const needsBicycleTag = tags.highway === 'footway' || (tags.highway === 'path' && !isPaved(tags));
  const hasBicycleTag = OPEN_ACCESS_VALUES.has(tags.bicycle) || tags.bicycle === 'dismount';
  return !needsBicycleTag || hasBicycleTag || isCycleRoute;
}

function getBicycleOneway(tags) {
  if (tags['oneway:bicycle']) {
    return tags['oneway:bicycle'];
  }
  const hasContraflowLane = CYCLEWAY_KEYS.some(
    key => tags[key]?.startsWith('opposite') || ['-1', 'no'].includes(tags[`${key}:oneway`]),
  );
  if (hasContraflowLane) {
    return 'no';
  }
  return tags.oneway ?? (['roundabout', 'circular'].includes(tags.junction) ? 'yes' : 'no');
}

/**
 * @param {boolean} [isCycleRoute] Whether a signed cycle route lists the way.
 * @returns {?{forwardFactor: ?number, backwardFactor: ?number}} Null for a way that bicycles cannot
 *   use, and a null factor for a forbidden direction.
 */
export function computeCostFactors(tags, isCycleRoute = false) {
  const baseFactor = FACTOR_BY_HIGHWAY.get(tags.highway?.replace(/_link$/, ''));
  if (!baseFactor || !isRideable(tags, isCycleRoute)) {
    return null;
  }
  const factor =
    baseFactor *
    (isPaved(tags) ? 1 : UNPAVED_MULTIPLIER) *
    (RESTRICTED_ACCESS_VALUES.has(getBicycleAccess(tags)) ? RESTRICTED_MULTIPLIER : 1);
  const oneway = getBicycleOneway(tags);
  return {
    forwardFactor: oneway === '-1' ? null : factor,
    backwardFactor: FORWARD_ONEWAY_VALUES.has(oneway) ? null : factor,
  };
}

export function applyCycleRouteDiscount(factor) {
  return Math.max(1, factor * CYCLE_ROUTE_MULTIPLIER);
}

export function isClosedBarrier(nodeTags) {
  return Boolean(nodeTags.barrier) && CLOSED_ACCESS_VALUES.has(getBicycleAccess(nodeTags));
}

export function isSignedCycleRoute(relationTags) {
  return relationTags.route === 'bicycle' && relationTags.state !== 'proposed';
}
