import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CentreResultCard } from '@/components/centres/CentreResultCard';
import { LocationPrompt } from '@/components/centres/LocationPrompt';
import {
  BackHeader,
  Button,
  DebouncedSearchField,
  EmptyState,
  QueryList,
  Row,
  Screen,
} from '@/components/ui';
import {
  MAX_COMPARED_CENTRE_COUNT,
  MAX_SEARCH_LENGTH,
  MIN_COMPARED_CENTRE_COUNT,
} from '@/constants/centres';
import { showToast } from '@/context/toast';
import { useCentreSearch } from '@/hooks/useCentreSearch';
import { useOrigin } from '@/hooks/useOrigin';
import type { CentreSort } from '@/types/generated';
import type { ScreenProps } from '@/types/navigation';

import { type Filters, SearchFilters } from './SearchFilters';
import { SortHeader } from './SortHeader';

export function CentreSearchScreen({ navigation, route }: ScreenProps<'CentreSearch'>) {
  const { t } = useTranslation('centres');
  const [query, setQuery] = useState('');
  const [resetCount, setResetCount] = useState(0);
  const [filters, setFilters] = useState<Filters>({ areaId: route.params?.areaId });
  const [preferredSort, setPreferredSort] = useState<CentreSort>('distance');
  const [comparedIds, setComparedIds] = useState<string[]>([]);
  const { origin, request: requestOrigin } = useOrigin();
  const sort = preferredSort === 'distance' && !origin ? 'city' : preferredSort;
  const criteria = { ...filters, query, sort };
  const results = useCentreSearch(criteria);
  const isFiltered = query !== '' || Object.values(filters).some(Boolean);

  function changeSort(newSort: CentreSort) {
    setPreferredSort(newSort);
    if (newSort === 'distance' && !origin) void requestOrigin();
  }

  function toggleCompared(centreId: string) {
    if (comparedIds.includes(centreId)) {
      setComparedIds(comparedIds.filter((id) => id !== centreId));
    } else if (comparedIds.length < MAX_COMPARED_CENTRE_COUNT) {
      setComparedIds([...comparedIds, centreId]);
    } else {
      showToast(t('compare.limit', { count: MAX_COMPARED_CENTRE_COUNT }));
    }
  }

  function clearSearch() {
    setResetCount(resetCount + 1);
    setQuery('');
    setFilters({});
  }

  const canCompare = comparedIds.length >= MIN_COMPARED_CENTRE_COUNT;
  const footer = comparedIds.length > 0 && (
    <Row gap="sm">
      <Button variant="text" label={t('compare.clear')} onPress={() => setComparedIds([])} />
      <Button
        fill
        disabled={!canCompare}
        label={
          canCompare ? t('compare.action', { count: comparedIds.length }) : t('compare.pickAnother')
        }
        onPress={() => navigation.navigate('CentreComparison', { centreIds: comparedIds })}
      />
    </Row>
  );

  return (
    <Screen
      footer={footer}
      header={
        <BackHeader title={t('search.title')}>
          <DebouncedSearchField
            key={resetCount}
            placeholder={t('search.placeholder')}
            maxLength={MAX_SEARCH_LENGTH}
            autoFocus={!route.params?.areaId && resetCount === 0}
            onSearch={setQuery}
          />
          <SearchFilters filters={filters} onChange={setFilters} />
        </BackHeader>
      }
    >
      <QueryList
        // New criteria start at the top of the list.
        key={JSON.stringify(criteria)}
        query={results}
        header={
          <>
            <SortHeader sort={sort} onChange={changeSort} />
            {preferredSort === 'distance' && query === '' && <LocationPrompt />}
          </>
        }
        renderItem={(centre) => (
          <CentreResultCard
            centre={centre}
            isCompared={comparedIds.includes(centre.id)}
            onPress={() => navigation.navigate('CentreProfile', { centreId: centre.id })}
            onToggleCompared={() => toggleCompared(centre.id)}
          />
        )}
        empty={
          <EmptyState
            icon="search-outline"
            title={t('search.emptyTitle')}
            message={t(isFiltered ? 'search.emptyFiltered' : 'search.emptyUnfiltered')}
            action={isFiltered ? { label: t('search.showAll'), onPress: clearSearch } : undefined}
          />
        }
      />
    </Screen>
  );
}
