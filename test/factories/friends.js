/** The fields of a RiderSummary that the stand-in server cannot fill meaningfully. */
export function buildRider(fields) {
  return {
    userId: crypto.randomUUID(),
    displayName: 'Mika',
    relationship: 'none',
    friendshipId: fields?.relationship ? crypto.randomUUID() : null,
    ...fields,
  };
}
