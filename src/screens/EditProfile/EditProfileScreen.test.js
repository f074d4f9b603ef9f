import { screen, userEvent } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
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

  it('can be removed', async () => {
    await renderScreen(EditProfileScreen, { profile: { photoId: crypto.randomUUID() } });

    await pressButton('Remove');

    await screen.findByText('Photo removed');
    expect(apiServer.listRequests('deletePhoto')).toHaveLength(1);
  });
});
