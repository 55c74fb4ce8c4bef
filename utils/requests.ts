import { millisecondsInDay } from 'date-fns/constants';

import type { RequestSummary, TargetCentre } from '@/types/generated';

export function isActiveRequest({ status }: Pick<RequestSummary, 'status'>): boolean {
  return status === 'open' || status === 'offered';
}

/** Rounded to the nearest day, so that a small clock difference does not change the count. */
export function countDaysLeft(expiresAt: string, now = new Date()): number {
  return Math.max(0, Math.round((Date.parse(expiresAt) - now.getTime()) / millisecondsInDay));
}

export type CentreState = 'sent' | 'seen' | 'offered' | 'declined' | 'revoked';

export function getCentreState({ status, seenAt, revokedAt }: TargetCentre): CentreState {
  if (revokedAt) return 'revoked';
  return status === 'sent' && seenAt ? 'seen' : status;
}

/** False once the centre has declined, or the patient has revoked its access. */
export function isActiveTarget({ status, revokedAt }: TargetCentre): boolean {
  return status !== 'declined' && revokedAt === null;
}
