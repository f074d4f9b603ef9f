import { zipSync } from 'fflate';

/**
 * @param {Record<string, string | Uint8Array>} contentsByPath
 * @param {{level?: number}} [options] Level 0 stores the entries uncompressed.
 */
export function encodeZip(contentsByPath, options) {
  const entries = Object.entries(contentsByPath).map(([path, content]) => [
    path,
    new Uint8Array(Buffer.from(content)),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), options));
}

/**
 * Gives the `contentsByPath` of a Strava export. Ids rise with the index, and past a power of ten.
 * @param {{fileName: string, content: string | Uint8Array, type?: string}[]} activities
 */
export function buildStravaExport(activities, typeHeading = 'Activity Type') {
  const rows = activities.map(
    ({ fileName, type = 'Ride' }, index) =>
      `${999 + index},"Cold, wet\nand windy",${type},40.1,activities/${fileName},40100`,
  );
  return {
    'activities.csv': [`Activity ID,Name,${typeHeading},Distance,Filename,Distance`, ...rows].join(
      '\n',
    ),
    ...Object.fromEntries(
      activities.map(({ fileName, content = '' }) => [`activities/${fileName}`, content]),
    ),
  };
}
