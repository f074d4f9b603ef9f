import { act, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../test/apiServer';
import { waitUntilStored } from '../../test/preparePhone';
import { renderAppHook } from '../../test/renderAppHook';
import { api, useDeleteActivityMutation } from './api';
import { useAllPages, usePagedQuery } from './usePagedQuery';

function useRideTitles() {
  const query = usePagedQuery(api.endpoints.listRides, { limit: 1 });
  const [deleteActivity] = useDeleteActivityMutation();
  return { ...query, titles: query.items.map(ride => ride.title), deleteActivity };
}

function seedPages(titles) {
  apiServer.respond('listRides', ({ query }) => {
    const index = Number(query.cursor ?? 0);
    const nextCursor = index + 1 < titles.length ? String(index + 1) : null;
    return { items: [{ title: titles[index] }], nextCursor };
  });
}

async function renderBothPages() {
  seedPages(['Arakawa', 'Tamagawa']);
  const phone = await renderAppHook(useRideTitles);
  await waitFor(() => expect(phone.result.current.hasNextPage).toBe(true));
  act(() => phone.result.current.fetchNextPage());
  await waitFor(() => expect(phone.result.current.items).toHaveLength(2));
  return phone;
}

it("appends the page that the previous page's cursor selects", async () => {
  const { result } = await renderBothPages();

  expect(result.current).toMatchObject({ titles: ['Arakawa', 'Tamagawa'], hasNextPage: false });
});

it('is loading until the first page arrives', async () => {
  apiServer.stall('listRides');

  const { result } = await renderAppHook(useRideTitles);

  expect(result.current).toMatchObject({ isLoading: true, items: [] });
});

it("gives the server's refusal as its error", async () => {
  apiServer.refuse('listRides', { status: 403, code: 'FORBIDDEN' });

  const { result } = await renderAppHook(useRideTitles);

  await waitFor(() =>
    expect(result.current).toMatchObject({ isLoading: false, error: { code: 'FORBIDDEN' } }),
  );
});

it('reloads every loaded page after a write to a tag that it depends on', async () => {
  const { result } = await renderBothPages();
  seedPages(['Okutama', 'Yabitsu']);

  await act(() => result.current.deleteActivity({ id: 'activity-1' }));

  await waitFor(() => expect(result.current.titles).toEqual(['Okutama', 'Yabitsu']));
});

it('gives the saved first page after a restart, without waiting for the server', async () => {
  const { adapters, profile, unmount } = await renderBothPages();
  await waitUntilStored(adapters, 'offlineCache', 'Arakawa');
  unmount();
  apiServer.stall('listRides');

  const { result } = await renderAppHook(useRideTitles, { adapters, profile });

  expect(result.current).toMatchObject({ titles: ['Arakawa'], isLoading: false });
});

it('loads every page without a fetchNextPage call in useAllPages', async () => {
  seedPages(['Arakawa', 'Tamagawa', 'Okutama']);

  const { result } = await renderAppHook(() => useAllPages(api.endpoints.listRides));

  await waitFor(() => expect(result.current.items).toHaveLength(3));
});
