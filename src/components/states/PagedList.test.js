import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { Text } from '../Text';
import { PagedList } from './PagedList';

const RIDES = [
  { id: '1', day: 'Saturday', title: 'Miura loop' },
  { id: '2', day: 'Saturday', title: 'Yabitsu Pass' },
  { id: '3', day: 'Sunday', title: 'Arakawa' },
];

function renderList(query) {
  return renderScreen(() => (
    <PagedList
      query={query}
      getSectionTitle={ride => ride.day}
      renderItem={({ item }) => <Text>{item.title}</Text>}
      empty={<Text>No rides</Text>}
    />
  ));
}

it('shows one header for each section', async () => {
  await renderList({ items: RIDES });

  const titles = screen.getAllByRole('heading').map(heading => heading.props.children);
  expect(titles).toEqual(['Saturday', 'Sunday']);
});

it('fetches the next page at the end of the list', async () => {
  const fetchNextPage = jest.fn();
  await renderList({ items: RIDES, fetchNextPage });

  fireEvent(screen.getByText('Arakawa'), 'endReached');

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

it('keeps loaded items and offers Retry when a later page fails', async () => {
  await renderList({ items: RIDES, error: { status: null, code: 'TIMEOUT' }, refetch: jest.fn() });

  expect(screen.getByText('Arakawa')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

it('shows the error instead of the empty state when the first page fails', async () => {
  await renderList({ items: [], error: { status: 500, message: 'The server failed.' } });

  expect(screen.getByText('The server failed.')).toBeVisible();
  expect(screen.queryByText('No rides')).toBeNull();
});
