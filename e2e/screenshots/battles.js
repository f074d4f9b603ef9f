import { randomUUID } from 'node:crypto';
import { enterRide } from '../support/activityControls';
import {
  dropFirstResponse,
  interceptOperation,
  openScreen,
  setOffline,
} from '../support/appControls';
import {
  createBattle,
  createRivals,
  endBattle,
  logDistance,
  startBattle,
} from '../support/battles';
import { LONGEST_NAME } from '../support/longestTexts';
import { MS_PER_DAY } from '../support/rides';

const BATTLES = { screen: 'Compete', params: { section: 'battles' } };
const LEADERBOARD = { screen: 'Compete', params: { section: 'leaderboard' } };

function pressControl(role, textKey) {
  return ({ page, t }) =>
    page.getByRole(role, { name: t(`battles:${textKey}`), exact: true }).click();
}

function openBattle(section, isMatch = () => true) {
  async function findParams({ rider }) {
    const { items } = await rider.get('/v1/battles', { section });
    return { battleId: items.find(isMatch).id };
  }
  return { screen: 'BattleDetail', params: findParams };
}

/** Without `distancesKm`, the invitation is never answered. */
function openEndedBattle(distancesKm) {
  async function signInCreator(fixtures) {
    const { creator, opponent } = await createRivals(fixtures, { opponentName: LONGEST_NAME });
    const battleId = await createBattle({ creator, opponent });
    if (distancesKm) {
      await opponent.post(`/v1/battles/${battleId}/accept`);
      await logDistance(creator, distancesKm[0]);
      await logDistance(opponent, distancesKm[1]);
    }
    await endBattle(fixtures.backend, battleId);
    return creator;
  }
  return { login: signInCreator, ...openBattle('finished') };
}

async function signInShortInvitee(fixtures) {
  const rivals = await createRivals(fixtures, { opponentPoints: 18 });
  await createBattle(rivals);
  return rivals.opponent;
}

async function signInWithUpcomingBattle(fixtures) {
  const rivals = await createRivals(fixtures, { opponentName: LONGEST_NAME, opponentPoints: 70 });
  const battleId = await createBattle(rivals, { startAt: new Date(Date.now() + MS_PER_DAY) });
  await rivals.opponent.post(`/v1/battles/${battleId}/accept`);
  return rivals.creator;
}

async function signInWithBlockedRival(fixtures) {
  const { creator, opponent } = await createRivals(fixtures);
  await opponent.post(`/v1/battles/${await createBattle({ creator, opponent })}/accept`);
  await logDistance(creator, 42);
  await creator.put(`/v1/blocked-riders/${opponent.id}`);
  return creator;
}

async function signInWithoutPoints(fixtures) {
  const rivals = await createRivals(fixtures, { opponentName: LONGEST_NAME });
  await createBattle(rivals, { stake: 50 });
  return rivals.creator;
}

/** The creator has won three battles against the opponent this month, and has a fourth pending. */
async function signInAfterThreeWins(fixtures) {
  const rivals = await createRivals(fixtures);
  await logDistance(rivals.creator, 40);
  for (const stake of [5, 6, 7]) {
    await endBattle(fixtures.backend, await startBattle(rivals, { stake }));
  }
  await createBattle(rivals, { stake: 10 });
  return rivals.creator;
}

async function signInWithActiveBattle(fixtures) {
  const rivals = await createRivals(fixtures);
  await startBattle(rivals);
  return rivals.creator;
}

async function openEntryFormOffline({ page }) {
  await page.waitForLoadState('networkidle');
  await setOffline(page, true);
  await openScreen(page, 'ManualActivity');
}

/** Every other rider gets the widest name that has no break opportunity. */
async function openLeaderboardWithLongNames({ page }) {
  await interceptOperation(page, 'getLeaderboard', async route => {
    const response = await route.fetch();
    const json = await response.json();
    const items = json.items.map(row => ({ ...row, displayName: 'W'.repeat(LONGEST_NAME.length) }));
    await route.fulfill({ response, json: { ...json, items } });
  });
  await openScreen(page, LEADERBOARD.screen, LEADERBOARD.params);
}

export const scenarios = [
  { name: 'list-pending', ...BATTLES },
  { name: 'list-active', ...BATTLES, steps: pressControl('tab', 'lists.active.tab') },
  { name: 'list-finished', ...BATTLES, steps: pressControl('tab', 'lists.finished.tab') },
  { name: 'list-empty', ...BATTLES, login: 'new' },
  { name: 'list-loading', ...BATTLES, loading: ['listBattles'] },
  { name: 'list-long-name', ...BATTLES, login: signInWithUpcomingBattle },
  { name: 'detail-active', ...openBattle('active') },
  {
    name: 'detail-time',
    ...openBattle('active', battle => battle.metric === 'time'),
    isFullHeight: true,
  },
  { name: 'detail-invited', ...openBattle('pending', battle => battle.canDecline) },
  { name: 'detail-waiting', ...openBattle('pending', battle => battle.canCancel) },
  {
    name: 'detail-cancel',
    ...openBattle('pending', battle => battle.canCancel),
    steps: pressControl('button', 'cancel.action'),
  },
  { name: 'detail-shortfall', ...openBattle('pending'), login: signInShortInvitee },
  { name: 'detail-upcoming', ...openBattle('active'), login: signInWithUpcomingBattle },
  { name: 'detail-hidden-rival', ...openBattle('active'), login: signInWithBlockedRival },
  { name: 'detail-finished', ...openBattle('finished', battle => battle.status === 'finished') },
  { name: 'detail-unranked', ...openBattle('pending'), login: signInAfterThreeWins },
  { name: 'new-unranked', screen: 'NewBattle', login: signInAfterThreeWins },
  { name: 'entry-offline', ...BATTLES, login: signInWithActiveBattle, steps: openEntryFormOffline },
  {
    name: 'detail-unsynced',
    ...openBattle('active'),
    login: signInWithActiveBattle,
    async steps({ page, t }) {
      await openEntryFormOffline({ page });
      await enterRide(page, { distance: '40', hours: '2' }, t);
    },
  },
  { name: 'detail-won', ...openEndedBattle([80, 60]) },
  { name: 'detail-lost', ...openEndedBattle([42, 60]) },
  { name: 'detail-tied', ...openEndedBattle([60, 60]) },
  { name: 'detail-expired', ...openEndedBattle() },
  {
    name: 'detail-offline',
    ...openBattle('pending', battle => battle.canDecline),
    isOffline: true,
  },
  { name: 'detail-loading', ...openBattle('active'), loading: ['getBattle'] },
  { name: 'detail-unavailable', screen: 'BattleDetail', params: { battleId: randomUUID() } },
  { name: 'detail-error', ...openBattle('active'), failing: ['getBattle'] },
  { name: 'new', screen: 'NewBattle', steps: ({ page }) => page.getByRole('radio').nth(1).click() },
  {
    name: 'new-invalid',
    screen: 'NewBattle',
    async steps(context) {
      await context.page.getByRole('textbox').fill('99999');
      await pressControl('button', 'new.send')(context);
    },
  },
  {
    name: 'new-unconfirmed',
    screen: 'NewBattle',
    login: async fixtures => (await createRivals(fixtures)).creator,
    async steps(context) {
      await dropFirstResponse(context.page, 'createBattle');
      await pressControl('button', 'new.send')(context);
      await context.page.getByText(context.t('common:errors.unconfirmed')).waitFor();
    },
  },
  { name: 'new-no-points', screen: 'NewBattle', login: signInWithoutPoints },
  { name: 'new-no-friends', screen: 'NewBattle', login: 'new' },
  { name: 'leaderboard-friends', ...LEADERBOARD },
  { name: 'leaderboard-all', ...LEADERBOARD, steps: pressControl('tab', 'leaderboard.scopes.all') },
  {
    name: 'leaderboard-all-time',
    ...LEADERBOARD,
    async steps(context) {
      await pressControl('button', 'leaderboard.periods.month')(context);
      await pressControl('radio', 'leaderboard.periods.all')(context);
    },
  },
  { name: 'leaderboard-long-name', steps: openLeaderboardWithLongNames },
  { name: 'leaderboard-offline', ...LEADERBOARD, isOffline: true },
  { name: 'leaderboard-empty', ...LEADERBOARD, login: 'new' },
  { name: 'leaderboard-loading', ...LEADERBOARD, loading: ['getLeaderboard'] },
  { name: 'points', screen: 'PointsHistory' },
  { name: 'points-loading', screen: 'PointsHistory', loading: ['getPointsHistory'] },
  { name: 'points-empty', screen: 'PointsHistory', login: 'new' },
];
