import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoReviews } from '@/components/centres/NoReviews';
import { RatingBreakdown } from '@/components/centres/RatingBreakdown';
import { ReviewCard } from '@/components/centres/ReviewCard';
import { ReportSheet, type ReportTarget } from '@/components/reports/ReportSheet';
import { BackHeader, QueryList, Screen } from '@/components/ui';
import { useCentre, useCentreReviews } from '@/hooks/useCentres';
import { useCurrentUser } from '@/hooks/useSession';
import type { CentreReview } from '@/types/generated';
import type { ScreenProps } from '@/types/navigation';

import { ReplySheet } from './ReplySheet';

export function CentreReviewsScreen({ route }: ScreenProps<'CentreReviews'>) {
  const { centreId } = route.params;
  const { t } = useTranslation('centres');
  const { data: centre } = useCentre(centreId);
  const query = useCentreReviews(centreId);
  const isOwnCentre = useCurrentUser().centreId === centreId;
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const [reply, setReply] = useState<{ review: CentreReview; visible: boolean } | null>(null);

  return (
    <Screen header={<BackHeader title={t('reviews.title')} />}>
      <QueryList
        query={query}
        header={centre?.reviewCount ? <RatingBreakdown centre={centre} /> : undefined}
        renderItem={(review) => (
          <ReviewCard
            review={review}
            onReport={() => setReportTarget({ kind: 'review', id: review.id })}
            onReply={isOwnCentre ? () => setReply({ review, visible: true }) : undefined}
          />
        )}
        empty={<NoReviews />}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
      {reply && (
        <ReplySheet
          key={reply.review.id}
          {...reply}
          onClose={() => setReply({ ...reply, visible: false })}
        />
      )}
    </Screen>
  );
}
