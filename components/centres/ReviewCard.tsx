import { useTranslation } from 'react-i18next';

import { Button, Card, IconButton, RatingStars, Row, Stack, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { CentreReview } from '@/types/generated';
import { formatMonthYear } from '@/utils/dates';

interface ReviewCardProps {
  review: CentreReview;
  onReport: () => void;
  /** Set for the centre's own staff. */
  onReply?: () => void;
}

export function ReviewCard({ review, onReport, onReply }: ReviewCardProps) {
  const { t } = useTranslation('centres');
  const styles = useStyles();
  const language = useLanguage();
  return (
    <Card>
      <Row align="flex-start">
        <Stack fill gap="xs" align="flex-start">
          <RatingStars rating={review.rating} />
          <Text variant="metadata" color="muted">
            {`${t('reviews.author')} · ${formatMonthYear(review.month, language)}`}
          </Text>
        </Stack>
        <Stack style={styles.report}>
          <IconButton
            icon="ellipsis-horizontal"
            color="muted"
            label={t('reviews.report')}
            onPress={onReport}
          />
        </Stack>
      </Row>
      {review.text ? <Text>{review.text}</Text> : null}
      {review.reply ? (
        <Stack gap="xxs" style={styles.reply}>
          <Text variant="metadataStrong">{t('reviews.centreReply')}</Text>
          <Text variant="metadata" color="secondary">
            {review.reply}
          </Text>
        </Stack>
      ) : (
        onReply && (
          <Button
            variant="tonal"
            size="small"
            icon="arrow-undo-outline"
            label={t('reviews.reply')}
            onPress={onReply}
          />
        )
      )}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  report: { margin: -spacing.sm },
  reply: { padding: spacing.md, borderRadius: radius.control, backgroundColor: palette.recessed },
}));
