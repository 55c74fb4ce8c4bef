import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/context/DeviceServicesContext';
import { showToast } from '@/context/toast';
import { doseReminderDataSchema } from '@/services/reminders';
import type { NotificationResponse } from '@/types/localNotifications';
import { getAnnouncedDate } from '@/utils/reminders';

import { useDoseActions } from './useDoses';

/** Opens Health for a pressed dose reminder, and records its Taken and Skip buttons. */
export function useReminderResponses(): void {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const { notificationScheduler } = useDeviceServices();
  const { markDueDoses } = useDoseActions();

  const handleResponse = useEffectEvent(async (response: NotificationResponse) => {
    const { action, deliveredAt } = response;
    const { data } = doseReminderDataSchema.safeParse(response.data);
    if (!data) return;

    navigation.navigate('PatientTabs', { screen: 'Health' }, { pop: true });
    if (action === 'open') return;
    const { time } = data;
    if ((await markDueDoses(getAnnouncedDate(time, deliveredAt), time, action)) > 0) {
      const key = action === 'taken' ? 'doses.markedTaken' : 'doses.markedSkipped';
      showToast(t(key, { time }), { tone: 'success' });
    }
  });

  useEffect(
    () => notificationScheduler.subscribeToResponses((response) => void handleResponse(response)),
    [notificationScheduler],
  );
}
