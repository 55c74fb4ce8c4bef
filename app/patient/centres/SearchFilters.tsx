import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAreaAppearance } from '@/components/areas';
import { CitySheet } from '@/components/cities/CitySheet';
import {
  ActionSheet,
  BottomSheet,
  Chip,
  ChipGroup,
  ListRow,
  QueryView,
  Stack,
} from '@/components/ui';
import { useArea, useAreas, useLocalizedName } from '@/hooks/useAreas';
import type { CentreSearch } from '@/types/generated';

const MIN_RATINGS = [4.5, 4, 3];

export type Filters = Pick<CentreSearch, 'areaId' | 'city' | 'minRating'>;

interface SearchFiltersProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function SearchFilters({ filters, onChange }: SearchFiltersProps) {
  const { t } = useTranslation('centres');
  const [openFilter, setOpenFilter] = useState<keyof Filters | null>(null);
  const getName = useLocalizedName();
  const area = useArea(filters.areaId);
  const areasQuery = useAreas();
  const closeSheet = () => setOpenFilter(null);
  const describeRating = (rating: number) => t('search.ratingAndUp', { rating });

  function applyFilter(filter: Filters) {
    onChange({ ...filters, ...filter });
    closeSheet();
  }

  /** An active chip shows its value, and removes the filter when it is pressed. */
  function renderChip(key: keyof Filters, label: string, value: string) {
    return filters[key] ? (
      <Chip
        selected
        role="button"
        label={value || label}
        accessibilityLabel={t('search.removeFilter', { value: value || label })}
        trailingIcon="close"
        onPress={() => applyFilter({ [key]: undefined })}
      />
    ) : (
      <Chip label={label} trailingIcon="chevron-down" onPress={() => setOpenFilter(key)} />
    );
  }

  return (
    <>
      <ChipGroup scrollable>
        {renderChip('areaId', t('search.area'), getName(area))}
        {renderChip('city', t('search.city'), filters.city ?? '')}
        {renderChip('minRating', t('search.rating'), describeRating(filters.minRating ?? 0))}
      </ChipGroup>
      <BottomSheet
        visible={openFilter === 'areaId'}
        title={t('search.areaTitle')}
        onClose={closeSheet}
      >
        <QueryView inline query={areasQuery}>
          {(areas) => (
            <Stack gap={0}>
              {areas.map((option) => (
                <ListRow
                  key={option.id}
                  {...getAreaAppearance(option)}
                  title={getName(option)}
                  trailing={null}
                  onPress={() => applyFilter({ areaId: option.id })}
                />
              ))}
            </Stack>
          )}
        </QueryView>
      </BottomSheet>
      <CitySheet
        visible={openFilter === 'city'}
        value=""
        onSelect={(city) => applyFilter({ city })}
        onClose={closeSheet}
      />
      <ActionSheet
        visible={openFilter === 'minRating'}
        title={t('search.ratingTitle')}
        actions={MIN_RATINGS.map((minRating) => ({
          label: describeRating(minRating),
          icon: 'star-outline',
          onPress: () => applyFilter({ minRating }),
        }))}
        onClose={closeSheet}
      />
    </>
  );
}
