import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useExactAlarms } from '@/hooks/useExactAlarms';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useCurrentUser } from '@/hooks/useSession';

/** Hidden while reminders are off altogether, which each medication's card already says. */
export function ExactAlarmNotice(): ReactElement | null {
  const { t } = useTranslation(['device', 'common']);
  const { medicationRemindersEnabled } = useCurrentUser();
  const { status } = useNotificationPermission();
  const { isMissing, openSetting } = useExactAlarms();
  if (!isMissing || !medicationRemindersEnabled || status !== 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon="alarm"
      title={t('exactAlarms.missingTitle')}
      message={t('exactAlarms.missingMessage')}
      action={{ label: t('common:openSettings'), onPress: openSetting }}
    />
  );
}
