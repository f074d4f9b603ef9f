import { getExclusionReason } from '../../domain/activityExclusion.js';

export function presentActivity(row) {
  return { ...row, exclusionReason: getExclusionReason(row) };
}
