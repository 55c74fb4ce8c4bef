import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/dimensions';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

function getStarIcon(starValue: number, rating: number) {
  if (rating >= starValue - 0.25) return 'star';
  return rating >= starValue - 0.75 ? 'star-half' : 'star-outline';
}

export function RatingStars({ rating, size = 16 }: { rating: number; size?: number }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('ratingLabel', { rating })} gap="xxs">
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(starValue, rating)} size={size} color="star" />
      ))}
    </Row>
  );
}

export function RatingInput({
  value,
  onChange,
}: {
  value: number;
  onChange: (rating: number) => void;
}) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('rating')} justify="center" gap="xs">
      {STAR_VALUES.map((starValue) => (
        <Touchable
          key={starValue}
          haptic
          role="radio"
          aria-label={t('starCount', { count: starValue })}
          aria-checked={starValue === value}
          onPress={() => onChange(starValue)}
          style={styles.star}
        >
          <Icon
            name={getStarIcon(starValue, value)}
            size={40}
            color={starValue <= value ? 'star' : 'outline'}
          />
        </Touchable>
      ))}
    </Row>
  );
}

interface RatingSummaryProps {
  /** Null for an unrated subject. */
  rating: number | null;
  reviewCount: number;
  /** Follows the count, such as a distance. */
  detail?: string;
}

/** One line: "★ 4.8 (126) · 2.1 km". */
export function RatingSummary({ rating, reviewCount, detail }: RatingSummaryProps) {
  const { t } = useTranslation();
  const countText = rating === null ? t('noReviews') : `(${reviewCount})`;
  return (
    <Row wrap gap="xs" style={styles.summary}>
      {rating !== null && (
        <>
          <Icon name="star" size={14} color="star" />
          <Text variant="metadataStrong" style={styles.mean}>
            {t('ratingValue', { rating })}
          </Text>
        </>
      )}
      <Text variant="metadata" color="muted">
        {detail ? `${countText} · ${detail}` : countText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { padding: spacing.xs },
  summary: { rowGap: 0 },
  mean: { flexShrink: 0 },
});
