import { useTranslation } from 'react-i18next';

import { Stack, StatRow, Text } from '@/components/ui';
import { useCentreFormat } from '@/hooks/useCentreFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOrigin } from '@/hooks/useOrigin';
import type { CentreProfile } from '@/types/generated';
import { getDistanceKm } from '@/utils/geo';

export function ProfileSummary({ centre }: { centre: CentreProfile }) {
  const { t } = useTranslation(['centres', 'common']);
  const { formatDistance, formatLocality, formatOpenState, formatReplyTime } = useCentreFormat();
  const { origin } = useOrigin();
  const isOnline = useIsOnline();
  const { ratingAvg, reviewCount, staff, replyTimeMinutes, openState } = centre;

  const ratingStat =
    ratingAvg === null
      ? { value: t('profile.unrated'), label: t('common:noReviews') }
      : {
          icon: 'star' as const,
          value: t('common:ratingValue', { rating: ratingAvg }),
          label: t('reviewCount', { count: reviewCount }),
        };
  const staffStat = staff.length > 0 && {
    value: String(staff.length),
    label: t('profile.specialists', { count: staff.length }),
  };
  const replyStat = replyTimeMinutes !== null && {
    value: formatReplyTime(replyTimeMinutes),
    label: t('profile.toReply'),
  };

  return (
    <>
      <Stack gap="xxs">
        <Text role="heading" variant="heading">
          {centre.name}
        </Text>
        <Text variant="metadata" color="muted">
          {formatLocality(centre)}
          {origin && ` · ${formatDistance(getDistanceKm(origin, centre))}`}
          {/* A saved profile cannot tell whether the centre is open now. */}
          {isOnline && ' · '}
          {isOnline && (
            <Text variant="metadataStrong" color={openState.isOpen ? 'success' : 'warning'}>
              {formatOpenState(openState)}
            </Text>
          )}
        </Text>
      </Stack>
      <StatRow stats={[ratingStat, staffStat, replyStat].filter((stat) => stat !== false)} />
    </>
  );
}
