import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useGetProfileQuery } from '../data/api';
import { useProfile, useSession } from '../data/useSession';
import { useTheme } from '../theme/useTheme';
import { FallbackPage } from './FallbackPage';
import { navigationRef } from './navigationRef';
import { screensByStage } from './screens';
import { SignedInEffects } from './SignedInEffects';
import { useStoreIncomingLinks } from './useDeepLinks';
import { useOpenedFiles } from './useOpenedFiles';

const Stack = createNativeStackNavigator();

function getSessionStage({ token, profile }) {
  if (!token) {
    return 'signedOut';
  }
  return profile.isOnboarded ? 'signedIn' : 'onboarding';
}

function useNavigationTheme() {
  const { colors, isDark } = useTheme();

  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
}

export function RootNavigator() {
  const { token } = useSession();
  const profile = useProfile();
  // This subscription keeps the session's profile current.
  const profileQuery = useGetProfileQuery(undefined, { skip: !token });
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  useStoreIncomingLinks();
  useOpenedFiles({ canImport: isReady && Boolean(token && profile) });

  // The iOS keychain persists across a reinstall, which leaves a token without a stored profile.
  if (token && !profile) {
    return (
      <FallbackPage
        error={!profileQuery.isFetching && profileQuery.error}
        onRetry={profileQuery.refetch}
      />
    );
  }

  const stage = getSessionStage({ token, profile });
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group navigationKey={stage}>
          {screensByStage[stage].map(({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {isReady && stage === 'signedIn' && <SignedInEffects />}
    </NavigationContainer>
  );
}
