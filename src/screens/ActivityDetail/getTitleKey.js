const DAY_PERIODS = [
  { name: 'night', endHour: 4 },
  { name: 'morning', endHour: 11 },
  { name: 'midday', endHour: 14 },
  { name: 'afternoon', endHour: 17 },
  { name: 'evening', endHour: 20 },
  { name: 'night', endHour: 24 },
];

/** Activities have no names, so a title comes from the kind of ride or its time of day. */
export function getTitleKey({ rideType, startHour }) {
  const period = DAY_PERIODS.find(({ endHour }) => startHour < endHour);
  return `activities:titles.${rideType === 'standard' ? period.name : rideType}`;
}
