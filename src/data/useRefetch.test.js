import { act, screen } from '@testing-library/react-native';
import { apiServer } from '../../test/apiServer';
import { renderScreen } from '../../test/renderScreen';
import { Text } from '../components/Text';
import { navigationRef } from '../navigation/navigationRef';
import { useGetRideQuery } from './api';

function RideTitleScreen() {
  return <Text>{useGetRideQuery({ id: 'ride-1' }).data?.title}</Text>;
}

it('refetches when the screen regains focus', async () => {
  apiServer.respond('getRide', { title: 'Original' });
  await renderScreen(RideTitleScreen);
  await screen.findByText('Original');
  act(() => navigationRef.navigate('Previous'));
  apiServer.respond('getRide', { title: 'Edited' });

  act(() => navigationRef.goBack());

  expect(await screen.findByText('Edited')).toBeOnTheScreen();
});
