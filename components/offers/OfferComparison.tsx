import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { Avatar, Button, Card, Icon, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { maxFontScales } from '@/constants/typography';
import { createStyleHook } from '@/context/theme';
import { useArea, useLocalizedName } from '@/hooks/useAreas';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDayMonth } from '@/utils/dates';
import { formatPriceRange } from '@/utils/money';
import type { RankedOffer } from '@/utils/offers';

// Three offers fit a 390-point screen at the default text size.
const LABEL_WIDTH = 100;
const MIN_COLUMN_WIDTH = 82;

interface OfferComparisonProps {
  offers: RankedOffer[];
  areaId: string;
  onAccept: (offer: RankedOffer) => void;
}

/** Offers as columns and the area's inclusions as rows. The labels stay put while it scrolls. */
export function OfferComparison({ offers, areaId, onAccept }: OfferComparisonProps) {
  const { t } = useTranslation(['offers', 'common']);
  const language = useLanguage();
  const styles = useStyles();
  const getName = useLocalizedName();
  const inclusions = useArea(areaId)?.inclusions ?? [];
  const scrollX = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const { fontScale } = useWindowDimensions();
  const labelWidth = LABEL_WIDTH * Math.min(fontScale, maxFontScales.largeText);
  const width = labelWidth + offers.length * MIN_COLUMN_WIDTH * fontScale;
  const rowProps = { offers, scrollX, labelWidth };

  return (
    <Card padded={false}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        onScroll={onScroll}
        scrollEventThrottle={1}
        contentContainerStyle={styles.scrollContent}
      >
        <View role="table" aria-label={t('table.label')} style={[styles.table, { width }]}>
          <TableRow {...rowProps} isTopAligned>
            {({ centre }) => (
              <>
                <Avatar name={centre.name} size={36} />
                <Text variant="badge" align="center" numberOfLines={3}>
                  {centre.name}
                </Text>
              </>
            )}
          </TableRow>
          <TableRow {...rowProps} label={t('table.price')} isTopAligned>
            {({ priceMin, priceMax, currency, isLowest }) => (
              <>
                <Text variant="metadataStrong" align="center">
                  {formatPriceRange(priceMin, priceMax, currency, language)}
                </Text>
                {isLowest && (
                  <Text variant="badge" color="success">
                    {t('lowest')}
                  </Text>
                )}
              </>
            )}
          </TableRow>
          {inclusions.map((inclusion) => (
            <TableRow key={inclusion.id} {...rowProps} label={getName(inclusion)}>
              {({ centre, inclusionIds }) => (
                <InclusionMark
                  subject={`${centre.name}, ${getName(inclusion)}`}
                  isIncluded={inclusionIds.includes(inclusion.id)}
                />
              )}
            </TableRow>
          ))}
          <TableRow {...rowProps} label={t('table.rating')}>
            {({ centre: { ratingAvg: rating } }) => (
              <Row gap="xs">
                {rating !== null && <Icon name="star" size={14} color="star" />}
                <Text variant="metadata" align="center">
                  {rating === null ? t('common:noReviews') : t('common:ratingValue', { rating })}
                </Text>
              </Row>
            )}
          </TableRow>
          <TableRow {...rowProps} label={t('table.validity')}>
            {({ validUntil }) => (
              <Text variant="metadata">{formatDayMonth(validUntil, language)}</Text>
            )}
          </TableRow>
          <TableRow {...rowProps}>
            {(offer) => (
              <Button
                size="small"
                label={t('accept')}
                accessibilityLabel={`${t('accept')}: ${offer.centre.name}`}
                onPress={() => onAccept(offer)}
                style={styles.acceptButton}
              />
            )}
          </TableRow>
        </View>
      </Animated.ScrollView>
    </Card>
  );
}

interface TableRowProps {
  label?: string;
  labelWidth: number;
  isTopAligned?: boolean;
  offers: RankedOffer[];
  scrollX: SharedValue<number>;
  children: (offer: RankedOffer) => ReactNode;
}

function TableRow({ label, labelWidth, isTopAligned, offers, scrollX, children }: TableRowProps) {
  const styles = useStyles();
  const stickyStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return (
    <View role="row" style={styles.row}>
      <Animated.View
        role={label ? 'rowheader' : 'cell'}
        style={[styles.label, { width: labelWidth }, stickyStyle]}
      >
        <Text variant="metadata" color="secondary">
          {label}
        </Text>
      </Animated.View>
      {offers.map((offer) => (
        <View key={offer.id} role="cell" style={[styles.cell, isTopAligned && styles.topAligned]}>
          {children(offer)}
        </View>
      ))}
    </View>
  );
}

function InclusionMark({ subject, isIncluded }: { subject: string; isIncluded: boolean }) {
  const { t } = useTranslation('offers');
  const label = `${subject}: ${t(isIncluded ? 'table.included' : 'table.notIncluded')}`;
  return (
    <View accessible role="img" aria-label={label}>
      <Icon
        name={isIncluded ? 'checkmark-circle' : 'remove'}
        color={isIncluded ? 'success' : 'outline'}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  scrollContent: { flexGrow: 1 },
  table: { flexGrow: 1, gap: 1, backgroundColor: palette.border },
  row: { flexDirection: 'row', backgroundColor: palette.surface },
  label: {
    zIndex: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRightWidth: 1,
    borderRightColor: palette.border,
    backgroundColor: palette.surface,
  },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  topAligned: { justifyContent: 'flex-start', paddingVertical: spacing.md },
  acceptButton: { alignSelf: 'stretch', paddingHorizontal: 0 },
}));
