import { moment } from './moment';

/** `month` and the result are "YYYY-MM". */
export function addMonths(month, monthCount) {
  return moment(month).add(monthCount, 'months').format('YYYY-MM');
}
