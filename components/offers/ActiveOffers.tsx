import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconText, SectionHeader, SegmentedControl, Text } from '@/components/ui';
import { type CentreOffer, groupOffers, type OfferSort } from '@/utils/offers';

import { OfferCard } from './OfferCard';
import { OfferComparison } from './OfferComparison';

const SORTS: OfferSort[] = ['price', 'rating', 'distance', 'newest'];
const VIEWS = ['cards', 'table'] as const;

interface ActiveOffersProps {
  offers: CentreOffer[];
  areaId: string;
  onAccept: (offer: CentreOffer) => void;
}

/** The offers that can be accepted, as sorted cards or as a comparison table. */
export function ActiveOffers({ offers, areaId, onAccept }: ActiveOffersProps) {
  const { t } = useTranslation(['offers', 'requests']);
  const [sort, setSort] = useState<OfferSort>('price');
  const [view, setView] = useState<(typeof VIEWS)[number]>('cards');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const groups = groupOffers(offers, sort);
  const isComparable = offers.length > 1;
  const hasDistances = offers.some(({ distanceKm }) => distanceKm !== null);
  const sortAction = {
    icon: 'swap-vertical' as const,
    label: t(`sort.${sort}`),
    accessibilityLabel: t('sortedBy', { sort: t(`sort.${sort}`) }),
    onPress: () => setIsSortSheetOpen(true),
  };

  return (
    <>
      <SectionHeader
        title={t('requests:offerCount', { count: offers.length })}
        action={isComparable ? sortAction : undefined}
      />
      {isComparable && (
        <SegmentedControl
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      {isComparable && view === 'table' ? (
        <>
          <OfferComparison
            offers={groups.flatMap((group) => group.offers)}
            areaId={areaId}
            onAccept={onAccept}
          />
          <IconText icon="information-circle-outline" text={t('table.footnote')} />
        </>
      ) : (
        groups.map((group) => (
          <Fragment key={group.currency}>
            {groups.length > 1 && (
              <Text role="heading" aria-level={3} variant="metadataStrong" color="muted">
                {t(`currencyGroup.${group.currency}`)}
              </Text>
            )}
            {group.offers.map((offer) => (
              <OfferCard
                key={offer.id}
                offer={offer}
                areaId={areaId}
                onAccept={() => onAccept(offer)}
              />
            ))}
          </Fragment>
        ))
      )}
      {groups.length > 1 && <IconText icon="cash-outline" text={t('mixedCurrencies')} />}
      <ActionSheet
        visible={isSortSheetOpen}
        onClose={() => setIsSortSheetOpen(false)}
        title={t('sortTitle')}
        actions={SORTS.filter((value) => value !== 'distance' || hasDistances).map((value) => ({
          label: t(`sort.${value}`),
          selected: value === sort,
          onPress: () => setSort(value),
        }))}
      />
    </>
  );
}
