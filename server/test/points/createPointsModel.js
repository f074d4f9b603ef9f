import { groupBy, sortBy, sumBy } from 'es-toolkit';
import moment from 'moment-timezone';

const ANSWER_TIMEOUT_MS = 72 * 3600 * 1000;

/**
 * The rules of points, restated without the server's code. A test records what the server
 * accepted, and the model says what each rider must then have.
 *
 * `activities` are `{rider, startedAt, distanceKm, deletedAt?}`, and arrive when they start.
 * `battles` are `{creator, opponent, stake, startAt, endAt, answers}`, and start when created.
 */
export function createPointsModel({ initialPoints, sprints }) {
  const activities = [];
  const battles = [];

  function sumAwards(rider) {
    const completedSprints = sprints.filter(({ target }) =>
      activities.some(activity => activity.rider === rider && activity.distanceKm >= target),
    );
    return initialPoints + sumBy(completedSprints, sprint => sprint.basePoints);
  }

  function sumDistanceKm({ startAt, endAt }, rider) {
    const countedActivities = activities.filter(
      ({ rider: owner, startedAt, deletedAt = endAt }) =>
        owner === rider && startedAt >= startAt && startedAt < endAt && deletedAt >= endAt,
    );
    return sumBy(countedActivities, activity => activity.distanceKm);
  }

  function isPending({ answers, startAt, endAt }) {
    return answers.length === 0 && Date.now() < Math.min(+startAt + ANSWER_TIMEOUT_MS, endAt);
  }

  /** The net effect of `battle` on the balance of one of its riders. */
  function computeNetPoints(battle, rider) {
    const { creator, opponent, stake, answers, endAt } = battle;
    if (!answers.includes('accept')) {
      return isPending(battle) && rider === creator ? -stake : 0;
    }
    if (Date.now() < endAt) {
      return -stake;
    }
    const rival = rider === creator ? opponent : creator;
    return stake * Math.sign(sumDistanceKm(battle, rider) - sumDistanceKm(battle, rival));
  }

  /** The first three of `wins` for each rival and month. */
  function selectRankedWins(wins, rider) {
    const sortedWins = sortBy(wins, [win => +win.endAt, win => -win.stake]);
    const groups = groupBy(sortedWins, ({ creator, opponent, endAt }) => {
      const rival = rider === creator ? opponent : creator;
      return `${rival.id} ${moment.tz(endAt - 1, 'Asia/Tokyo').month()}`;
    });
    return Object.values(groups).flatMap(group => group.slice(0, 3));
  }

  function computeExpectedPoints(rider) {
    const ownBattles = battles.filter(({ creator, opponent }) =>
      [creator, opponent].includes(rider),
    );
    const wins = ownBattles.filter(battle => computeNetPoints(battle, rider) > 0);
    return {
      pointsBalance:
        sumAwards(rider) + sumBy(ownBattles, battle => computeNetPoints(battle, rider)),
      pointsEarnedTotal: sumAwards(rider) + sumBy(selectRankedWins(wins, rider), win => win.stake),
    };
  }

  return { activities, battles, sumAwards, computeExpectedPoints };
}
