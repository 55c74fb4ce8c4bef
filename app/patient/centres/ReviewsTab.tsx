import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NoReviews } from '@/components/centres/NoReviews';
import { RatingBreakdown } from '@/components/centres/RatingBreakdown';
import { ReviewCard } from '@/components/centres/ReviewCard';
import { Button, QueryView, SkeletonList } from '@/components/ui';
import { useCentreReviews } from '@/hooks/useCentres';
import { flattenPages } from '@/services/api/pagination';
import type { CentreProfile } from '@/types/generated';

const PREVIEW_REVIEW_COUNT = 3;

interface ReviewsTabProps {
  centre: CentreProfile;
  onReport: (reviewId: string) => void;
}

export function ReviewsTab({ centre, onReport }: ReviewsTabProps) {
  const { t } = useTranslation('centres');
  const navigation = useNavigation();
  const query = useCentreReviews(centre.id);
  if (centre.reviewCount === 0) return <NoReviews compact />;

  return (
    <>
      <RatingBreakdown centre={centre} />
      <QueryView inline query={query} skeleton={<SkeletonList count={2} />}>
        {(pages) =>
          flattenPages(pages)
            .slice(0, PREVIEW_REVIEW_COUNT)
            .map((review) => (
              <ReviewCard key={review.id} review={review} onReport={() => onReport(review.id)} />
            ))
        }
      </QueryView>
      {centre.reviewCount > PREVIEW_REVIEW_COUNT && (
        <Button
          variant="tonal"
          label={t('reviews.seeAll', { count: centre.reviewCount })}
          onPress={() => navigation.navigate('CentreReviews', { centreId: centre.id })}
        />
      )}
    </>
  );
}
