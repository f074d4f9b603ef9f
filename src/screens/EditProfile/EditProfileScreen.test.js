import { act, screen, userEvent } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { pressButton } from '../../../test/pressButton';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { navigationRef } from '../../navigation/navigationRef';
import { EditProfileScreen } from './EditProfileScreen';

it('sends only the changed field', async () => {
  await renderScreen(EditProfileScreen);
  await userEvent.paste(screen.getByLabelText('Introduction (optional)'), ' Coast roads ');

  await pressButton('Save');

  await screen.findByText('Previous screen');
  expect(apiServer.listRequests('updateProfile')[0].body).toEqual({ introduction: 'Coast roads' });
});

it('keeps the typed name when saving it fails', async () => {
  apiServer.refuse('updateProfile', { status: 429, message: 'Too many attempts.' });
  await renderScreen(EditProfileScreen);
  await userEvent.paste(screen.getByLabelText('Name'), 'Aiko T');

  await pressButton('Save');

  await screen.findByText('Too many attempts.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aiko T');
});

it('closes no other screen when a save finishes after the rider has left', async () => {
  const { profile } = await renderApp();
  act(() => navigationRef.navigate('EditProfile'));
  await userEvent.paste(await screen.findByLabelText('Name'), 'Aiko T');
  apiServer.respond('updateProfile', () => {
    act(() => navigationRef.navigate('About'));
    return profile;
  });

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(getCurrentRoute().name).toBe('About');
});

describe('the photo', () => {
  it('is uploaded as soon as it is picked', async () => {
    const { adapters } = await renderScreen(EditProfileScreen);
    adapters.photoPicker.pickPhoto.mockResolvedValue('/9j/');

    await pressButton('Choose a photo');

    await screen.findByText('Photo saved');
    expect(apiServer.listRequests('updatePhoto')[0].body).toEqual({ base64: '/9j/' });
  });

  it('is not uploaded when the picker is cancelled', async () => {
    await renderScreen(EditProfileScreen);

    await pressButton('Choose a photo');

    expect(apiServer.listRequests('updatePhoto')).toEqual([]);
  });

  it('shows a failure of the picker', async () => {
    const { adapters } = await renderScreen(EditProfileScreen);
    adapters.photoPicker.pickPhoto.mockRejectedValue(new Error('No data'));

    await pressButton('Choose a photo');

    expect(await screen.findByText(/couldn't be opened/)).toBeOnTheScreen();
  });

  it('offers no Retry once the profile shows a lost removal as applied', async () => {
    const { profile } = await renderApp({ profile: { photoId: crypto.randomUUID() } });
    act(() => navigationRef.navigate('EditProfile'));
    apiServer.setHandler('deletePhoto', (_request, response) => {
      apiServer.respond('getProfile', { ...profile, photoId: null });
      response.destroy();
    });

    await pressButton('Remove');

    await screen.findByText('Choose a photo');
    expect(screen.queryByText('Retry')).toBeNull();
  });

  it('can be removed', async () => {
    await renderScreen(EditProfileScreen, { profile: { photoId: crypto.randomUUID() } });

    await pressButton('Remove');

    await screen.findByText('Photo removed');
    expect(apiServer.listRequests('deletePhoto')).toHaveLength(1);
  });
});
