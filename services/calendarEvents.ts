import type { CalendarEvent, DeviceCalendar } from '@/types/device';
import {
  type AppointmentSegment,
  type AppointmentView,
  getAppointment,
  linkCalendarEvent,
  listAppointments,
  listOutdatedCalendarEvents,
  unlinkCalendarEvent,
} from '@/types/generated';

export interface CalendarContext {
  calendar: DeviceCalendar;
  installationId: string;
  /** Calendars are often shared, so a title names the centre and never the treatment. */
  getTitle: (centreName: string) => string;
}

export type EventLocation = 'none' | 'thisPhone' | 'anotherPhone';

function buildEvent({ getTitle }: CalendarContext, appointment: AppointmentView): CalendarEvent {
  const { centreAddress, centreDistrict, centreCity } = appointment;
  return {
    title: getTitle(appointment.centreName),
    location: [centreAddress, centreDistrict, centreCity].filter(Boolean).join(', '),
    startsAt: new Date(appointment.startsAt),
    endsAt: new Date(appointment.endsAt),
  };
}

/** An event id is valid only on the installation that created it. */
export async function locateEvent(
  { calendar, installationId }: CalendarContext,
  { calendarEventId, calendarInstallationId }: AppointmentView,
): Promise<EventLocation> {
  if (calendarEventId === null) return 'none';
  if (calendarInstallationId !== installationId) return 'anotherPhone';
  if ((await calendar.getPermission()) !== 'granted') return 'thisPhone';
  return (await calendar.hasEvent(calendarEventId)) ? 'thisPhone' : 'none';
}

/** Writes the event unless one exists, and returns the updated appointment. */
export async function addEvent(
  context: CalendarContext,
  appointmentId: string,
): Promise<AppointmentView> {
  const { calendar, installationId } = context;
  const path = { appointment_id: appointmentId };
  // The cached appointment may predate an earlier call.
  const { data: appointment } = await getAppointment({ path });
  if ((await locateEvent(context, appointment)) !== 'none') return appointment;

  const eventId = await calendar.createEvent(buildEvent(context, appointment));
  try {
    return (await linkCalendarEvent({ path, body: { eventId, installationId } })).data;
  } catch (error) {
    // An event that the server does not know could never be moved or removed.
    await calendar.deleteEvent(eventId);
    throw error;
  }
}

/** Deletes or moves this installation's outdated events, and returns how many there were. */
export async function reconcileEvents(context: CalendarContext): Promise<number> {
  const { calendar, installationId } = context;
  if ((await calendar.getPermission()) !== 'granted') return 0;
  const { data } = await listOutdatedCalendarEvents({ query: { installationId, limit: 100 } });
  for (const appointment of data.items) {
    const eventId = appointment.calendarEventId;
    if (eventId === null) continue;
    const path = { appointment_id: appointment.id };
    if (appointment.status === 'cancelled') {
      await calendar.deleteEvent(eventId);
      await unlinkCalendarEvent({ path, query: { installationId } });
    } else {
      await calendar.updateEvent(eventId, buildEvent(context, appointment));
      await linkCalendarEvent({ path, body: { eventId, installationId } });
    }
  }
  return data.items.length;
}

async function fetchAllAppointments(segment: AppointmentSegment): Promise<AppointmentView[]> {
  const appointments: AppointmentView[] = [];
  let cursor: string | null = null;
  do {
    const page = await fetchAppointmentPage(segment, cursor);
    appointments.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return appointments;
}

async function fetchAppointmentPage(segment: AppointmentSegment, cursor: string | null) {
  return (await listAppointments({ query: { segment, cursor, limit: 100 } })).data;
}

/** The ids of the events that this installation wrote. Empty without calendar access. */
export async function fetchOwnEventIds(context: CalendarContext): Promise<string[]> {
  if ((await context.calendar.getPermission()) !== 'granted') return [];
  const segments = await Promise.all([
    fetchAllAppointments('upcoming'),
    fetchAllAppointments('past'),
  ]);
  return segments
    .flat()
    .filter(({ calendarInstallationId }) => calendarInstallationId === context.installationId)
    .flatMap(({ calendarEventId }) => calendarEventId ?? []);
}
