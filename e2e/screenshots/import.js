import { chooseFiles, createFile, createRideFile } from '../support/activityControls';

function importMixedFiles({ page, t }) {
  const files = [
    createFile('Evening_Ride_2026-12-20_export_from_bike_computer.gpx', '<gpx><trk>'),
    createRideFile('Morning_Ride.gpx', 2),
    createRideFile('Morning_Ride (1).gpx', 2),
    createRideFile('Sunday_Ride.gpx', 5),
  ];
  return chooseFiles(page, files, t('fileImport:chooseFiles'));
}

export const scenarios = [
  { name: 'import', screen: 'Import', isFullHeight: true },
  {
    name: 'import-running',
    screen: 'Import',
    loading: ['createActivity'],
    steps: importMixedFiles,
  },
  {
    name: 'import-stopped',
    screen: 'Import',
    failing: ['createActivity'],
    steps: async ({ page, t }) => {
      await importMixedFiles({ page, t });
      await page.getByText(t('fileImport:stopped')).waitFor();
    },
  },
  { name: 'import-offline', screen: 'Import', isOffline: true },
  {
    name: 'import-result',
    screen: 'Import',
    login: ({ createRider }) => createRider(),
    isFullHeight: true,
    steps: async ({ page, t }) => {
      await importMixedFiles({ page, t });
      await page.getByRole('button', { name: t('actions.done') }).waitFor();
    },
  },
];
