import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SOCIAL_BUTTON_HEIGHT } from '../../components/account/SocialButton';
import { Row } from '../../components/Row';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useSignIn } from '../../data/useSignIn';
import { useToast } from '../../data/useToast';
import { radii, spacing } from '../../theme/dimensions';
import { googleColors } from '../../theme/signInColors';
import { GoogleSignInButton } from './GoogleSignInButton';

// Brand rules forbid shorter labels, so narrower buttons are stacked.
const MIN_BUTTON_WIDTH = 168;

export function SocialSignInButtons() {
  const { t } = useTranslation();
  const { socialSignIn, AppleSignInButton } = usePlatformAdapters();
  const { fontScale } = useWindowDimensions();
  const { showErrorToast } = useToast();
  const [submitCredentials] = useSignIn();
  const [busyProvider, setBusyProvider] = useState(null);

  async function createSession(credentials) {
    const { error } = await submitCredentials(credentials);
    if (error) {
      showErrorToast(error, () => createSession(credentials));
    }
  }

  async function signInWithProvider(provider) {
    if (busyProvider) {
      return;
    }
    setBusyProvider(provider);
    try {
      const credentials = await socialSignIn.signIn(provider);
      if (credentials) {
        await createSession(credentials);
      }
    } catch (error) {
      showErrorToast(error);
    } finally {
      setBusyProvider(null);
    }
  }

  function renderButton(provider) {
    if (provider === busyProvider) {
      return (
        <ActivityIndicator
          aria-label={t('loading')}
          color={googleColors.label}
          style={styles.busyButton}
        />
      );
    }
    const ProviderButton = provider === 'apple' ? AppleSignInButton : GoogleSignInButton;
    return <ProviderButton onPress={() => signInWithProvider(provider)} />;
  }

  return (
    <Row style={styles.row}>
      {socialSignIn.providers.map(provider => (
        <View key={provider} style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>
          {renderButton(provider)}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', marginTop: spacing.xs },
  cell: { flexGrow: 1, flexShrink: 1 },
  busyButton: {
    height: SOCIAL_BUTTON_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: googleColors.fill,
  },
});
