import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SwitchRow } from '@/components/ui';
import { useUpdateProfile } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useExactAlarms } from '@/hooks/useExactAlarms';
import { useCurrentUser } from '@/hooks/useSession';

export function NotificationSettings() {
  const { t } = useTranslation(['account', 'device']);
  const exactAlarms = useExactAlarms();
  const { role, medicationRemindersEnabled } = useCurrentUser();
  const isPatient = role === 'patient';
  return (
    <ListGroup title={t('notifications.title')}>
      <ProfileSwitchRow
        field="marketplaceNotificationsEnabled"
        icon="notifications-outline"
        title={t('notifications.marketplace')}
        description={t('notifications.marketplaceDetail')}
      />
      {isPatient && (
        <ProfileSwitchRow
          field="medicationRemindersEnabled"
          icon="alarm-outline"
          tone="teal"
          title={t('notifications.reminders')}
        />
      )}
      {isPatient && medicationRemindersEnabled && (
        <ProfileSwitchRow
          field="reminderDrugNamesEnabled"
          icon={{ community: 'pill' }}
          tone="rose"
          title={t('notifications.drugNames')}
          description={t('notifications.drugNamesDetail')}
        />
      )}
      {isPatient && medicationRemindersEnabled && exactAlarms.isRequired && (
        <ListRow
          icon="timer-outline"
          tone="warning"
          title={t('device:exactAlarms.setting')}
          description={t('device:exactAlarms.settingDetail')}
          onPress={exactAlarms.openSetting}
        />
      )}
    </ListGroup>
  );
}

interface ProfileSwitchRowProps extends Omit<
  ComponentProps<typeof SwitchRow>,
  'value' | 'onChange'
> {
  field:
    'marketplaceNotificationsEnabled' | 'medicationRemindersEnabled' | 'reminderDrugNamesEnabled';
}

/** Moves at once, and moves back with a toast if the save fails. */
function ProfileSwitchRow({ field, ...rowProps }: ProfileSwitchRowProps) {
  const showError = useErrorToast();
  const savedValue = useCurrentUser()[field];
  const { mutate, isPending, variables } = useUpdateProfile();
  return (
    <SwitchRow
      {...rowProps}
      value={isPending ? Boolean(variables.body[field]) : savedValue}
      onChange={(value) => mutate({ body: { [field]: value } }, { onError: showError })}
    />
  );
}
