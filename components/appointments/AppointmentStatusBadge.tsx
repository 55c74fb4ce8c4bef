import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/palette';
import type { AppointmentView } from '@/types/generated';

const STATUS_TONES = {
  requested: 'warning',
  confirmed: 'success',
  declined: 'error',
  cancelled: 'neutral',
  completed: 'accent',
  no_show: 'error',
  unanswered: 'neutral',
  rescheduled: 'neutral',
} satisfies Record<string, Tone>;

export function AppointmentStatusBadge({ appointment }: { appointment: AppointmentView }) {
  const { t } = useTranslation('appointments');
  const { status, closureCause } = appointment;
  const name =
    closureCause === 'unanswered' || closureCause === 'rescheduled' ? closureCause : status;
  return <Badge label={t(`status.${name}`)} tone={STATUS_TONES[name]} />;
}
