import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderScreen } from '../../../test/renderScreen';
import { AboutScreen } from './AboutScreen';

it('opens the terms at the configured URL', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderScreen(AboutScreen);

  await userEvent.press(screen.getByText('Terms of use'));

  expect(openUrl).toHaveBeenCalledWith('https://example.com/terms');
});

it('shows the contact address on a phone without a mail app', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'));
  await renderScreen(AboutScreen);

  await userEvent.press(screen.getByText('Contact us'));

  expect(await screen.findByText(/can open support@example.com/)).toBeOnTheScreen();
});
