import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/palette';
import type { OfferStatus } from '@/types/generated';

export const OFFER_STATUS_TONES: Record<OfferStatus, Tone> = {
  active: 'accent',
  accepted: 'success',
  expired: 'neutral',
  withdrawn: 'neutral',
};

export function OfferStatusBadge({ status }: { status: OfferStatus }) {
  const { t } = useTranslation('offers');
  return <Badge tone={OFFER_STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
