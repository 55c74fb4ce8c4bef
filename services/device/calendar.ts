import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarEvent, DeviceCalendar } from '@/types/device';

import { createPermissionRequester } from './permissions';

const ALARM_OFFSET_MINUTES = -60;

async function getWritableCalendar(): Promise<Calendar.ExpoCalendar> {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarSync();
  const calendars = (await Calendar.getCalendars()).filter((entry) => entry.allowsModifications);
  const selected = calendars.find((entry) => entry.isPrimary) ?? calendars[0];
  if (!selected) throw new Error('The device has no calendar with allowsModifications');
  return selected;
}

/** For a missing event, iOS rejects with a code and Android's null result causes a TypeError. */
function isEventNotFoundError(error: unknown): boolean {
  return (
    error instanceof TypeError ||
    (error instanceof Error && 'code' in error && error.code === 'ERR_EVENT_NOT_FOUND')
  );
}

async function findEvent(eventId: string): Promise<Calendar.ExpoCalendarEvent | null> {
  try {
    return await Calendar.ExpoCalendarEvent.get(eventId);
  } catch (error) {
    if (isEventNotFoundError(error)) return null;
    throw error;
  }
}

function getEventDetails(event: CalendarEvent): Partial<Calendar.ModifiableEventProperties> {
  return {
    title: event.title,
    location: event.location,
    startDate: event.startsAt,
    endDate: event.endsAt,
    alarms: [{ relativeOffset: ALARM_OFFSET_MINUTES, method: Calendar.AlarmMethod.ALERT }],
  };
}

export const calendar: DeviceCalendar = {
  ...createPermissionRequester(
    () => Calendar.getCalendarPermissions(),
    () => Calendar.requestCalendarPermissions(),
  ),
  async createEvent(event) {
    const writableCalendar = await getWritableCalendar();
    return (await writableCalendar.createEvent(getEventDetails(event))).id;
  },
  hasEvent: async (eventId) => (await findEvent(eventId)) !== null,
  updateEvent: async (eventId, event) => (await findEvent(eventId))?.update(getEventDetails(event)),
  deleteEvent: async (eventId) => (await findEvent(eventId))?.delete(),
};
