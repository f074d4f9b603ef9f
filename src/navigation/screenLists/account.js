import { OnboardingScreen } from '../../screens/Onboarding/OnboardingScreen';
import { SignInScreen } from '../../screens/SignIn/SignInScreen';

export const signInScreens = [{ name: 'SignIn', component: SignInScreen }];

export const onboardingScreens = [{ name: 'Onboarding', component: OnboardingScreen }];

export const accountScreens = [];
