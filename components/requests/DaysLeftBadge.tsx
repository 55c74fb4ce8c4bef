import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { countDaysLeft } from '@/utils/requests';

const WARNING_DAY_COUNT = 2;

export function DaysLeftBadge({ expiresAt }: { expiresAt: string }) {
  const { t } = useTranslation('requests');
  const count = countDaysLeft(expiresAt);
  return (
    <Badge
      icon="time-outline"
      tone={count <= WARNING_DAY_COUNT ? 'warning' : 'neutral'}
      label={count === 0 ? t('lastHours') : t('daysLeft', { count })}
    />
  );
}
