import { accountScreens, onboardingScreens, signInScreens } from './screenLists/account';
import { activityScreens } from './screenLists/activities';
import { battleScreens } from './screenLists/battles';
import { challengeScreens } from './screenLists/challenges';
import { chatScreens } from './screenLists/chat';
import { friendScreens } from './screenLists/friends';
import { moderationScreens } from './screenLists/moderation';
import { notificationScreens } from './screenLists/notifications';
import { rideScreens } from './screenLists/rides';
import { routeEditorScreens } from './screenLists/routeEditor';
import { routeScreens } from './screenLists/routes';
import { wizardScreens } from './screenLists/wizard';
import { TabNavigator } from './TabNavigator';

/**
 * @typedef {object} ScreenDefinition
 * @property {string} name
 * @property {Function} component
 * @property {object} [options] Native stack options.
 * @property {string} [linkPath] The path of its link, such as `rides/:rideId`.
 * @property {boolean} [isAvailableInOnboarding]
 */

/** @type {ScreenDefinition[]} */
export const signedInScreens = [
  { name: 'Tabs', component: TabNavigator },
  ...accountScreens,
  ...activityScreens,
  ...battleScreens,
  ...challengeScreens,
  ...chatScreens,
  ...friendScreens,
  ...moderationScreens,
  ...notificationScreens,
  ...rideScreens,
  ...routeEditorScreens,
  ...routeScreens,
  ...wizardScreens,
];

/** The screens of each session stage. A stack opens on the first screen of its list. */
export const screensByStage = {
  signedOut: signInScreens,
  onboarding: [
    ...onboardingScreens,
    ...signedInScreens.filter(screen => screen.isAvailableInOnboarding),
  ],
  signedIn: signedInScreens,
};
