import { RideInviteScreen } from '../../screens/RideInvite/RideInviteScreen';
import { RideWizardScreen } from '../../screens/RideWizard/RideWizardScreen';

export const wizardScreens = [
  // A swipe across the screen moves a map or a slider, so only one from the edge goes back.
  { name: 'RideWizard', component: RideWizardScreen, options: { fullScreenGestureEnabled: false } },
  { name: 'RideInvite', component: RideInviteScreen },
];
