import { RideInviteScreen } from '../../screens/RideInvite/RideInviteScreen';
import { RideWizardScreen } from '../../screens/RideWizard/RideWizardScreen';
import { EDGE_SWIPE_OPTIONS } from '../screenOptions';

export const wizardScreens = [
  { name: 'RideWizard', component: RideWizardScreen, options: EDGE_SWIPE_OPTIONS },
  { name: 'RideInvite', component: RideInviteScreen },
];
