/**
 * The list is model-written. Each `rxcui` comes from RxNorm, courtesy of the U.S. National Library
 * of Medicine; docs/drug-names.md says how the list was checked.
 */
import drugNames from '@/assets/drugNames.json';

import { foldText } from './text';

interface DrugName {
  name: string;
  rxcui: string | null;
}

const MIN_QUERY_LENGTH = 2;
const DEFAULT_RESULT_LIMIT = 5;

let cachedEntries: { drug: DrugName; searchKey: string }[] | undefined;

/** Drops spaces and hyphens too, so that "aferin" finds "A-Ferin". */
function createSearchKey(text: string): string {
  return foldText(text).replace(/[^a-z0-9]/g, '');
}

/** Suggests names that contain `query`. Names that start with it come first, shortest first. */
export function searchDrugNames(query: string, limit = DEFAULT_RESULT_LIMIT): DrugName[] {
  const queryKey = createSearchKey(query);
  if (queryKey.length < MIN_QUERY_LENGTH) return [];
  cachedEntries ??= drugNames.map((drug) => ({ drug, searchKey: createSearchKey(drug.name) }));
  return cachedEntries
    .filter(({ searchKey }) => searchKey.includes(queryKey))
    .sort(
      (first, second) =>
        Number(second.searchKey.startsWith(queryKey)) -
          Number(first.searchKey.startsWith(queryKey)) ||
        first.searchKey.length - second.searchKey.length,
    )
    .slice(0, limit)
    .map(({ drug }) => drug);
}
