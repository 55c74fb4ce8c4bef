import { useInfiniteQuery } from '@tanstack/react-query';

import { type CentreSearch, searchCentres } from '@/types/generated';

import { useOrigin } from './useOrigin';

type CentreSearchCriteria = Omit<CentreSearch, 'origin' | 'cursor'>;

/** Without `sort`, orders by distance when the position is known, and otherwise by city. */
export function useCentreSearch(criteria: CentreSearchCriteria) {
  const { origin, status } = useOrigin();
  const body = { ...criteria, origin };
  // The query key holds the position and the typed text, which are never stored.
  const isTransient = origin !== null || Boolean(criteria.query);
  return useInfiniteQuery({
    queryKey: [{ _id: 'searchCentres', body }],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await searchCentres({ body: { ...body, cursor }, signal })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: status !== undefined,
    meta: { persist: !isTransient },
  });
}
