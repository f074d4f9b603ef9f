import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { apiServer } from '../../../test/apiServer';
import { buildProfile } from '../../../test/factories/profiles';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { SignInScreen } from './SignInScreen';

function renderSignIn() {
  return renderScreen(SignInScreen, { profile: null });
}

async function submitEmail(text) {
  await userEvent.paste(screen.getByLabelText('Email address'), text);
  await pressButton('Send me a code');
}

it('opens code entry for an address typed in full-width characters', async () => {
  const { onNavigate } = await renderSignIn();

  await submitEmail(' ａｉｋｏ＠example.com ');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('EmailCode', { email: 'aiko@example.com' }),
  );
});

it("accepts a carrier's address with consecutive dots", async () => {
  const { onNavigate } = await renderSignIn();

  await submitEmail('aiko..t.@example.jp');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('EmailCode', { email: 'aiko..t.@example.jp' }),
  );
});

it.each(['aiko', 'aiko@example'])('explains that "%s" is not an address', async text => {
  await renderSignIn();

  await submitEmail(text);

  expect(await screen.findByText('Enter an address like you@example.com.')).toBeOnTheScreen();
  expect(apiServer.listRequests('createEmailCode')).toEqual([]);
});

it("shows the server's refusal to send a code", async () => {
  apiServer.refuse('createEmailCode', { status: 429, message: 'Try again in 5 min.' });
  await renderSignIn();

  await submitEmail('aiko@example.com');

  expect(await screen.findByText('Try again in 5 min.')).toBeOnTheScreen();
});

it("sends Apple's credentials with the phone's locale", async () => {
  apiServer.respond('createSession', { token: 'new-token', profile: buildProfile() });
  const { adapters } = await renderSignIn();

  await pressButton('Sign in with Apple');

  await waitFor(() => expect(adapters.secureStorage.setToken).toHaveBeenCalledWith('new-token'));
  expect(apiServer.listRequests('createSession')[0].body).toMatchObject({
    provider: 'apple',
    authorizationCode: 'apple-code',
    locale: { countryCode: 'JP', units: 'metric', timeZone: 'Asia/Tokyo' },
  });
});

it('sends nothing when the rider cancels at Google', async () => {
  const { adapters } = await renderSignIn();
  adapters.socialSignIn.signIn.mockResolvedValue(null);

  await pressButton('Sign in with Google');

  await screen.findByRole('button', { name: 'Sign in with Google' });
  expect(apiServer.listRequests('createSession')).toEqual([]);
});

it("reports a failure of the provider's own sign-in", async () => {
  const { adapters } = await renderSignIn();
  adapters.socialSignIn.signIn.mockRejectedValue(new Error('PLAY_SERVICES_NOT_AVAILABLE'));

  await pressButton('Sign in with Google');

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

it('shows the other providers only while the keyboard is closed', async () => {
  await renderSignIn();

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  expect(screen.queryByText('Sign in with Google')).toBeNull();

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByText('Sign in with Google')).toBeOnTheScreen();
});
