import { useTranslation } from 'react-i18next';

import { AreaIcon } from '@/components/areas';
import { Badge, Card, Row, Stack, Text } from '@/components/ui';
import { useArea, useLocalizedName } from '@/hooks/useAreas';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import type { RequestSummary } from '@/types/generated';
import { formatDayMonth } from '@/utils/dates';
import { isActiveRequest } from '@/utils/requests';

import { DaysLeftBadge } from './DaysLeftBadge';
import { RequestStatusBadge } from './RequestStatusBadge';

export function RequestCard({
  request,
  onPress,
}: {
  request: RequestSummary;
  onPress: () => void;
}) {
  const { t } = useTranslation('requests');
  const language = useLanguage();
  const getName = useLocalizedName();
  const area = useArea(request.areaId);
  const isActive = isActiveRequest(request);
  const { offerCount, centreCount } = request;
  const hasLargeText = useHasLargeText();
  const statusBadge = <RequestStatusBadge status={request.status} />;
  return (
    <Card onPress={onPress}>
      <Row>
        <AreaIcon area={area} />
        <Stack fill gap={0}>
          <Text variant="cardTitle">{getName(area)}</Text>
          <Text variant="metadata" color="muted">
            {`${formatDayMonth(request.createdAt, language)} · ${t('centreCount', { count: centreCount })}`}
          </Text>
        </Stack>
        {!hasLargeText && statusBadge}
      </Row>
      <Text color="secondary" numberOfLines={2}>
        {request.complaint}
      </Text>
      <Row wrap gap="sm">
        {hasLargeText && statusBadge}
        <Badge
          icon={offerCount > 0 ? 'pricetag' : 'pricetag-outline'}
          tone={isActive && offerCount > 0 ? 'accent' : 'neutral'}
          label={
            isActive && offerCount === 0
              ? t('awaitingOffers')
              : t('offerCount', { count: offerCount })
          }
        />
        {isActive && <DaysLeftBadge expiresAt={request.expiresAt} />}
      </Row>
    </Card>
  );
}
