import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Area } from '@/types/generated';
import { listAreasOptions } from '@/types/generated/@tanstack/react-query.gen';

import { useLanguage } from './useLanguage';

const MAX_PAGE_SIZE = 100;
const AREAS_STALE_TIME_MS = 60 * 60_000;

export function useAreas() {
  return useQuery({
    ...listAreasOptions({ query: { limit: MAX_PAGE_SIZE } }),
    select: (page) => page.items,
    staleTime: AREAS_STALE_TIME_MS,
  });
}

/** Undefined until the list has loaded. */
export function useArea(areaId: string | null | undefined): Area | undefined {
  return useAreas().data?.find(({ id }) => id === areaId);
}

/** Returns a function that names an area or an inclusion in the current language. */
export function useLocalizedName(): (item?: Pick<Area, 'nameEn' | 'nameTr'>) => string {
  const language = useLanguage();
  return useCallback((item) => (language === 'tr' ? item?.nameTr : item?.nameEn) ?? '', [language]);
}
