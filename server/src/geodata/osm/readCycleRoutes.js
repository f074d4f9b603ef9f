import { isSignedCycleRoute } from './bicycleCosts.js';

export function listMemberIds(relation, memberType) {
  return relation.members.filter(({ type }) => type === memberType).map(({ ref }) => ref);
}

/**
 * Resolves to a Map from a way's id to the ids of the signed cycle routes that list it, directly or
 * through one of their stages.
 * @param {AsyncIterable<object[]>} batches The elements of an extract.
 */
export async function readCycleRoutes(batches) {
  const routesById = new Map();
  for await (const elements of batches) {
    for (const element of elements) {
      if (element.type === 'relation' && element.tags && isSignedCycleRoute(element.tags)) {
        routesById.set(element.id, {
          wayIds: listMemberIds(element, 'way'),
          stageIds: listMemberIds(element, 'relation'),
        });
      }
    }
  }

  const relationIdsByWayId = new Map();
  for (const [relationId, { wayIds, stageIds }] of routesById) {
    const stageWayIds = stageIds.flatMap(stageId => routesById.get(stageId)?.wayIds ?? []);
    for (const wayId of new Set([...wayIds, ...stageWayIds])) {
      relationIdsByWayId.set(wayId, [...(relationIdsByWayId.get(wayId) ?? []), relationId]);
    }
  }
  return relationIdsByWayId;
}
