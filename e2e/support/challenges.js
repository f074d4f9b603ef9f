import { moment } from '../../src/i18n/moment';

function getCurrentMonth() {
  return moment.tz('Asia/Tokyo').format('YYYY-MM');
}

/** Creates a 200 km rally of the current month, worth 50 points. */
export function createChallenge(curator, fields) {
  return curator.post('/v1/admin/challenges', {
    kind: 'rally',
    month: getCurrentMonth(),
    metric: 'distance',
    target: 200,
    basePoints: 50,
    ...fields,
  });
}
