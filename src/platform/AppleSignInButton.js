import { AppleButton } from '@invertase/react-native-apple-authentication';
import { SOCIAL_BUTTON_HEIGHT } from '../components/account/SocialButton';

/**
 * iOS draws this button, with Apple's own logo and translations. AppleButton imports prop-types
 * without declaring it, so package.json does.
 */
export function AppleSignInButton({ onPress }) {
  return (
    <AppleButton
      buttonStyle={AppleButton.Style.WHITE}
      buttonType={AppleButton.Type.SIGN_IN}
      cornerRadius={SOCIAL_BUTTON_HEIGHT / 2}
      onPress={onPress}
      style={{ height: SOCIAL_BUTTON_HEIGHT }}
    />
  );
}
