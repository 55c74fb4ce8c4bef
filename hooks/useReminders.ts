import { focusManager, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/context/AccountContext';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { showToast } from '@/context/toast';
import {
  createAppointmentReminder,
  createMedicationReminder,
  reconcileReminders,
  type ReminderGroup,
} from '@/services/reminders';
import { listAppointmentsOptions } from '@/types/generated/@tanstack/react-query.gen';
import type { Reminder } from '@/types/localNotifications';
import { planAppointmentReminders, planMedicationReminders } from '@/utils/reminders';
import { createSerialQueue } from '@/utils/serialQueue';

import { useCurrentTime } from './useCurrentTime';
import { useHealthRecords, useHealthState } from './useHealthRecords';
import { useNotificationPermission } from './useNotificationPermission';

const enqueueReconciliation = createSerialQueue();

/** A null plan means that its data has not loaded, and leaves the scheduled reminders alone. */
type PlanReminders = (now: Date) => Reminder[] | null;

/** Reconciles at sign-in, when `planReminders` or the time zone changes, and on foreground. */
function useReminderGroup(group: ReminderGroup, planReminders: PlanReminders): void {
  const { t } = useTranslation('health');
  const { notificationScheduler } = useDeviceServices();
  const permissionStatus = useNotificationPermission().status;
  const utcOffset = useCurrentTime().getTimezoneOffset();

  useEffect(() => {
    if (permissionStatus === undefined) return undefined;
    const controller = new AbortController();
    function reconcile(): void {
      const reminders = permissionStatus === 'granted' ? planReminders(new Date()) : [];
      if (reminders === null) return;
      enqueueReconciliation(() =>
        reconcileReminders(notificationScheduler, group, reminders, controller.signal),
      ).catch(() => showToast(t('notification.schedulingFailed'), { tone: 'error' }));
    }
    reconcile();
    const unsubscribe = focusManager.subscribe((isFocused) => isFocused && reconcile());
    return () => {
      controller.abort();
      unsubscribe();
    };
  }, [group, notificationScheduler, permissionStatus, planReminders, t, utcOffset]);
}

export function useMedicationReminders(): void {
  const { t } = useTranslation('health');
  const { medicationRemindersEnabled: isEnabled, reminderDrugNamesEnabled } = useCurrentUser();
  const isLoaded = useHealthState(({ loadStatus }) => loadStatus === 'loaded');
  const medications = useHealthRecords('medication');
  const doseLogs = useHealthRecords('dose_log');
  const planReminders = useCallback<PlanReminders>(
    (now) => {
      if (!isLoaded) return null;
      return planMedicationReminders(isEnabled ? medications : [], doseLogs, now).map((plan) =>
        createMedicationReminder(plan, reminderDrugNamesEnabled, t),
      );
    },
    [doseLogs, isEnabled, isLoaded, medications, reminderDrugNamesEnabled, t],
  );
  useReminderGroup('medication', planReminders);
}

export function useAppointmentReminders(): void {
  const { t } = useTranslation('health');
  const isEnabled = useCurrentUser().marketplaceNotificationsEnabled;
  const { data: page } = useQuery(listAppointmentsOptions({ query: { segment: 'upcoming' } }));
  const planReminders = useCallback<PlanReminders>(
    (now) => {
      if (!isEnabled) return [];
      if (!page) return null;
      return planAppointmentReminders(page.items, now).map(({ appointment, timestamp }) =>
        createAppointmentReminder(appointment, timestamp, t),
      );
    },
    [isEnabled, page, t],
  );
  useReminderGroup('appointment', planReminders);
}
