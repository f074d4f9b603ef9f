import { AboutScreen } from '../../screens/About/AboutScreen';
import { AdminScreen } from '../../screens/Admin/AdminScreen';
import { DeleteAccountScreen } from '../../screens/DeleteAccount/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/EditProfile/EditProfileScreen';
import { EmailCodeScreen } from '../../screens/EmailCode/EmailCodeScreen';
import { LicensesScreen } from '../../screens/Licenses/LicensesScreen';
import { OnboardingRidesScreen } from '../../screens/Onboarding/OnboardingRidesScreen';
import { OnboardingScreen } from '../../screens/Onboarding/OnboardingScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { SignInScreen } from '../../screens/SignIn/SignInScreen';

export const signInScreens = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'EmailCode', component: EmailCodeScreen },
];

export const onboardingScreens = [
  { name: 'Onboarding', component: OnboardingScreen },
  { name: 'OnboardingRides', component: OnboardingRidesScreen },
];

export const accountScreens = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'About', component: AboutScreen },
  { name: 'Licenses', component: LicensesScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'Admin', component: AdminScreen },
];
