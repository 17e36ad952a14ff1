import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderComponent } from '../../../test/support/renderComponent';
import { Text } from '../base/Text';
import { PagedList } from './PagedList';

function renderList(ids: string[], hasNextPage: boolean) {
  const query = {
    currentData: { pages: [{ items: ids.map((id) => ({ id })) }] },
    isFetching: false,
    isError: false,
    hasNextPage,
    refetch: jest.fn(() => Promise.resolve()),
    fetchNextPage: jest.fn(),
  };
  renderComponent(
    <PagedList
      query={query}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      emptyState={<Text>No items</Text>}
    />,
  );
  return query;
}

test('an empty last page shows the empty state', async () => {
  renderList([], false);

  expect(await screen.findByText('No items')).toBeOnTheScreen();
});

test('an empty page that has a successor loads it, and shows no empty state', async () => {
  const { fetchNextPage } = renderList([], true);

  await waitFor(() => expect(fetchNextPage).toHaveBeenCalled());
  expect(screen.queryByText('No items')).not.toBeOnTheScreen();
});

test('a pull requests only the first page', async () => {
  const { refetch } = renderList(['first'], false);

  fireEvent(await screen.findByText('first'), 'refresh');

  await waitFor(() => expect(refetch).toHaveBeenCalledWith({ refetchCachedPages: false }));
});
