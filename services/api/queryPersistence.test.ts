import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';

import { ApiError } from './errors';
import { createQueryClient } from './queryClient';
import { createPersistOptions } from './queryPersistence';

let queryClient: QueryClient;

beforeEach(() => {
  queryClient = createQueryClient(jest.fn());
});

async function restartApp() {
  const options = createPersistOptions(createFakeDeviceServices().keyValueStorage);
  await persistQueryClientSave({ queryClient, ...options });
  queryClient = createQueryClient(jest.fn());
  await persistQueryClientRestore({ queryClient, ...options });
}

function failRefetch(error: ApiError) {
  const queryFn = () => Promise.reject(error);
  return queryClient.prefetchQuery({ queryKey: ['request'], queryFn, staleTime: 0 });
}

test('keeps data whose last refetch timed out', async () => {
  queryClient.setQueryData(['request'], 'complaint');
  await failRefetch(new ApiError('timeout', 'timeout'));

  await restartApp();

  expect(queryClient.getQueryData(['request'])).toBe('complaint');
});

test('drops data that the server no longer lets the user see', async () => {
  queryClient.setQueryData(['request'], 'complaint');
  await failRefetch(new ApiError('not_found', 'not found', 404));

  await restartApp();

  expect(queryClient.getQueryData(['request'])).toBeUndefined();
});

test('leaves out a query that opts out', async () => {
  await queryClient.prefetchQuery({
    queryKey: ['link'],
    queryFn: () => 'url',
    meta: { persist: false },
  });

  await restartApp();

  expect(queryClient.getQueryData(['link'])).toBeUndefined();
});

test('keeps the first two pages of a list', async () => {
  queryClient.setQueryData(['list'], { pages: [1, 2, 3], pageParams: ['a', 'b', 'c'] });

  await restartApp();

  expect(queryClient.getQueryData(['list'])).toEqual({ pages: [1, 2], pageParams: ['a', 'b'] });
});

test('evicts the least recently updated query when the cache is full', async () => {
  queryClient.setQueryData(['old'], 'x'.repeat(400_000), { updatedAt: Date.now() - 1000 });
  queryClient.setQueryData(['new'], 'x'.repeat(400_000));

  await restartApp();

  const keys = queryClient.getQueriesData({}).map(([key]) => key);
  expect(keys).toEqual([['new']]);
});
