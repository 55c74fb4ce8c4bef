import { Platform } from 'react-native';

import { calendar } from './calendar';

const mockEvents = new Map<string, Record<string, unknown>>();

// Only the native module is replaced, so a deprecated function of the JavaScript API would throw.
jest.mock('@/node_modules/expo-calendar/src/ExpoCalendar', () => {
  class ExpoCalendarEvent {
    id = 'event';
    async update(details: object) {
      mockEvents.set(this.id, { ...mockEvents.get(this.id), ...details });
    }
    async delete() {
      mockEvents.delete(this.id);
    }
  }
  class ExpoCalendar {
    id = 'personal';
    allowsModifications = true;
    async createEvent(details: object) {
      mockEvents.set('event', { ...details, calendarId: this.id });
      return new ExpoCalendarEvent();
    }
  }
  const holidays = Object.assign(new ExpoCalendar(), {
    id: 'holidays',
    allowsModifications: false,
  });
  return {
    __esModule: true,
    default: {
      ExpoCalendar,
      ExpoCalendarEvent,
      ExpoCalendarAttendee: class {},
      ExpoCalendarReminder: class {},
      getDefaultCalendarSync: () => new ExpoCalendar(),
      getCalendars: async () => [holidays, new ExpoCalendar()],
      getCalendarPermissions: async () => ({ granted: false, canAskAgain: true }),
      requestCalendarPermissions: async () => ({ granted: false, canAskAgain: true }),
      getEventById: async (id: string) =>
        mockEvents.has(id) ? new ExpoCalendarEvent() : mockGetMissingEvent(),
    },
  };
});

function mockGetMissingEvent() {
  if (Platform.OS === 'android') return null;
  throw Object.assign(new Error('not found'), { code: 'ERR_EVENT_NOT_FOUND' });
}

const event = {
  title: 'Appointment',
  location: 'Kadıköy',
  startsAt: new Date('2027-01-14T07:30:00Z'),
  endsAt: new Date('2027-01-14T08:30:00Z'),
};

beforeEach(() => mockEvents.clear());

test('writes to a modifiable calendar, with an alarm one hour before', async () => {
  expect(mockEvents.get(await calendar.createEvent(event))).toMatchObject({
    calendarId: 'personal',
    startDate: '2027-01-14T07:30:00.000Z',
    alarms: [{ relativeOffset: -60 }],
  });
});

test('moves an event', async () => {
  const eventId = await calendar.createEvent(event);
  await calendar.updateEvent(eventId, { ...event, startsAt: new Date('2027-01-14T08:00:00Z') });
  expect(mockEvents.get(eventId)).toMatchObject({ startDate: '2027-01-14T08:00:00.000Z' });
});

test('deletes an event', async () => {
  const eventId = await calendar.createEvent(event);
  await calendar.deleteEvent(eventId);
  expect(await calendar.hasEvent(eventId)).toBe(false);
});

test('deleting an event that the user removed succeeds', async () => {
  await expect(calendar.deleteEvent('event')).resolves.toBeUndefined();
});

test('a permission that can still be requested is undetermined', async () => {
  expect(await calendar.getPermission()).toBe('undetermined');
});

test('a refused prompt is a denial', async () => {
  expect(await calendar.requestPermission()).toBe('denied');
});
