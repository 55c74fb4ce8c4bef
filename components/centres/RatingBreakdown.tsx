import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, RatingStars, Row, Stack, Text } from '@/components/ui';
import { radius } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import type { CentreProfile } from '@/types/generated';

const STAR_COUNTS = [5, 4, 3, 2, 1];

/** The mean beside one bar for each number of stars. Renders nothing for an unrated centre. */
export function RatingBreakdown({ centre }: { centre: CentreProfile }) {
  const { t } = useTranslation(['centres', 'common']);
  const styles = useStyles();
  const { ratingAvg, ratingCounts, reviewCount } = centre;
  if (ratingAvg === null) return null;

  return (
    <Card>
      <Row gap="xl">
        <Stack align="center" gap="xs">
          <Text variant="display">{t('common:ratingValue', { rating: ratingAvg })}</Text>
          <RatingStars rating={ratingAvg} size={14} />
          <Text variant="metadata" color="muted">
            {t('reviewCount', { count: reviewCount })}
          </Text>
        </Stack>
        <Stack fill gap="xxs">
          {STAR_COUNTS.map((starCount) => {
            const count = ratingCounts[starCount - 1] ?? 0;
            const label = t('reviews.breakdownRow', {
              stars: t('common:starCount', { count: starCount }),
              reviews: t('reviewCount', { count }),
            });
            return (
              <Row key={starCount} accessible role="img" aria-label={label} gap="sm">
                <Text variant="caption" color="secondary" style={styles.stars}>
                  {starCount}
                </Text>
                <View style={styles.track}>
                  <View style={[styles.bar, { width: `${(100 * count) / reviewCount}%` }]} />
                </View>
                <Text variant="caption" color="muted" align="right" style={styles.count}>
                  {count}
                </Text>
              </Row>
            );
          })}
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  stars: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: palette.recessed },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: palette.star },
  count: { minWidth: 24, fontVariant: ['tabular-nums'] },
}));
