import { useInfiniteQuery, useQueries, useQuery } from '@tanstack/react-query';

import { cursorPagination } from '@/services/api/pagination';
import {
  getArticleOptions,
  listArticleAreasOptions,
  listArticlesInfiniteOptions,
} from '@/types/generated/@tanstack/react-query.gen';

import { useAreas } from './useAreas';
import { useLanguage } from './useLanguage';

const ARTICLE_STALE_TIME_MS = 10 * 60_000;

function createArticleOptions(articleId: string) {
  return {
    ...getArticleOptions({ path: { article_id: articleId } }),
    staleTime: ARTICLE_STALE_TIME_MS,
  };
}

/** Newest first, in the user's language. Home and the unfiltered list share one cache entry. */
export function useArticles(areaId?: string) {
  const language = useLanguage();
  return useInfiniteQuery({
    ...listArticlesInfiniteOptions({ query: { language, areaId } }),
    ...cursorPagination,
  });
}

export function useArticle(articleId: string) {
  return useQuery(createArticleOptions(articleId));
}

/** Loads articles into the persisted cache, so that they open offline without an earlier visit. */
export function usePrefetchArticles(articles: { id: string }[]): void {
  useQueries({
    queries: articles.map(({ id }) => ({ ...createArticleOptions(id), notifyOnChangeProps: [] })),
  });
}

/** The areas that have an article, so that no filter leads to an empty list. */
export function useArticleAreas() {
  const language = useLanguage();
  const areaIds = useQuery(listArticleAreasOptions({ query: { language } })).data?.areaIds;
  return useAreas().data?.filter(({ id }) => areaIds?.includes(id)) ?? [];
}
