/** Resolves to the rider's notifications of `kind`, latest first. */
export async function listNotifications(rider, kind) {
  const { items } = (await rider.get('/v1/notifications')).body;
  return items.filter(item => item.kind === kind);
}
