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
import { createStyleHook } from '@/context/theme';
import { useArea, useLocalizedName } from '@/hooks/useAreas';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDayMonth } from '@/utils/dates';
import { formatPriceRange } from '@/utils/money';
import type { RankedOffer } from '@/utils/offers';

// Three offers fit a 360-point screen at the default text size.
const MIN_COLUMN_WIDTH = 96;

interface OfferComparisonProps {
  offers: RankedOffer[];
  areaId: string;
  onAccept: (offer: RankedOffer) => void;
}

/** Offers as columns, and a row for each inclusion that at least one of them lists. */
export function OfferComparison({ offers, areaId, onAccept }: OfferComparisonProps) {
  const { t } = useTranslation(['offers', 'common']);
  const language = useLanguage();
  const styles = useStyles();
  const getName = useLocalizedName();
  const inclusions = (useArea(areaId)?.inclusions ?? []).filter(({ id }) =>
    offers.some((offer) => offer.inclusionIds.includes(id)),
  );
  const scrollX = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const { fontScale } = useWindowDimensions();
  const width = offers.length * MIN_COLUMN_WIDTH * fontScale + 2 * spacing.md;
  const rowProps = { offers, scrollX };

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
          <TableRow {...rowProps}>
            {({ centre }) => (
              <>
                <Avatar name={centre.name} size={36} />
                <Text variant="metadataStrong" numberOfLines={3}>
                  {centre.name}
                </Text>
              </>
            )}
          </TableRow>
          <TableRow {...rowProps} label={t('table.price')}>
            {({ priceMin, priceMax, currency, isLowest }) => (
              <>
                <Text variant="metadataStrong">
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
                <Text variant="metadataStrong">
                  {rating === null ? t('common:noReviews') : t('common:ratingValue', { rating })}
                </Text>
              </Row>
            )}
          </TableRow>
          <TableRow {...rowProps} label={t('table.validity')}>
            {({ validUntil }) => (
              <Text variant="metadataStrong">{formatDayMonth(validUntil, language)}</Text>
            )}
          </TableRow>
          <TableRow {...rowProps}>
            {(offer) => (
              <>
                <Text variant="caption" color="muted" numberOfLines={1}>
                  {offer.centre.name}
                </Text>
                <Button
                  size="small"
                  label={t('accept')}
                  accessibilityLabel={`${t('accept')}: ${offer.centre.name}`}
                  onPress={() => onAccept(offer)}
                  style={styles.acceptButton}
                />
              </>
            )}
          </TableRow>
        </View>
      </Animated.ScrollView>
    </Card>
  );
}

interface TableRowProps {
  label?: string;
  offers: RankedOffer[];
  scrollX: SharedValue<number>;
  children: (offer: RankedOffer) => ReactNode;
}

/** The label stands above the cells, and stays in view while they scroll sideways. */
function TableRow({ label, offers, scrollX, children }: TableRowProps) {
  const styles = useStyles();
  const stickyStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return (
    <View role="row" style={styles.row}>
      {label ? (
        <Animated.View role="rowheader" style={[styles.label, stickyStyle]}>
          <Text variant="metadata" color="muted">
            {label}
          </Text>
        </Animated.View>
      ) : null}
      <Row gap={0} align="stretch">
        {offers.map((offer) => (
          <View key={offer.id} role="cell" style={styles.cell}>
            {children(offer)}
          </View>
        ))}
      </Row>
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
  row: { gap: spacing.xs, padding: spacing.md, backgroundColor: palette.surface },
  label: { alignSelf: 'flex-start', paddingHorizontal: spacing.xs },
  cell: { flex: 1, alignItems: 'flex-start', gap: spacing.xs, paddingHorizontal: spacing.xs },
  acceptButton: { alignSelf: 'stretch', paddingHorizontal: 0 },
}));
