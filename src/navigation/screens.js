import { AboutScreen } from '../screens/About/AboutScreen';
import { ActivitiesScreen } from '../screens/Activities/ActivitiesScreen';
import { ActivityDetailScreen } from '../screens/ActivityDetail/ActivityDetailScreen';
import { AdminScreen } from '../screens/Admin/AdminScreen';
import { AdminChallengeFormScreen } from '../screens/AdminChallengeForm/AdminChallengeFormScreen';
import { AdminChallengesScreen } from '../screens/AdminChallenges/AdminChallengesScreen';
import { AdminReportsScreen } from '../screens/AdminReports/AdminReportsScreen';
import { AdminRouteFormScreen } from '../screens/AdminRouteForm/AdminRouteFormScreen';
import { AdminRouteLineScreen } from '../screens/AdminRouteLine/AdminRouteLineScreen';
import { AdminRoutesScreen } from '../screens/AdminRoutes/AdminRoutesScreen';
import { BadgesScreen } from '../screens/Badges/BadgesScreen';
import { BattleDetailScreen } from '../screens/BattleDetail/BattleDetailScreen';
import { BlockedRidersScreen } from '../screens/BlockedRiders/BlockedRidersScreen';
import { ChallengeDetailScreen } from '../screens/ChallengeDetail/ChallengeDetailScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/EditProfile/EditProfileScreen';
import { EmailCodeScreen } from '../screens/EmailCode/EmailCodeScreen';
import { FitnessScreen } from '../screens/Fitness/FitnessScreen';
import { FriendsScreen } from '../screens/Friends/FriendsScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { InboxScreen } from '../screens/Inbox/InboxScreen';
import { LicensesScreen } from '../screens/Licenses/LicensesScreen';
import { ManualActivityScreen } from '../screens/ManualActivity/ManualActivityScreen';
import { MyRidesScreen } from '../screens/MyRides/MyRidesScreen';
import { MyRoutesScreen } from '../screens/MyRoutes/MyRoutesScreen';
import { NewBattleScreen } from '../screens/NewBattle/NewBattleScreen';
import { NotificationSettingsScreen } from '../screens/NotificationSettings/NotificationSettingsScreen';
import { OnboardingRidesScreen } from '../screens/Onboarding/OnboardingRidesScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PointsHistoryScreen } from '../screens/PointsHistory/PointsHistoryScreen';
import { RideChatScreen } from '../screens/RideChat/RideChatScreen';
import { RideDetailScreen } from '../screens/RideDetail/RideDetailScreen';
import { RideInviteScreen } from '../screens/RideInvite/RideInviteScreen';
import { RideParticipantsScreen } from '../screens/RideParticipants/RideParticipantsScreen';
import { RiderScreen } from '../screens/Rider/RiderScreen';
import { RideWizardScreen } from '../screens/RideWizard/RideWizardScreen';
import { RouteDetailScreen } from '../screens/RouteDetail/RouteDetailScreen';
import { RouteEditorScreen } from '../screens/RouteEditor/RouteEditorScreen';
import { RouteFullMapScreen } from '../screens/RouteFullMap/RouteFullMapScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SharedRideScreen } from '../screens/SharedRide/SharedRideScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { TabNavigator } from './TabNavigator';

// A screen has a `name`, a `component` and, optionally, native stack `options` and a `linkPath`.

/** For a screen with a map or a slider. From iOS 26, a swipe anywhere goes back by default. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

const signedOutScreens = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'EmailCode', component: EmailCodeScreen },
];

const activityScreens = [
  { name: 'Activities', component: ActivitiesScreen },
  { name: 'ActivityDetail', component: ActivityDetailScreen, options: EDGE_SWIPE_OPTIONS },
  { name: 'Import', component: ImportScreen },
  { name: 'ManualActivity', component: ManualActivityScreen },
];

const onboardingScreens = [
  { name: 'Onboarding', component: OnboardingScreen },
  { name: 'OnboardingRides', component: OnboardingRidesScreen },
  ...activityScreens,
];

export const signedInScreens = [
  { name: 'Tabs', component: TabNavigator },
  { name: 'Settings', component: SettingsScreen },
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'About', component: AboutScreen },
  { name: 'Licenses', component: LicensesScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'Admin', component: AdminScreen },
  ...activityScreens,
  { name: 'Fitness', component: FitnessScreen },
  { name: 'BattleDetail', component: BattleDetailScreen },
  { name: 'NewBattle', component: NewBattleScreen },
  { name: 'PointsHistory', component: PointsHistoryScreen },
  {
    name: 'ChallengeDetail',
    component: ChallengeDetailScreen,
    linkPath: 'challenges/:challengeId',
  },
  { name: 'Badges', component: BadgesScreen },
  { name: 'AdminChallenges', component: AdminChallengesScreen },
  { name: 'AdminChallengeForm', component: AdminChallengeFormScreen },
  { name: 'RideChat', component: RideChatScreen },
  { name: 'Friends', component: FriendsScreen },
  { name: 'Rider', component: RiderScreen, linkPath: 'riders/:userId' },
  { name: 'BlockedRiders', component: BlockedRidersScreen },
  { name: 'AdminReports', component: AdminReportsScreen },
  { name: 'Inbox', component: InboxScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
  {
    name: 'RideDetail',
    component: RideDetailScreen,
    options: EDGE_SWIPE_OPTIONS,
    linkPath: 'rides/:rideId',
  },
  {
    name: 'SharedRide',
    component: SharedRideScreen,
    options: { animation: 'none' },
    linkPath: 'r/:token',
  },
  { name: 'RideParticipants', component: RideParticipantsScreen },
  { name: 'MyRides', component: MyRidesScreen },
  { name: 'MyRoutes', component: MyRoutesScreen },
  { name: 'RouteEditor', component: RouteEditorScreen, options: EDGE_SWIPE_OPTIONS },
  {
    name: 'RouteDetail',
    component: RouteDetailScreen,
    options: EDGE_SWIPE_OPTIONS,
    linkPath: 'routes/:routeId',
  },
  { name: 'RouteFullMap', component: RouteFullMapScreen, options: EDGE_SWIPE_OPTIONS },
  { name: 'AdminRoutes', component: AdminRoutesScreen },
  { name: 'AdminRouteForm', component: AdminRouteFormScreen },
  { name: 'AdminRouteLine', component: AdminRouteLineScreen, options: EDGE_SWIPE_OPTIONS },
  { name: 'RideWizard', component: RideWizardScreen, options: EDGE_SWIPE_OPTIONS },
  { name: 'RideInvite', component: RideInviteScreen },
];

/** The screens of each session stage. A stack opens on the first screen of its list. */
export const screensByStage = {
  signedOut: signedOutScreens,
  onboarding: onboardingScreens,
  signedIn: signedInScreens,
};
