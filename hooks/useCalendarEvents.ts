import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDeviceServices, useEncryptedStorage } from '@/context/DeviceServicesContext';
import { showToast } from '@/context/toast';
import {
  addEvent,
  type CalendarContext,
  locateEvent,
  reconcileEvents,
} from '@/services/calendarEvents';
import type { AppointmentView } from '@/types/generated';

import { useAppointmentCacheUpdate } from './useAppointments';
import { useErrorToast } from './useErrorToast';
import { useOpenSettingsAction } from './useOpenSettingsAction';
import { useRealtimeEvent } from './useRealtimeEvent';

/** The user can change the calendar, or its permission, while the app is in the background. */
const DEVICE_QUERY_OPTIONS = { staleTime: 0, meta: { persist: false } };

export function useCalendarContext(): () => Promise<CalendarContext> {
  const { t } = useTranslation('appointments');
  const { calendar } = useDeviceServices();
  const storage = useEncryptedStorage();
  return async () => ({
    calendar,
    installationId: await storage.getInstallationId(),
    getTitle: (centre) => t('calendarEvent.title', { centre }),
  });
}

export function useCalendarEventLocation(appointment: AppointmentView) {
  const loadContext = useCalendarContext();
  return useQuery({
    queryKey: ['calendarEventLocation', appointment.id, appointment.calendarEventId],
    queryFn: async () => locateEvent(await loadContext(), appointment),
    networkMode: 'always',
    ...DEVICE_QUERY_OPTIONS,
  }).data;
}

export function useAddToCalendar(appointmentId: string) {
  const { t } = useTranslation('appointments');
  const { calendar } = useDeviceServices();
  const settingsAction = useOpenSettingsAction();
  const loadContext = useCalendarContext();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => addEvent(await loadContext(), appointmentId),
    onSuccess: () => showToast(t('calendarEvent.added'), { tone: 'success' }),
    onError: useErrorToast(),
    // A second press waits for the first, and then finds its event.
    scope: { id: 'addToCalendar' },
    ...useAppointmentCacheUpdate(),
  });

  async function addToCalendar(): Promise<void> {
    if ((await calendar.requestPermission()) === 'granted') return mutate();
    showToast(t('calendarEvent.denied'), { tone: 'error', action: settingsAction });
  }
  return { addToCalendar, isPending };
}

/** Runs as a query, which repeats it on start, on foreground and on reconnect. */
export function useCalendarEventSync(): void {
  const loadContext = useCalendarContext();
  const { refetch } = useQuery({
    queryKey: ['calendarEventSync'],
    queryFn: async () => reconcileEvents(await loadContext()),
    ...DEVICE_QUERY_OPTIONS,
  });
  useRealtimeEvent('appointment.status', () => refetch());
}
