import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createRequest, matchComplaint, type OfferCreation, sendOffer } from '@/types/generated';

import type { Account } from './accounts';

/** 50 characters. */
export const DENTAL_COMPLAINT = 'I have a cavity in my molar and need a filling now';

/** The classifier trains in the background after the server starts, and times out until then. */
export async function waitForMatcher({ client }: Account): Promise<void> {
  await expect(() => matchComplaint({ client, body: { text: DENTAL_COMPLAINT } })).toPass();
}

/** Returns the id of a dental request to `centres`. */
export async function sendDentalRequest(
  patient: Account,
  centres: { centreId: string }[],
): Promise<string> {
  const { data } = await createRequest({
    client: patient.client,
    body: {
      clientId: randomUUID(),
      complaint: DENTAL_COMPLAINT,
      areaId: 'dental',
      centreIds: centres.map(({ centreId }) => centreId),
    },
  });
  return data.id;
}

export async function sendCentreOffer(
  staff: Account,
  requestId: string,
  terms: Partial<OfferCreation> = {},
): Promise<void> {
  await sendOffer({
    client: staff.client,
    path: { request_id: requestId },
    body: {
      clientId: randomUUID(),
      priceMin: '9500',
      priceMax: '12000',
      currency: 'TRY',
      daysValid: 7,
      ...terms,
    },
  });
}
