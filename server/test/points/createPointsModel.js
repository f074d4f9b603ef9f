import { sumBy } from 'es-toolkit';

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

  function computeExpectedPoints(rider) {
    const netPoints = battles
      .filter(({ creator, opponent }) => rider === creator || rider === opponent)
      .map(battle => computeNetPoints(battle, rider));
    return {
      pointsBalance: sumAwards(rider) + sumBy(netPoints, points => points),
      pointsEarnedTotal: sumAwards(rider) + sumBy(netPoints, points => Math.max(0, points)),
    };
  }

  return { activities, battles, sumAwards, computeExpectedPoints };
}
