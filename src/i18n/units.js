const KILOMETRES_PER_MILE = 1.609344;
const METRES_PER_FOOT = 0.3048;
const SECONDS_PER_HOUR = 3600;

const HOURS = { name: 'hours', apiUnitCount: SECONDS_PER_HOUR };
const RIDES = { name: 'rides', apiUnitCount: 1 };

/** The API's units are km (distance), km/h (speed), m (elevation) and seconds (time). */
const DISPLAY_UNITS = {
  metric: {
    distance: { name: 'kilometres', apiUnitCount: 1 },
    speed: { name: 'kilometresPerHour', apiUnitCount: 1 },
    elevation: { name: 'metres', apiUnitCount: 1 },
    time: HOURS,
    rides: RIDES,
  },
  imperial: {
    distance: { name: 'miles', apiUnitCount: KILOMETRES_PER_MILE },
    speed: { name: 'milesPerHour', apiUnitCount: KILOMETRES_PER_MILE },
    elevation: { name: 'feet', apiUnitCount: METRES_PER_FOOT },
    time: HOURS,
    rides: RIDES,
  },
};

/**
 * @param {'distance'|'speed'|'elevation'|'time'|'rides'} quantity
 * @param {'metric'|'imperial'} units
 */
export function getDisplayUnit(quantity, units) {
  return DISPLAY_UNITS[units][quantity];
}
