import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { waitUntilStored } from '../../../test/preparePhone';
import { renderScreen } from '../../../test/renderScreen';
import { OnboardingScreen } from './OnboardingScreen';

async function submitName(name, buttonName) {
  const phone = await renderScreen(OnboardingScreen, {
    profile: { displayName: 'Rider 4821', isOnboarded: false },
  });
  await userEvent.paste(screen.getByLabelText('Name'), name);
  await userEvent.press(screen.getByRole('button', { name: buttonName }));
  return phone;
}

function listSavedChanges() {
  return apiServer.listRequests('updateProfile').map(({ body }) => body);
}

it('saves the trimmed name before the import step', async () => {
  const { onNavigate } = await submitName(' Aiko ', 'Continue');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('OnboardingRides', undefined));
  expect(listSavedChanges()).toEqual([{ displayName: 'Aiko' }]);
});

it('shows the saved name after a restart', async () => {
  const { adapters, profile } = await submitName('Aiko', 'Continue');
  await waitUntilStored(adapters, 'accountData', 'hasChosenName');
  screen.unmount();

  await renderScreen(OnboardingScreen, { adapters, profile: { ...profile, displayName: 'Aiko' } });

  expect(await screen.findByDisplayValue('Aiko')).toBeOnTheScreen();
});

it('keeps an objectionable name, and shows the refusal in place of its hint', async () => {
  const details = [{ path: 'displayName', message: 'Please reword this.' }];
  apiServer.refuse('updateProfile', {
    status: 422,
    code: 'OBJECTIONABLE_TEXT',
    message: 'Refused.',
    details,
  });

  await submitName('Wanker', 'Continue');

  expect(await screen.findByText('Please reword this.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Wanker')).toBeOnTheScreen();
  expect(screen.queryByText('Refused.')).toBeNull();
});

it('refuses a one-character name', async () => {
  await submitName('A', 'Continue');

  expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
});

it('changes nothing but isOnboarded when skipped', async () => {
  await submitName('', 'Skip');

  await waitFor(() => expect(listSavedChanges()).toEqual([{ isOnboarded: true }]));
});

it('asks before Skip discards a typed name', async () => {
  await submitName('Aiko', 'Skip');

  expect(screen.getByText(/You'll appear as Rider 4821/)).toBeOnTheScreen();
  expect(listSavedChanges()).toEqual([]);
});
