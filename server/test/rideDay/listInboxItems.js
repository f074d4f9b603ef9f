/** The rider's notifications of one `kind`, latest first. */
export async function listInboxItems(rider, kind) {
  const { items } = (await rider.get('/v1/notifications')).body;
  return items.filter(item => item.kind === kind);
}
