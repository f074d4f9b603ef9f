import { i18n } from '../../src/i18n/i18n';
import { buildTrackpoints, formatGpxRide } from '../../test/factories/activityFiles';
import { MS_PER_DAY } from './rides';

/** A GPX file of 360 steps of 111.195 m, which is 40.03 km, ridden `ageDays` days ago. */
export function createRideFile(name, ageDays = 1) {
  const points = buildTrackpoints(361);
  const offsetMs = Date.now() - ageDays * MS_PER_DAY - points[0].timeMs;
  const text = formatGpxRide(points.map(point => ({ ...point, timeMs: point.timeMs + offsetMs })));
  return createFile(name, text);
}

export function createFile(name, content) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export async function chooseFiles(page, files, buttonName = 'Choose files') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(files);
}

/** Fills the form of the open ManualActivity screen, and presses Save. */
export async function submitRide(page, { distance, hours }, t) {
  const getField = key => page.getByRole('textbox', { name: t(`activities:manual.${key}`) });
  await getField('distance').fill(distance);
  await getField('hours').fill(hours);
  await page.getByRole('button', { name: t('activities:manual.save') }).click();
}

/** Also confirms the ride if asked to, as a long one is when the test runs soon after midnight. */
export async function enterRide(page, ride, t = i18n.getFixedT('en')) {
  const confirmButton = page.getByRole('button', { name: t('activities:confirmation.confirm') });
  await page.removeLocatorHandler(confirmButton);
  await page.addLocatorHandler(confirmButton, () => confirmButton.click());
  await submitRide(page, ride, t);
}
