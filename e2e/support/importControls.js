import { buildStravaExport, encodeZip } from '../../test/factories/archives';
import { createFile, createRideFile } from './activityControls';

/** A Strava export of one 40 km activity a day until yesterday. `types` are theirs, oldest first. */
export function createStravaArchive(types) {
  const activities = types.map((type, index) => ({
    fileName: `${13_500_000_000 + index}.gpx`,
    type,
    content: createRideFile('', types.length - index).buffer,
  }));
  return createFile('export_4821.zip', encodeZip(buildStravaExport(activities)));
}

/** Drops `file` on the preview, which stands in for opening it from another app. */
export function openFileInApp(page, { name, buffer }) {
  return page.evaluate(
    file => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([Uint8Array.from(file.bytes)], file.name));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { name, bytes: [...buffer] },
  );
}
