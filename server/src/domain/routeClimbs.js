import { sum } from 'd3-array';
import { round } from 'es-toolkit';
import { createTimeShareEstimator } from './routeTerrain.js';
import { METRES_PER_KM } from './units.js';

// A step scores its gradient less this one.
const BASE_GRADIENT_PERCENT = 2;
const MAX_SCORE_DROP = 10;
const MIN_CLIMB = { lengthKm: 0.5, gainM: 30, gradientPercent: 3 };
// A climb's forecast time is typically 12 to 13% off.
const TIME_MARGIN_RATIO = 0.15;

/**
 * @param {import('./routeTerrain.js').Terrain} terrain
 * @returns {{startKm: number, lengthKm: number, gainM: number, gradientPercent: number}[]}
 */
export function findClimbs({ stepKm, risesM, gradientsPercent }) {
  const candidates = findCandidateRanges(gradientsPercent).map(({ startIndex, endIndex }) => {
    const lengthKm = (endIndex - startIndex) * stepKm;
    const gainM = sum(risesM.slice(startIndex, endIndex));
    return {
      startKm: round(startIndex * stepKm, 1),
      lengthKm: round(lengthKm, 1),
      gainM: Math.round(gainM),
      gradientPercent: round((100 * gainM) / (lengthKm * METRES_PER_KM), 1),
    };
  });
  return candidates.filter(
    ({ lengthKm, gainM, gradientPercent }) =>
      lengthKm >= MIN_CLIMB.lengthKm &&
      gainM >= MIN_CLIMB.gainM &&
      gradientPercent >= MIN_CLIMB.gradientPercent,
  );
}

/** The climbs, each with the `expectedTime` of a rider. It is null without an `expectedPace`. */
export function forecastClimbs(terrain, expectedPace) {
  const estimateTimeShare = createTimeShareEstimator(terrain);

  function estimateTime({ startKm, lengthKm }) {
    const timeShare = estimateTimeShare(startKm + lengthKm) - estimateTimeShare(startKm);
    const timeS = timeShare * expectedPace.movingTimeS;
    return {
      minS: Math.round(timeS * (1 - TIME_MARGIN_RATIO)),
      maxS: Math.round(timeS * (1 + TIME_MARGIN_RATIO)),
    };
  }

  return findClimbs(terrain).map(climb => ({
    ...climb,
    expectedTime: expectedPace && estimateTime(climb),
  }));
}

/** Each range runs to the step after which its running score was highest. `endIndex` is exclusive. */
function findCandidateRanges(gradientsPercent) {
  const createCandidate = index => ({ startIndex: index, endIndex: index, score: 0, maxScore: 0 });
  const candidates = [createCandidate(0)];
  gradientsPercent.forEach((gradientPercent, index) => {
    const candidate = candidates.at(-1);
    candidate.score += gradientPercent - BASE_GRADIENT_PERCENT;
    if (candidate.score > candidate.maxScore) {
      candidate.maxScore = candidate.score;
      candidate.endIndex = index + 1;
    }
    if (candidate.score <= 0 || candidate.score < candidate.maxScore - MAX_SCORE_DROP) {
      candidates.push(createCandidate(index + 1));
    }
  });
  return candidates.filter(candidate => candidate.maxScore > 0);
}
