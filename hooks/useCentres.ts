import { useInfiniteQuery, useQueries, useQuery } from '@tanstack/react-query';

import { cursorPagination } from '@/services/api/pagination';
import {
  getCentreOptions,
  listCentreReviewsInfiniteOptions,
} from '@/types/generated/@tanstack/react-query.gen';

export function useCentre(centreId: string) {
  return useQuery(getCentreOptions({ path: { centre_id: centreId } }));
}

/** One query state for several centres. `data` is undefined until all of them have loaded. */
export function useCentres(centreIds: string[]) {
  const queries = useQueries({
    queries: centreIds.map((centreId) => getCentreOptions({ path: { centre_id: centreId } })),
  });
  const centres = queries.flatMap((query) => query.data ?? []);
  return {
    data: centres.length === centreIds.length ? centres : undefined,
    error: queries.find((query) => query.error)?.error ?? null,
    isError: queries.some((query) => query.isError),
    isPaused: queries.some((query) => query.isPaused),
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

export function useCentreReviews(centreId: string) {
  const path = { centre_id: centreId };
  return useInfiniteQuery({
    ...listCentreReviewsInfiniteOptions({ path }),
    ...cursorPagination,
    initialPageParam: { path },
  });
}
