import { getButton } from '../support/appControls';
import { findRideParams } from '../support/rides';

const WIZARD_STEP_NAMES = ['start', 'route', 'meeting', 'pace', 'invitees', 'preview'];

export const scenarios = [
  {
    name: 'refused-introduction',
    screen: 'EditProfile',
    async steps({ page, t }) {
      await page.getByLabel(t('account:profile.introduction.label')).fill('Shit at climbing');
      await getButton(page, t('common:actions.save')).click();
    },
  },
  {
    name: 'refused-announcement',
    screen: 'RideDetail',
    params: ({ rider }) => findRideParams(rider, 'Onekan before work'),
    async steps({ page, t }) {
      await getButton(page, t('rideDay:announcement.post')).click();
      await page.getByRole('textbox').fill('遅刻したらぶっ殺す');
      await getButton(page, t('rideDay:announcement.send')).click();
    },
  },
  {
    name: 'refused-title',
    screen: 'RideWizard',
    params: async ({ rider }) => ({
      repeatRideId: (await findRideParams(rider, 'Miura coast loop')).rideId,
    }),
    async steps({ page, t }) {
      await page.getByLabel(t('wizard:title.label')).fill('Fucking steep hills');
      for (const stepName of WIZARD_STEP_NAMES) {
        await getButton(page, t(`wizard:${stepName}.open`)).click();
      }
      await getButton(page, t('wizard:publish')).click();
    },
  },
];
