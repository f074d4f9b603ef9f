import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SOCIAL_BUTTON_HEIGHT } from '../../components/account/SocialButton';
import { useToast } from '../../components/useToast';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useSignIn } from '../../data/useSignIn';
import { radii } from '../../theme/dimensions';
import { googleColors } from '../../theme/signInColors';
import { GoogleSignInButton } from './GoogleSignInButton';

export function SocialSignInButtons() {
  const { t } = useTranslation();
  const { socialSignIn, AppleSignInButton } = usePlatformAdapters();
  const { showErrorToast } = useToast();
  const [submitCredentials] = useSignIn();
  const [busyProvider, setBusyProvider] = useState(null);

  async function signInWithProvider(provider) {
    if (busyProvider) {
      return;
    }
    setBusyProvider(provider);
    try {
      const credentials = await socialSignIn.signIn(provider);
      if (credentials) {
        await submitCredentials(credentials);
      }
    } catch (error) {
      showErrorToast(error);
    } finally {
      setBusyProvider(null);
    }
  }

  return socialSignIn.providers.map(provider => {
    const ProviderButton = provider === 'apple' ? AppleSignInButton : GoogleSignInButton;
    return provider === busyProvider ? (
      <ActivityIndicator
        key={provider}
        aria-label={t('loading')}
        color={googleColors.label}
        style={styles.busyButton}
      />
    ) : (
      <ProviderButton key={provider} onPress={() => signInWithProvider(provider)} />
    );
  });
}

const styles = StyleSheet.create({
  busyButton: {
    height: SOCIAL_BUTTON_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: googleColors.fill,
  },
});
