import { LARGEST_PROVINCES, PROVINCES } from '@/constants/provinces';

import { foldText } from './text';

/** Prefix matches come first. An empty `searchText` lists every province, the largest first. */
export function searchProvinces(searchText: string): string[] {
  const term = foldText(searchText.trim());
  const candidates = [...new Set([...LARGEST_PROVINCES, ...PROVINCES])];
  return [
    ...candidates.filter((province) => foldText(province).startsWith(term)),
    ...candidates.filter((province) => foldText(province).indexOf(term) > 0),
  ];
}

export function findProvince(name: string): string | undefined {
  return PROVINCES.find((province) => foldText(province) === foldText(name.trim()));
}
