import type { AppointmentView } from '@/types/generated';

export function isActiveAppointment({ status }: Pick<AppointmentView, 'status'>): boolean {
  return status === 'requested' || status === 'confirmed';
}
