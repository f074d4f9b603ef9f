import {
  buildTrackpoints,
  formatGpxRide,
  formatTcxCourse,
} from '../../test/factories/activityFiles';
import { chooseFiles, createFile, createRideFile } from '../support/activityControls';
import { getButton, openScreen, restartApp, waitUntilStored } from '../support/appControls';
import { createStravaArchive, openFileInApp } from '../support/importControls';
import { MS_PER_DAY } from '../support/rides';

const ARCHIVE_TYPES = ['Run', ...Array(6).fill('Ride'), 'Virtual Ride', 'Ride'];

const createNewRider = ({ createRider }) => createRider();

function importFiles({ page, t }, files = [createStravaArchive(ARCHIVE_TYPES)]) {
  return chooseFiles(page, files, t('fileImport:chooseFiles'));
}

async function importUntilEnded({ page, t }, files) {
  await importFiles({ page, t }, files);
  await getButton(page, t('fileImport:chooseMore')).waitFor();
}

export const scenarios = [
  { name: 'intro', screen: 'Import', isFullHeight: true },
  { name: 'intro-offline', screen: 'Import', isOffline: true },
  { name: 'running', screen: 'Import', loading: ['createActivity'], steps: importFiles },
  {
    name: 'paused',
    screen: 'Import',
    isOffline: true,
    steps: ({ page }) => openFileInApp(page, createRideFile('Morning_Ride.gpx')),
  },
  { name: 'stopped', screen: 'Import', failing: ['createActivity'], steps: importUntilEnded },
  {
    name: 'result',
    screen: 'Import',
    login: createNewRider,
    isFullHeight: true,
    steps: importUntilEnded,
  },
  {
    name: 'outcomes',
    screen: 'Import',
    login: createNewRider,
    isFullHeight: true,
    steps: async ({ page, rider, t }) => {
      await rider.post('/v1/activities', {
        source: 'manual',
        startedAt: new Date(Date.now() - 60 * MS_PER_DAY).toISOString(),
        distanceKm: 41,
        movingTimeS: 7200,
        elevationGainM: 300,
      });
      await importUntilEnded({ page, t }, [
        createRideFile('Sunday_Ride.gpx', 60),
        createFile('Evening_Ride_2026-12-20_export_from_bike_computer.gpx', '<gpx><trk>'),
        createFile('export_4821.zip', 'PK'),
        createFile('First_minute.gpx', formatGpxRide(buildTrackpoints(5))),
        createFile('Morning_Ride.gpx', formatGpxRide(buildTrackpoints(300))),
        createFile('Morning_Ride (1).gpx', formatGpxRide(buildTrackpoints(300))),
        createFile('Lake_loop.tcx', formatTcxCourse(buildTrackpoints(100))),
        createFile('Coast_road.tcx', formatTcxCourse(buildTrackpoints(200))),
      ]);
      await getButton(page, t('fileImport:saveAsRoute')).last().click();
      await page.getByText(t('fileImport:statuses.savedAsRoute')).waitFor();
    },
  },
  {
    name: 'interrupted',
    screen: 'Import',
    loading: ['createActivity'],
    steps: async ({ page, t }) => {
      const archive = createStravaArchive(['Ride', 'Run']);
      await importFiles({ page, t }, [archive]);
      // A resume key starts with the archive's size.
      await waitUntilStored(page, `${archive.buffer.length}:`);
      await restartApp(page);
      await openScreen(page, 'Import');
    },
  },
  {
    name: 'banner-running',
    screen: 'Import',
    loading: ['createActivity'],
    steps: async ({ page, t }) => {
      await importFiles({ page, t }, [createStravaArchive(['Ride', 'Ride', 'Ride', 'Run', 'Run'])]);
      await openScreen(page, 'Home');
    },
  },
  {
    name: 'banner-stopped',
    screen: 'Import',
    failing: ['createActivity'],
    steps: async ({ page, t }) => {
      await importUntilEnded({ page, t });
      await openScreen(page, 'Home');
    },
  },
];
