import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function NoReviews({ compact }: { compact?: boolean }) {
  const { t } = useTranslation(['centres', 'common']);
  return (
    <EmptyState
      compact={compact}
      icon="star-outline"
      title={t('common:noReviews')}
      message={t('reviews.emptyMessage')}
    />
  );
}
