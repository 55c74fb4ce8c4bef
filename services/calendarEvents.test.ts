import { errorResponse, pageOf, stubApi, type StubRequest } from '@/tests/api';
import { createAppointment } from '@/tests/appointments';
import { createFakeDeviceServices, type FakeDeviceServices } from '@/tests/fakeDeviceServices';
import type { AppointmentView, CalendarEventLink } from '@/types/generated';

import { addEvent, type CalendarContext, locateEvent, reconcileEvents } from './calendarEvents';

const EVENT_PATH = '/appointments/appointment-1/calendar-event';

let device: FakeDeviceServices;
let context: CalendarContext;
let appointment: AppointmentView;
let requests: StubRequest[];

const getEvents = () => device.controls.getState().calendarEvents;

beforeEach(() => {
  device = createFakeDeviceServices({ permissions: { calendar: 'granted' } });
  context = { calendar: device.calendar, installationId: 'phone-1', getTitle: (name) => name };
  appointment = createAppointment();
  requests = stubApi({
    'GET /appointments/appointment-1': () => appointment,
    'GET /appointments/outdated-calendar-events': () => pageOf([appointment]),
    [`DELETE ${EVENT_PATH}`]: null,
    [`PUT ${EVENT_PATH}`]: ({ body }: StubRequest) => {
      const { eventId, installationId } = body as CalendarEventLink;
      appointment.calendarEventId = eventId;
      appointment.calendarInstallationId = installationId;
      return appointment;
    },
  });
});

test('writes the centre and its address, and not the treatment', async () => {
  await addEvent(context, appointment.id);

  expect(getEvents()).toEqual([
    {
      id: appointment.calendarEventId,
      title: 'Boğaz Dental',
      location: 'Bağdat Caddesi 120, Kadıköy, İstanbul',
      startsAt: '2027-01-14T07:30:00.000Z',
      endsAt: '2027-01-14T08:30:00.000Z',
    },
  ]);
});

test('adding twice makes one event', async () => {
  await addEvent(context, appointment.id);
  await addEvent(context, appointment.id);

  expect(getEvents()).toHaveLength(1);
});

test('an event that the user deleted can be added again', async () => {
  await addEvent(context, appointment.id);
  device.controls.setState({ calendarEvents: [] });

  await addEvent(context, appointment.id);

  expect(getEvents()).toHaveLength(1);
});

test('removes the event again if its id cannot be stored', async () => {
  stubApi({ [`PUT ${EVENT_PATH}`]: errorResponse(503, 'service_unavailable') });

  await expect(addEvent(context, appointment.id)).rejects.toThrow();

  expect(getEvents()).toEqual([]);
});

test('attributes an event to the installation that wrote it', async () => {
  await addEvent(context, appointment.id);

  const location = await locateEvent({ ...context, installationId: 'phone-2' }, appointment);

  expect(location).toBe('anotherPhone');
});

test('deletes the event of a cancelled appointment', async () => {
  await addEvent(context, appointment.id);
  appointment.status = 'cancelled';

  await reconcileEvents(context);

  expect(getEvents()).toEqual([]);
});

test('moves the event of a rescheduled appointment', async () => {
  await addEvent(context, appointment.id);
  appointment.startsAt = '2027-01-14T08:00:00Z';

  await reconcileEvents(context);

  expect(getEvents()).toMatchObject([{ startsAt: '2027-01-14T08:00:00.000Z' }]);
});

test('leaves events outdated while calendar access is denied', async () => {
  device.controls.setState({ permissions: { calendar: 'denied' } });

  await reconcileEvents(context);

  expect(requests).toEqual([]);
});
