import type { PropsWithChildren, ReactElement } from 'react';

import { HealthStoreProvider } from '@/context/HealthStoreContext';
import { useHealthSync } from '@/hooks/useHealthSync';
import { useReminderResponses } from '@/hooks/useReminderResponses';
import { useAppointmentReminders, useMedicationReminders } from '@/hooks/useReminders';

function HealthEffects(): null {
  useHealthSync();
  useMedicationReminders();
  useAppointmentReminders();
  useReminderResponses();
  return null;
}

/** Holds a patient's health records, and keeps them synced and their reminders scheduled. */
export function HealthScope({ children }: PropsWithChildren): ReactElement {
  return (
    <HealthStoreProvider>
      {children}
      {/* After the navigator, which must be mounted before a launch response navigates. */}
      <HealthEffects />
    </HealthStoreProvider>
  );
}
