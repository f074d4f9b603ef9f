import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

async function signInWithApple() {
  try {
    // The library makes a random nonce, sends its SHA-256 to Apple and returns the raw value.
    const { identityToken, nonce, authorizationCode } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    return { provider: 'apple', idToken: identityToken, nonce, authorizationCode };
  } catch (error) {
    if (error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function signInWithGoogle(clientIds) {
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // The app keeps its own session. Ending Google's lets the next sign-in choose another account.
  await GoogleSignin.signOut();
  return { provider: 'google', idToken: response.data.idToken };
}

export function createSocialSignIn({ googleWebClientId, googleIosClientId }) {
  const clientIds = { webClientId: googleWebClientId, iosClientId: googleIosClientId };
  const isGoogleConfigured = googleWebClientId && (Platform.OS === 'android' || googleIosClientId);

  return {
    providers: [appleAuth.isSupported && 'apple', isGoogleConfigured && 'google'].filter(Boolean),
    /** Gives the body of POST /v1/auth/sessions, or null when the rider cancels. */
    signIn: provider => (provider === 'apple' ? signInWithApple() : signInWithGoogle(clientIds)),
  };
}
