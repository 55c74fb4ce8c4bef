import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CentreAvatar } from '@/components/centres/CentreAvatar';
import { LocationPrompt } from '@/components/centres/LocationPrompt';
import {
  Badge,
  Chip,
  ChipGroup,
  DebouncedSearchField,
  EmptyState,
  OptionCard,
  QueryList,
  RatingSummary,
  SkeletonList,
} from '@/components/ui';
import { MAX_SEARCH_LENGTH } from '@/constants/centres';
import { MAX_REQUEST_CENTRE_COUNT } from '@/constants/requests';
import { showToast } from '@/context/toast';
import { useCentreFormat } from '@/hooks/useCentreFormat';
import { useCentreSearch } from '@/hooks/useCentreSearch';
import type { CentreCard } from '@/types/generated';
import type { CentreChoice } from '@/types/requestDraft';

interface CentrePickerProps {
  areaId: string;
  heading: ReactNode;
  selection: CentreChoice[];
  /** Centres that already have the request. They count towards the limit. */
  sentCentreIds?: string[];
  onChange: (selection: CentreChoice[]) => void;
}

/** The centres of one area, nearest first or by city, as a multiple choice. */
export function CentrePicker({
  areaId,
  heading,
  selection,
  sentCentreIds = [],
  onChange,
}: CentrePickerProps) {
  const { t } = useTranslation(['newRequest', 'errors']);
  const [query, setQuery] = useState('');
  const centres = useCentreSearch({ areaId, query: query || undefined });
  const isSelected = (centreId: string) => selection.some(({ id }) => id === centreId);

  function toggleCentre({ id, name, areaIds }: CentreChoice) {
    if (isSelected(id)) onChange(selection.filter((centre) => centre.id !== id));
    else if (selection.length + sentCentreIds.length < MAX_REQUEST_CENTRE_COUNT) {
      onChange([...selection, { id, name, areaIds }]);
    } else showToast(t('errors:too_many_centres'), { tone: 'error' });
  }

  // A selected centre can be on a later page, or outside the search; a chip keeps it removable.
  const listedIds = centres.data?.pages.flatMap(({ items }) => items.map(({ id }) => id)) ?? [];
  const unlistedSelection = selection.filter(({ id }) => !listedIds.includes(id));

  return (
    <QueryList
      query={centres}
      skeleton={<SkeletonList lineCount={0} />}
      header={
        <>
          {heading}
          <DebouncedSearchField
            placeholder={t('centres.search')}
            maxLength={MAX_SEARCH_LENGTH}
            onSearch={setQuery}
          />
          <LocationPrompt />
          {unlistedSelection.length > 0 && (
            <ChipGroup>
              {unlistedSelection.map((centre) => (
                <Chip
                  key={centre.id}
                  selected
                  label={centre.name}
                  trailingIcon="close"
                  onPress={() => toggleCentre(centre)}
                />
              ))}
            </ChipGroup>
          )}
        </>
      }
      empty={
        <EmptyState
          compact
          icon="business-outline"
          title={t('centres.emptyTitle')}
          message={t(query ? 'centres.emptyMessage' : 'area.noCentres')}
        />
      }
      renderItem={(centre) => (
        <CentreOption
          centre={centre}
          isSelected={isSelected(centre.id)}
          isSent={sentCentreIds.includes(centre.id)}
          onPress={() => toggleCentre(centre)}
        />
      )}
    />
  );
}

interface CentreOptionProps {
  centre: CentreCard;
  isSelected: boolean;
  isSent: boolean;
  onPress: () => void;
}

function CentreOption({ centre, isSelected, isSent, onPress }: CentreOptionProps) {
  const { t } = useTranslation('newRequest');
  const { formatDistance, formatLocality } = useCentreFormat();
  return (
    <OptionCard
      multiple
      title={centre.name}
      description={formatLocality(centre)}
      leading={<CentreAvatar name={centre.name} photoUrl={centre.coverPhotoUrl} />}
      badge={isSent && <Badge label={t('centres.alreadySent')} />}
      selected={isSelected}
      disabled={isSent}
      onPress={onPress}
    >
      <RatingSummary
        rating={centre.ratingAvg}
        reviewCount={centre.reviewCount}
        detail={centre.distanceKm === null ? undefined : formatDistance(centre.distanceKm)}
      />
    </OptionCard>
  );
}
