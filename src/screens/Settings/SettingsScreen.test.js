import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { renderScreen } from '../../../test/renderScreen';
import { SettingsScreen } from './SettingsScreen';

async function pressTexts(...texts) {
  for (const text of texts) {
    await userEvent.press(await screen.findByText(text));
  }
}

it.each([
  [['Units', 'Imperial'], { units: 'imperial' }],
  [['Country', 'France'], { countryCode: 'FR' }],
  [['Prefecture', 'Not set'], { area: null }],
  [['Home town', 'Remove home town'], { homeTown: null }],
  [['Let riders find me'], { isDiscoverable: false }],
])('saves %j as %j', async (texts, body) => {
  apiServer.respond('listCountries', { items: [{ countryCode: 'FR', name: 'France' }] });
  await renderScreen(SettingsScreen, { profile: { homeTown: { name: 'Fuchu' } } });

  await pressTexts(...texts);

  await waitFor(() => expect(apiServer.listRequests('updateProfile')).toMatchObject([{ body }]));
});

it('lists prefectures alphabetically in English', async () => {
  apiServer.respond('listAreas', {
    items: ['Hokkaido', 'Aomori'].map(name => ({ area: name, name })),
  });
  await renderScreen(SettingsScreen);

  await pressTexts('Prefecture');

  const [firstOption] = await screen.findAllByText(/Hokkaido|Aomori/);
  expect(firstOption).toHaveTextContent('Aomori');
});

it('finds the United States by "usa"', async () => {
  apiServer.respond('listCountries', { items: [{ countryCode: 'US', name: 'United States' }] });
  await renderScreen(SettingsScreen);
  await pressTexts('Country');

  await userEvent.paste(await screen.findByLabelText('Search'), 'usa');

  expect(screen.getByText('United States')).toBeOnTheScreen();
});

it('disables the settings while offline', async () => {
  const { adapters } = await renderScreen(SettingsScreen);

  act(() => adapters.networkStatus.emit(false));

  expect(screen.getByRole('button', { name: /Units/ })).toBeDisabled();
});

it('shares the parts of the export as one file', async () => {
  apiServer.respond('exportAccountData', ({ query }) =>
    query.cursor
      ? { content: '2]' }
      : { fileName: 'data.json', content: '[1,', nextCursor: 'next' },
  );
  const { share, fileSystem } = (await renderScreen(SettingsScreen)).adapters;

  await pressTexts('Export my data');

  await waitFor(() => expect(share.shareFile).toHaveBeenCalledTimes(1));
  const [file] = share.shareFile.mock.lastCall;
  expect(Buffer.from(await fileSystem.readBytes(file)).toString()).toBe('[1,2]');
});
