import { act, fireEvent, screen } from '@testing-library/react-native';

import { useRequests } from '@/hooks/useRequests';
import { pageOf, stubApi, type StubRequest } from '@/tests/api';
import { renderWithProviders } from '@/tests/render';

import { QueryList } from './QueryList';
import { Text } from './Text';

const firstPage = pageOf(
  Array.from({ length: 100 }, (_, index) => ({ id: `row-${index}` })),
  'cursor-1',
);

function RequestIds() {
  const query = useRequests();
  return (
    <>
      <Text>{`${query.data?.pages.length} pages, ${query.fetchStatus}`}</Text>
      <QueryList query={query} renderItem={({ id }) => <Text>{id}</Text>} empty={<></>} />
    </>
  );
}

test('reaching the end during a refetch loads the next page afterwards', async () => {
  stubApi({ 'GET /requests': firstPage });
  const { queryClient } = renderWithProviders(<RequestIds />);
  await screen.findByText('1 pages, idle');
  let finishRefetch = () => {};
  const refetchedPage = new Promise((resolve) => (finishRefetch = () => resolve(firstPage)));
  stubApi({
    'GET /requests': ({ query }: StubRequest) =>
      query.cursor ? pageOf([{ id: 'last' }]) : refetchedPage,
  });
  act(() => void queryClient.invalidateQueries());
  await screen.findByText('1 pages, fetching');

  act(() => void fireEvent(screen.getByText('row-0'), 'endReached'));
  finishRefetch();

  expect(await screen.findByText('2 pages, idle')).toBeOnTheScreen();
});
