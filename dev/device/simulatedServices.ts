import type {
  CalendarEvent,
  DeviceCalendar,
  DeviceServices,
  LocationProvider,
} from '@/types/device';
import type { NotificationScheduler, Reminder } from '@/types/localNotifications';
import type { PermissionRequester } from '@/types/permissions';

import type { DeviceStateStore, PermissionName, StoredCalendarEvent } from './deviceState';

/** A simulated user allows every prompt, unless the permission's status is already `denied`. */
export function simulatePermission(
  { getState, setState }: DeviceStateStore,
  name: PermissionName,
): PermissionRequester {
  return {
    getPermission: async () => getState().permissions[name] ?? 'undetermined',
    async requestPermission() {
      const { permissions } = getState();
      if (permissions[name] === 'denied') return 'denied';
      setState({ permissions: { ...permissions, [name]: 'granted' } });
      return 'granted';
    },
  };
}

function simulateLocation(store: DeviceStateStore): LocationProvider {
  async function getCoordinates() {
    const { permissions, coordinates } = store.getState();
    return permissions.location === 'granted' ? coordinates : null;
  }
  return {
    ...simulatePermission(store, 'location'),
    getCoordinates,
    getPreciseCoordinates: getCoordinates,
  };
}

export function simulateCalendar(
  store: DeviceStateStore,
  createUuid: () => string,
): DeviceCalendar {
  function getEvents(): StoredCalendarEvent[] {
    const { permissions, calendarEvents } = store.getState();
    if (permissions.calendar !== 'granted') throw new Error('Calendar permission is not granted');
    return calendarEvents;
  }
  return {
    ...simulatePermission(store, 'calendar'),
    async createEvent(event) {
      const id = createUuid();
      store.setState({ calendarEvents: [...getEvents(), serialiseEvent(id, event)] });
      return id;
    },
    hasEvent: async (eventId) => getEvents().some(({ id }) => id === eventId),
    async updateEvent(eventId, event) {
      const calendarEvents = getEvents().map((entry) =>
        entry.id === eventId ? serialiseEvent(eventId, event) : entry,
      );
      store.setState({ calendarEvents });
    },
    deleteEvent: async (eventId) =>
      store.setState({ calendarEvents: getEvents().filter(({ id }) => id !== eventId) }),
  };
}

function serialiseEvent(id: string, event: CalendarEvent): StoredCalendarEvent {
  return {
    ...event,
    id,
    startsAt: event.startsAt.toISOString(),
    endsAt: event.endsAt.toISOString(),
  };
}

function simulateScheduler(
  store: DeviceStateStore,
  subscribeToResponses: NotificationScheduler['subscribeToResponses'],
): NotificationScheduler {
  const { getState, setState } = store;
  const getOtherReminders = (reminderId: string): Reminder[] =>
    getState().reminders.filter(({ id }) => id !== reminderId);
  return {
    ...simulatePermission(store, 'notifications'),
    configure: async () => undefined,
    getScheduledIds: async () => getState().reminders.map(({ id }) => id),
    scheduleReminder: async (reminder) =>
      setState({ reminders: [...getOtherReminders(reminder.id), reminder] }),
    cancelReminder: async (reminderId) => setState({ reminders: getOtherReminders(reminderId) }),
    clearAll: async () => setState({ reminders: [], presentedNotifications: [] }),
    presentNotification: async (notification) =>
      setState({ presentedNotifications: [...getState().presentedNotifications, notification] }),
    getPushToken: async () => null,
    subscribeToResponses,
  };
}

/** The services that only record their effects, shared by the browser preview and Jest. */
export function simulateServices(
  store: DeviceStateStore,
  createUuid: () => string,
  subscribeToResponses: NotificationScheduler['subscribeToResponses'],
): Pick<
  DeviceServices,
  'calendar' | 'exactAlarms' | 'links' | 'location' | 'notificationScheduler'
> {
  const recordLink = async (link: string): Promise<void> =>
    store.setState({ openedLinks: [...store.getState().openedLinks, link] });
  return {
    calendar: simulateCalendar(store, createUuid),
    notificationScheduler: simulateScheduler(store, subscribeToResponses),
    exactAlarms: {
      isPermissionRequired: () => store.getState().isExactAlarmPermissionRequired,
      requestPermission: simulatePermission(store, 'exactAlarms').requestPermission,
    },
    links: {
      openDirections: ({ latitude, longitude }) => recordLink(`geo:${latitude},${longitude}`),
      openDialler: (phoneNumber) => recordLink(`tel:${phoneNumber}`),
      openAppSettings: () => recordLink('app-settings:'),
    },
    location: simulateLocation(store),
  };
}
