export function isRideOver({ status }) {
  return status === 'cancelled' || status === 'done';
}
