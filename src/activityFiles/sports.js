// Strava's GPX gives a number: 4 hike, 9 run, 10 walk, 16 swim, 17 virtual ride, 18 e-bike ride.
const UNSUPPORTED_SPORT_PATTERN = /^(4|9|10|16)$|run(ning)?\b|\bjog|walk|\bhik(e|ing)|swim/i;
const VIRTUAL_RIDE_PATTERN = /^17$|virtual|indoor/i;
const EBIKE_RIDE_PATTERN = /^18$|\be ?(mountain ?)?bik|\be ?mtb/i;

/** Whether a file's own word for its sport declares a run, walk, hike or swim. */
export function isUnsupportedSport(sportName) {
  return UNSUPPORTED_SPORT_PATTERN.test(separateWords(sportName));
}

/** @returns {'standard' | 'virtual' | 'ebike'} An unknown or missing name is a standard ride. */
export function getRideType(sportName) {
  const words = separateWords(sportName);
  if (VIRTUAL_RIDE_PATTERN.test(words)) {
    return 'virtual';
  }
  return EBIKE_RIDE_PATTERN.test(words) ? 'ebike' : 'standard';
}

function separateWords(sportName = '') {
  return sportName.replace(/[_-]/g, ' ');
}
