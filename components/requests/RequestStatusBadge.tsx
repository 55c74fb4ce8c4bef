import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/palette';
import type { RequestStatus } from '@/types/generated';

const TONES: Record<RequestStatus, Tone> = {
  open: 'warning',
  offered: 'accent',
  accepted: 'success',
  closed: 'neutral',
  expired: 'neutral',
};

export function RequestStatusBadge({ status }: { status: RequestStatus }) {
  const { t } = useTranslation('requests');
  return <Badge tone={TONES[status]} label={t(`status.${status}`)} />;
}
