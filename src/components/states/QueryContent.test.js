import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from '../Text';
import { QueryContent } from './QueryContent';

const TIMEOUT_ERROR = { status: null, code: 'TIMEOUT' };

function renderQuery(query) {
  render(
    <QueryContent query={query} isEmpty={titles => !titles.length} empty={<Text>No rides</Text>}>
      {titles => <Text>{titles[0]}</Text>}
    </QueryContent>,
  );
}

it('shows a skeleton before the first response', () => {
  renderQuery({ isFetching: true });

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

it('shows the empty state for empty data', () => {
  renderQuery({ currentData: [] });

  expect(screen.getByText('No rides')).toBeVisible();
});

it('refetches when Retry is pressed after an error', () => {
  const refetch = jest.fn();
  renderQuery({ error: TIMEOUT_ERROR, refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('keeps cached data after a failed refetch', () => {
  renderQuery({ currentData: ['Miura loop'], error: TIMEOUT_ERROR });

  expect(screen.getByText('Miura loop')).toBeVisible();
});

it('replaces cached data with the message of a 404', () => {
  renderQuery({ currentData: ['Miura loop'], error: { status: 404, message: 'Ride not found.' } });

  expect(screen.getByText('Ride not found.')).toBeVisible();
  expect(screen.queryByText('Miura loop')).toBeNull();
});
