import { strFromU8 } from 'fflate';
import Papa from 'papaparse';

const TYPE_HEADING_PATTERN = /^(Activity Type|アクティビティタイプ)$/i;
const FILE_PATH_PATTERN = /^activities\/[^/\s]+$/;

/**
 * Reads the `activities.csv` of a Strava export. Its headings are in the account's language, so
 * the id is taken from the first column and the file's path is recognised by its form.
 * @returns {Map<string, {activityId: string, sportName?: string}>} By the path of each file.
 */
export function parseStravaIndex(bytes) {
  const { data: rows } = Papa.parse(strFromU8(bytes).replaceAll('\r', '\n'), {
    skipEmptyLines: 'greedy',
    transform: cell => cell.trim(),
  });
  const isTypeHeading = cell => TYPE_HEADING_PATTERN.test(cell);
  const typeIndex = rows.find(row => row.some(isTypeHeading))?.findIndex(isTypeHeading);
  return new Map(
    rows.map(row => [
      row.find(cell => FILE_PATH_PATTERN.test(cell)),
      { activityId: row[0], sportName: row[typeIndex] },
    ]),
  );
}
