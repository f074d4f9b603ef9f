import { Logo } from '../../components/Logo';
import { Screen } from '../../components/screen/Screen';

export function SignInScreen() {
  return (
    <Screen>
      <Logo />
    </Screen>
  );
}
