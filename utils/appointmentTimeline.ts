import type { AppointmentView, ClosureCause } from '@/types/generated';

type TimelineStepName =
  | 'requested'
  | 'awaitingAnswer'
  | 'confirmed'
  | 'visit'
  | 'completed'
  | 'no_show'
  | 'declined'
  | 'cancelledByYou'
  | ClosureCause;

export interface TimelineStep {
  name: TimelineStepName;
  state: 'done' | 'current' | 'future' | 'stopped';
  occurredAt?: string | null;
}

function listRemainingSteps(appointment: AppointmentView, isPatient: boolean): TimelineStep[] {
  const { status, closureCause, closedAt: occurredAt } = appointment;
  switch (status) {
    case 'requested':
      return [
        { name: 'awaitingAnswer', state: 'current' },
        { name: 'visit', state: 'future' },
      ];
    case 'confirmed':
      return [{ name: 'visit', state: 'current' }];
    case 'completed':
      return [{ name: 'completed', state: 'done', occurredAt }];
    case 'no_show':
      return [{ name: 'no_show', state: 'stopped', occurredAt }];
    case 'declined': {
      const name = closureCause === 'unanswered' ? 'unanswered' : 'declined';
      return [{ name, state: 'stopped', occurredAt }];
    }
    case 'cancelled': {
      const name = closureCause === 'patient' && isPatient ? 'cancelledByYou' : closureCause;
      return [{ name: name ?? 'centre', state: 'stopped', occurredAt }];
    }
  }
}

export function buildTimeline(appointment: AppointmentView, isPatient: boolean): TimelineStep[] {
  const { createdAt, confirmedAt } = appointment;
  const steps: TimelineStep[] = [{ name: 'requested', state: 'done', occurredAt: createdAt }];
  if (confirmedAt) steps.push({ name: 'confirmed', state: 'done', occurredAt: confirmedAt });
  return [...steps, ...listRemainingSteps(appointment, isPatient)];
}
