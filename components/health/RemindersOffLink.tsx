import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, IconText, Row, TextLink } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useOpenSettingsAction } from '@/hooks/useOpenSettingsAction';
import { useCurrentUser } from '@/hooks/useSession';

/** The action that removes whatever blocks reminders, or null when nothing does. */
function useEnableAction(): Action | null {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const settingsAction = useOpenSettingsAction();
  const { status, request } = useNotificationPermission();
  if (!useCurrentUser().medicationRemindersEnabled) {
    return { label: t('medications.openProfile'), onPress: () => navigation.navigate('Account') };
  }
  if (status === 'denied') return settingsAction;
  if (status === 'undetermined')
    return { label: t('medications.allowReminders'), onPress: request };
  return null;
}

export function RemindersOffLink(): ReactElement | null {
  const { t } = useTranslation('health');
  const action = useEnableAction();
  if (action === null) return null;
  return (
    <Row wrap gap="xs" justify="space-between">
      <IconText
        icon="notifications-off-outline"
        color="warning"
        text={t('medications.remindersOff')}
      />
      <TextLink {...action} trailingIcon="chevron-forward" />
    </Row>
  );
}
