import { randomUUID } from 'node:crypto';
import { moment } from '../../src/i18n/moment';
import { buildResponseBody } from '../standIn/contract';

export const BATTLE_ID = randomUUID();
export const MIKA_ID = randomUUID();

export const INVITATION_FIELDS = { status: 'pending', rivalValue: null, canDecline: true };

/** A list item: an active distance battle against Mika, at 80.4 km to 61 km. */
export function buildBattleSummary(fields) {
  return {
    id: BATTLE_ID,
    metric: 'distance',
    status: 'active',
    stake: 30,
    prize: 60,
    timeZone: 'Asia/Tokyo',
    startAt: moment().subtract(3, 'days').toISOString(),
    endAt: moment().add(80, 'hours').toISOString(),
    expiresAt: moment().add(50, 'hours').toISOString(),
    rivalId: MIKA_ID,
    rivalName: 'Mika',
    ownValue: 80.4,
    rivalValue: 61,
    ...fields,
  };
}

export function buildBattle(fields) {
  return buildResponseBody(
    'getBattle',
    buildBattleSummary({ dayCount: 7, rivalManualValue: 0, ...fields }),
  );
}
