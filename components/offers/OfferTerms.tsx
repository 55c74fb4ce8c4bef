import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import { useArea, useLocalizedName } from '@/hooks/useAreas';
import { useLanguage } from '@/hooks/useLanguage';
import type { OfferDetail } from '@/types/generated';
import { formatDayMonth } from '@/utils/dates';
import { formatPriceRange } from '@/utils/money';

interface OfferTermsProps extends PropsWithChildren {
  offer: OfferDetail;
  areaId: string;
}

/** An offer's price, validity, note and inclusions. `children` follow the price. */
export function OfferTerms({ offer, areaId, children }: OfferTermsProps) {
  const { t } = useTranslation('offers');
  const language = useLanguage();
  const styles = useStyles();
  const getName = useLocalizedName();
  const inclusions = useArea(areaId)?.inclusions.filter(({ id }) =>
    offer.inclusionIds.includes(id),
  );
  const hasEnded = offer.status === 'expired' || offer.status === 'withdrawn';
  return (
    <Stack gap="sm">
      <View style={[styles.wrappedRow, styles.priceRow]}>
        <Text variant="price" color={hasEnded ? 'muted' : 'text'}>
          {formatPriceRange(offer.priceMin, offer.priceMax, offer.currency, language)}
        </Text>
        {offer.status === 'active' && (
          <Text variant="metadata" color="muted">
            {t('validUntil', { date: formatDayMonth(offer.validUntil, language) })}
          </Text>
        )}
      </View>
      {children}
      {offer.note ? <Text color="secondary">{offer.note}</Text> : null}
      {inclusions?.length ? (
        <View style={styles.wrappedRow}>
          {inclusions.map((inclusion) => (
            <Row key={inclusion.id} gap="xs">
              <Icon name="checkmark-circle" size={15} color={hasEnded ? 'muted' : 'success'} />
              <Text variant="metadata" color="secondary">
                {getName(inclusion)}
              </Text>
            </Row>
          ))}
        </View>
      ) : null}
    </Stack>
  );
}

const useStyles = createStyleHook(() => ({
  wrappedRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  priceRow: { alignItems: 'baseline', justifyContent: 'space-between' },
}));
