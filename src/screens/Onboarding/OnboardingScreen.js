import { Logo } from '../../components/Logo';
import { Screen } from '../../components/screen/Screen';

export function OnboardingScreen() {
  return (
    <Screen>
      <Logo />
    </Screen>
  );
}
