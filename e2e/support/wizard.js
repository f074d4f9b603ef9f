import { formatGpxRide } from '../../test/factories/activityFiles';

const RECORDING_START_MS = Date.UTC(2026, 4, 2, 22);
const POINT_COUNT = 200;

/** Taps the visible map at each `[x, y]`, given as fractions of its width and height. */
export async function tapMap(page, fractions) {
  const map = page.locator('[data-testid=map]:not([aria-busy=true])').filter({ visible: true });
  for (const [x, y] of fractions) {
    const { width, height } = await map.boundingBox();
    await map.click({ position: { x: x * width, y: y * height } });
  }
}

/** Chooses a recording of a 44 km loop with one hill, which starts at `start`. */
export async function chooseLoopFile(page, { button, start }) {
  const points = Array.from({ length: POINT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / POINT_COUNT;
    return {
      lat: start.lat + 0.06 * (1 - Math.cos(angle)),
      lon: start.lon + 0.08 * Math.sin(angle),
      elevationM: 110 - 100 * Math.cos(angle),
      timeMs: RECORDING_START_MS + index * 30_000,
    };
  });
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles({
    name: 'Sunday_loop.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(formatGpxRide(points)),
  });
}
