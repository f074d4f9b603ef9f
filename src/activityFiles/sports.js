/**
 * @typedef {'standard' | 'virtual' | 'ebike' | 'unsupported' | 'generic' | 'unknown'} Sport
 *   The first three are the ride types of the API. `generic` is a file's own word for "no sport".
 */

const RIDE_TYPES = ['standard', 'virtual', 'ebike'];

// Each matches the start of a word.
const UNSUPPORTED_SPORT_PREFIXES = [
  '(trail)?run(ning)?\\b|jog|\\w*walk|hik(e|ing)|trekking|mountaineer|orienteer|treadmill|rucking',
  '\\w*ski(ing)?\\b|skitour|snow ?(board|shoe|mobil)|\\w*skat(e|ing)|sled|biathlon',
  '\\w*swim|row(ing)?\\b|paddl|kayak|canoe|\\w*surf(ing)?\\b|sail|boat|raft|diving|snorkel',
  'kite|wakeboard|fishing|hunting|horse|equestrian|golf|rock ?climb|boulder|wheelchair',
  'driv(e|ing)\\b|car\\b|automotive|atv\\b|fly(ing)?\\b|flight|\\w*gliding',
  'soccer|\\w+ball\\b|tennis|badminton|squash|padel|hockey|rugby|cricket',
  'yoga|pilates|crossfit|elliptical|stair|weight ?training|strength|fitness equipment',
];

// The first match wins. The numbers are those that Strava's GPX gives in place of a name.
const SPORT_PATTERNS = [
  ['unsupported', /\bmoto|\bdirt bik|\btransition|^([2-9]|1[0-6]|2[1-9]|3[01]|5[23])$/],
  ['ebike', /^18$|\be ?(mountain ?)?bik|\be ?mtb/],
  ['virtual', /^17$|(virtual|indoor).*(cycl|bik|ride)|cycl.*(virtual|indoor|\bspin\b)/],
  ['standard', /cycl|bik(e|ing)|^(gravel )?ride$|\bmtb\b/],
  ['unsupported', new RegExp(`\\b(${UNSUPPORTED_SPORT_PREFIXES.join('|')})`)],
  ['virtual', /virtual|indoor/],
  ['generic', /^(generic|other)\b/],
];

const INDOOR_APP_PATTERN =
  /zwift|ful ?gaz|rouvy|whoosh|trainer ?road|sufferfest|systm|bkool|kinomap|tacx|\br ?gt\b|indie ?velo|ic ?trainer|peloton|virtu ?go|virtual/;

// Bounds the time that the patterns take on any text.
const MAX_NAME_LENGTH = 100;

/** @returns {Sport} What a file's or an archive's own word for a sport means. */
export function classifySport(sportName) {
  const words = separateWords(sportName);
  return SPORT_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'unknown';
}

export function isRideType(sport) {
  return RIDE_TYPES.includes(sport);
}

export function isIndoorApp(creatorName) {
  return INDOOR_APP_PATTERN.test(separateWords(creatorName));
}

function separateWords(name) {
  return (name ?? '')
    .slice(0, MAX_NAME_LENGTH)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[_-]/g, ' ')
    .toLowerCase();
}
