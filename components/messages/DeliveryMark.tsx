import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import type { DeliveryStatus } from '@/types/messages';

const MARKS = {
  pending: { name: 'time-outline', color: 'muted' },
  failed: { name: 'alert-circle', color: 'error' },
  sent: { name: 'checkmark', color: 'muted' },
  read: { name: 'checkmark-done', color: 'accent' },
} as const;

export function DeliveryMark({ status }: { status: DeliveryStatus }) {
  const { t } = useTranslation('messages');
  return (
    <View accessible role="img" aria-label={t(`status.${status}`)}>
      <Icon size={15} {...MARKS[status]} />
    </View>
  );
}
