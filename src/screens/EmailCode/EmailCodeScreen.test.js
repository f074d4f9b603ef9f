import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { renderScreen } from '../../../test/renderScreen';
import { EmailCodeScreen } from './EmailCodeScreen';

const EMAIL = 'aiko@example.com';

function renderEmailCode() {
  return renderScreen(EmailCodeScreen, { profile: null, params: { email: EMAIL } });
}

function pasteCode(text) {
  return userEvent.paste(screen.getByLabelText('6-digit code'), text);
}

function listSubmittedCodes() {
  return apiServer.listRequests('createSession').map(({ body }) => body.code);
}

it.each(['048291', '０４８ ２９１', 'Your sign-in code is 048291. It works for 10 minutes.'])(
  'submits the code in "%s" by itself',
  async text => {
    apiServer.stall('createSession');
    await renderEmailCode();

    await pasteCode(text);

    await waitFor(() => expect(listSubmittedCodes()).toEqual(['048291']));
  },
);

it('replaces the typed digits with a code that is autofilled after them', async () => {
  apiServer.stall('createSession');
  await renderEmailCode();
  await pasteCode('04');

  await pasteCode('04048291');

  await waitFor(() => expect(listSubmittedCodes()).toEqual(['048291']));
});

it('empties the boxes after a wrong code, and says why', async () => {
  apiServer.refuse('createSession', { status: 401, code: 'INVALID_CODE', message: 'Wrong code.' });
  await renderEmailCode();

  await pasteCode('111111');

  await screen.findByText('Wrong code.');
  await waitFor(() => expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''));
});

it("shows the server's message for a suspended account", async () => {
  apiServer.refuse('createSession', { status: 403, message: 'This account is suspended.' });
  await renderEmailCode();

  await pasteCode('111111');

  expect(await screen.findByText('This account is suspended.')).toBeOnTheScreen();
});

it('retries the same code after a lost response', async () => {
  apiServer.disconnect('createSession');
  await renderEmailCode();
  await pasteCode('111111');

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(listSubmittedCodes()).toEqual(['111111', '111111']));
});

it('sends a new code only once the countdown has ended', async () => {
  await renderEmailCode();
  expect(screen.getByRole('button', { name: /Send a new code in \d+ s/ })).toBeDisabled();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

  await userEvent.press(await screen.findByRole('button', { name: 'Send a new code' }));

  await screen.findByRole('button', { name: 'Send a new code in 30 s' });
  clock.mockRestore();
  expect(apiServer.listRequests('createEmailCode')).toMatchObject([{ body: { email: EMAIL } }]);
});
