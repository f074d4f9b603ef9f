import { randomUUID } from 'node:crypto';
import { formatGpxRide } from '../../test/factories/activityFiles';
import { getButton } from './appControls';
import { expect } from './fixtures';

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

export async function pressButtons(page, ...names) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

/** Goes from Home to the wizard's preview, and resolves to the previewed ride. */
export async function planRide(page, chooseRoute) {
  await getButton(page, 'Create ride').first().click();
  await page.getByLabel('Title').fill(`Ride ${randomUUID().slice(0, 8)}`);
  await pressButtons(page, 'Next: date and time');
  await page.getByRole('radio').last().click();
  await pressButtons(page, '8:00', 'Next: route');
  await chooseRoute(page);
  await pressButtons(page, 'Next: meeting point', 'Next: pace and group', 'Next: invite riders');
  const [response] = await Promise.all([
    page.waitForResponse('**/v1/ride-plans/preview'),
    pressButtons(page, 'Next: preview'),
  ]);
  return response.json();
}

export async function publishPlan(page) {
  await pressButtons(page, 'Publish');
  await expect(page.getByText("You're leading this ride")).toBeVisible();
}
