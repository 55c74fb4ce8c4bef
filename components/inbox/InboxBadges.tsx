import { useTranslation } from 'react-i18next';

import { getAreaAppearance } from '@/components/areas';
import { OFFER_STATUS_TONES } from '@/components/offers/OfferStatusBadge';
import { DaysLeftBadge } from '@/components/requests/DaysLeftBadge';
import { Badge, Row } from '@/components/ui';
import { useArea, useLocalizedName } from '@/hooks/useAreas';
import type { InboxItem } from '@/types/generated';

export function InboxBadges({ request }: { request: InboxItem }) {
  const { t } = useTranslation(['inbox', 'requests']);
  const getName = useLocalizedName();
  const area = useArea(request.areaId);
  const { attachmentCount, offerStatus } = request;
  return (
    <Row wrap gap={6}>
      {area && <Badge tone={getAreaAppearance(area).tone} label={getName(area)} />}
      {request.status === 'declined' ? (
        <Badge tone="error" label={t('declined')} />
      ) : (
        offerStatus && (
          <Badge
            icon="pricetag"
            tone={OFFER_STATUS_TONES[offerStatus]}
            label={t(`offerStatus.${offerStatus}`)}
          />
        )
      )}
      {attachmentCount ? (
        <Badge icon="attach" label={t('requests:fileCount', { count: attachmentCount })} />
      ) : null}
      {request.hasAccess && offerStatus !== 'accepted' && (
        <DaysLeftBadge expiresAt={request.expiresAt} />
      )}
    </Row>
  );
}
