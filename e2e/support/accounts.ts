import { randomUUID } from 'node:crypto';

import { signInThroughMailbox, type TEST_LOGINS } from '@/dev/testLogins';
import { acceptInvite, onboardPatient, type PatientOnboarding } from '@/types/generated';
import { type Client, createClient } from '@/types/generated/client';
import type { Session } from '@/types/session';

import { API_URL } from './environment';

/** `client` calls the API as this account: `listThreads({ client: patient.client })`. */
export interface Account extends Session {
  client: Client;
}

interface TestCentre {
  centreId: string;
  serviceId: string;
  inviteCode: string;
}

const SIGN_IN_ATTEMPT_COUNT = 5;

function createApiClient(token?: string): Client {
  const headers = { 'Accept-Language': 'en' };
  return createClient({ baseURL: API_URL, throwOnError: true, auth: token, headers });
}

async function signIn(email: string, attemptCount = 1): Promise<Account> {
  try {
    const session = await signInThroughMailbox(createApiClient(), email);
    return { ...session, client: createApiClient(session.token) };
  } catch (error) {
    if (attemptCount === 1) throw error;
    return signIn(email, attemptCount - 1);
  }
}

export function createEmail(): string {
  return `user-${randomUUID()}@esen.test`;
}

/** A seeded account, for screenshots. Journeys create their own, so they stay independent. */
export function signInAs(email: keyof typeof TEST_LOGINS): Promise<Account> {
  // Parallel workers that sign in to one address invalidate each other's codes.
  return signIn(email, SIGN_IN_ATTEMPT_COUNT);
}

/** A new session for an account whose earlier one has ended. */
export function signInAgain({ user }: Account): Promise<Account> {
  return signIn(user.email);
}

/** A signed-in user who has no role yet. */
export function createUser(): Promise<Account> {
  return signIn(createEmail());
}

/** An onboarded patient who has consented, unless `consentVersion` is null. */
export async function createPatient(details: Partial<PatientOnboarding> = {}): Promise<Account> {
  const account = await createUser();
  const { data: user } = await onboardPatient({
    client: account.client,
    body: {
      displayName: 'Elif Yılmaz',
      birthYear: 1992,
      city: 'İstanbul',
      consentVersion: '1',
      ...details,
    },
  });
  return { ...account, user };
}

/** A centre with one service, open Monday to Saturday from 09:00 to 18:00, without staff. */
export async function createCentre(
  details: { name?: string; areaId?: string; city?: string } = {},
): Promise<TestCentre & { centreName: string }> {
  const body = { name: `Klinik ${randomUUID().slice(0, 6)}`, ...details };
  const { data } = await createApiClient().post<{ 200: TestCentre }, unknown, true>({
    url: '/dev/centres',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  return { ...data, centreName: body.name };
}

/** The only staff member of a new, listed centre. */
export async function createStaff(centreDetails?: Parameters<typeof createCentre>[0]) {
  const [account, centre] = await Promise.all([createUser(), createCentre(centreDetails)]);
  const { data: user } = await acceptInvite({
    client: account.client,
    body: { displayName: 'Derya Aksoy', inviteCode: centre.inviteCode },
  });
  return { ...account, ...centre, user };
}
