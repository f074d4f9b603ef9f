import { getButton, openScreen, restartApp, waitUntilStored } from '../support/appControls';
import { findRideParams } from '../support/rides';
import { chooseLoopFile, tapMap } from '../support/wizard';

const OWN_RIDE_TITLE = 'Thursday hills club';

function openRide(title, screen = 'RideDetail', paramName = 'rideId') {
  return {
    screen,
    params: async ({ rider }) => ({ [paramName]: (await findRideParams(rider, title)).rideId }),
  };
}

function pressButtons(...textKeys) {
  return async ({ page, t }) => {
    for (const textKey of textKeys) {
      await page
        .getByRole('button', { name: t(textKey) })
        .first()
        .click();
    }
  };
}

async function uploadRecording(context) {
  const { page, t } = context;
  await page.getByLabel(t('wizard:title.label')).fill('Sunday loop');
  await pressButtons('wizard:start.open', 'wizard:route.open')(context);
  await page.getByRole('tab', { name: t('wizard:route.tabs.upload') }).click();
  const button = getButton(page, t('routeEditor:upload.action'));
  await chooseLoopFile(page, { button, start: { lat: 35.6, lon: 139.65 } });
}

const NEW_RIDER = { login: ({ createRider }) => createRider() };
const OWN_RIDE_EDIT = openRide(OWN_RIDE_TITLE, 'RideWizard', 'editRideId');

export const scenarios = [
  {
    name: 'chip',
    ...openRide('Miura coast loop'),
    steps: ({ page, t }) =>
      page
        .getByText(t('weekly:chip'), { exact: true })
        .last()
        .evaluate(chip => chip.scrollIntoView({ block: 'center' })),
  },
  { name: 'cancelled', ...openRide('Okutama early start') },
  { name: 'full', ...openRide('Tama Hills hill repeats') },
  {
    name: 'seat-alert',
    ...NEW_RIDER,
    ...openRide('Tama Hills hill repeats'),
    steps: pressButtons('rides:seatAlert.action'),
  },
  { name: 'organiser', ...openRide(OWN_RIDE_TITLE) },
  { name: 'stop', ...openRide(OWN_RIDE_TITLE), steps: pressButtons('weekly:stop.action') },
  { name: 'cancel-scope', ...openRide(OWN_RIDE_TITLE), steps: pressButtons('rides:cancel.action') },
  { name: 'declined', ...openRide(OWN_RIDE_TITLE, 'RideParticipants') },
  { name: 'repeat-weekly', ...OWN_RIDE_EDIT, steps: pressButtons('wizard:extras.label') },
  {
    name: 'edit-scope',
    ...OWN_RIDE_EDIT,
    steps: async context => {
      await pressButtons('wizard:title.label_step')(context);
      await context.page.getByRole('textbox').first().fill('Thursday hills');
      await pressButtons('common:actions.done', 'wizard:edit.save')(context);
    },
  },
  {
    name: 'replaced-label',
    ...OWN_RIDE_EDIT,
    steps: async context => {
      await pressButtons('wizard:meeting.label')(context);
      await tapMap(context.page, [[0.25, 0.3]]);
    },
  },
  {
    name: 'previous-riders',
    ...NEW_RIDER,
    ...openRide('Miura coast loop', 'RideWizard', 'repeatRideId'),
    steps: pressButtons(
      ...['start', 'route', 'meeting', 'pace', 'invitees'].map(step => `wizard:${step}.open`),
    ),
  },
  {
    name: 'resumed-recording',
    ...NEW_RIDER,
    screen: 'RideWizard',
    steps: async context => {
      await uploadRecording(context);
      await waitUntilStored(context.page, 'trimEnds');
      await restartApp(context.page);
      await openScreen(context.page, 'RideWizard');
      await pressButtons('wizard:draft.resume')(context);
    },
  },
  {
    name: 'climbing-correction',
    ...NEW_RIDER,
    screen: 'RideWizard',
    steps: async context => {
      await uploadRecording(context);
      await pressButtons('routeEditor:climbCorrection.title')(context);
      await context.page.getByRole('textbox').fill('29000');
      await pressButtons('common:actions.done')(context);
    },
  },
];
