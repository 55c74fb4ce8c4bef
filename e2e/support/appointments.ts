import { randomUUID } from 'node:crypto';

import {
  type AppointmentView,
  confirmAppointment,
  listSlots,
  requestAppointment,
} from '@/types/generated';

import type { Account, createStaff } from './accounts';

type Staff = Awaited<ReturnType<typeof createStaff>>;

/** Requests the first free slot after today. */
export async function bookFirstSlot(
  { client }: Account,
  { serviceId }: Staff,
  note = '',
): Promise<AppointmentView> {
  const { data } = await listSlots({ client, path: { service_id: serviceId } });
  const [slot] = data.days.slice(1).flatMap((day) => day.slots);
  if (!slot) throw new Error(`Service ${serviceId} has no free slot`);
  const body = { clientId: randomUUID(), serviceId, startsAt: slot.startsAt, note };
  return (await requestAppointment({ client, body })).data;
}

export async function bookConfirmedVisit(patient: Account, staff: Staff): Promise<AppointmentView> {
  const { id } = await bookFirstSlot(patient, staff);
  return (await confirmAppointment({ client: staff.client, path: { appointment_id: id } })).data;
}

/** A confirmed visit that ended an hour ago and awaits its outcome. Returns its id. */
export async function createEndedVisit(patient: Account, { serviceId }: Staff): Promise<string> {
  const { data } = await patient.client.post<{ 200: string }, unknown, true>({
    url: '/dev/ended-visits',
    headers: { 'Content-Type': 'application/json' },
    body: { patientId: patient.user.id, serviceId },
  });
  return data;
}
