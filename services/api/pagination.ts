import type { InfiniteData } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

/** Spread into `useInfiniteQuery` after a generated `...InfiniteOptions()`. */
export const cursorPagination = {
  initialPageParam: {},
  // The generated options declare `select` with unresolved generics, which would untype `data`.
  select: undefined,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>, unknown>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
