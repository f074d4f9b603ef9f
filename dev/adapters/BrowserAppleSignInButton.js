import { useTranslation } from 'react-i18next';
import { SocialButton } from '../../src/components/account/SocialButton';

const LABELS = { en: 'Sign in with Apple', ja: 'Appleでサインイン' };
const LOGO_PATH =
  'M12.2 6.9c-1 0-2.5-1.1-4-1-2 0-3.9 1.1-5 3-2.1 3.6-.5 9.1 1.6 12 1 1.5 2.2 3.1 3.7 3.1 1.6-.1 2.1-1 4-1 1.8 0 2.3 1 3.9.9 1.7 0 2.7-1.4 3.7-2.9 1.2-1.7 1.7-3.3 1.7-3.4-.1 0-3.2-1.2-3.2-4.9-.1-3 2.4-4.5 2.6-4.5-1.5-2.1-3.7-2.4-4.4-2.4-2-.2-3.7 1.1-4.6 1.1zm3.3-3.1c.9-1 1.4-2.4 1.3-3.8-1.2.1-2.7.8-3.6 1.8-.7.9-1.4 2.4-1.2 3.7 1.3.1 2.7-.7 3.5-1.7';

export function BrowserAppleSignInButton({ onPress }) {
  const { i18n } = useTranslation();

  const logo = (
    <svg width="19" height="19" viewBox="0 0 24 24">
      <path d={LOGO_PATH} />
    </svg>
  );
  return <SocialButton logo={logo} label={LABELS[i18n.language]} onPress={onPress} />;
}
