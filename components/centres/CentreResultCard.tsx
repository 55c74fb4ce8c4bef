import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Divider,
  IconText,
  RatingSummary,
  Row,
  SelectionMark,
  Stack,
  Text,
  Touchable,
} from '@/components/ui';
import { sizes, spacing } from '@/constants/dimensions';
import { useCentreFormat } from '@/hooks/useCentreFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import type { CentreCard, StartingPrice } from '@/types/generated';
import { formatPrice } from '@/utils/money';

import { CentreAvatar } from './CentreAvatar';

interface CentreResultCardProps {
  centre: CentreCard;
  isCompared: boolean;
  onPress: () => void;
  onToggleCompared: () => void;
}

export function CentreResultCard({
  centre,
  isCompared,
  onPress,
  onToggleCompared,
}: CentreResultCardProps) {
  const { t } = useTranslation('centres');
  const { formatCentreTime, formatDistance, formatLocality } = useCentreFormat();
  const { name, nextSlot, distanceKm } = centre;
  const slotText = nextSlot ? formatCentreTime(nextSlot) : t('search.noSlots');

  return (
    <Card padded={false} accessibilityLabel={name} style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        <Row align="flex-start">
          <CentreAvatar name={name} photoUrl={centre.coverPhotoUrl} size={56} />
          <Stack fill gap={0}>
            <Text variant="cardTitle">{name}</Text>
            <Text variant="metadata" color="muted">
              {formatLocality(centre)}
            </Text>
            <RatingSummary
              rating={centre.ratingAvg}
              reviewCount={centre.reviewCount}
              detail={distanceKm === null ? undefined : formatDistance(distanceKm)}
            />
          </Stack>
        </Row>
        {centre.startingPrice && <StartingPriceRow price={centre.startingPrice} />}
      </Touchable>
      <Divider />
      <Row style={styles.footer}>
        <Stack
          fill
          accessible
          role="group"
          aria-label={nextSlot ? t('search.nextSlot', { time: slotText }) : slotText}
        >
          <IconText
            icon="calendar-outline"
            text={slotText}
            color={nextSlot ? 'success' : 'muted'}
          />
        </Stack>
        <Touchable
          haptic
          role="checkbox"
          aria-label={t('compare.toggleLabel', { name })}
          aria-checked={isCompared}
          onPress={onToggleCompared}
          style={styles.toggle}
        >
          <Text variant="label" color={isCompared ? 'accent' : 'secondary'}>
            {t('compare.toggle')}
          </Text>
          <SelectionMark multiple selected={isCompared} />
        </Touchable>
      </Row>
    </Card>
  );
}

function StartingPriceRow({ price: { serviceName, amount, currency } }: { price: StartingPrice }) {
  const { t } = useTranslation('centres');
  const language = useLanguage();
  const hasLargeText = useHasLargeText();

  function describePrice(): string {
    if (amount === null) return t('priceOnRequest');
    if (Number(amount) === 0) return t('free');
    return t('priceFrom', { price: formatPrice(amount, currency, language) });
  }

  return (
    <Row wrap={hasLargeText} justify="space-between" style={styles.priceRow}>
      <Text variant="label" color="secondary" numberOfLines={2}>
        {serviceName}
      </Text>
      <Text variant="cardTitle" style={styles.price}>
        {describePrice()}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  summary: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  priceRow: { rowGap: 0 },
  price: { flexShrink: 0, maxWidth: '100%' },
  footer: { paddingLeft: spacing.lg },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingRight: spacing.lg,
  },
});
