import { requestCode, verifyCode } from '@/types/generated';
import type { Client } from '@/types/generated/client';
import type { Session } from '@/types/session';

/** The accounts that the dev server seeds. */
export const TEST_LOGINS = {
  'patient@esen.test': 'Patient with requests, appointments and messages',
  'new@esen.test': 'Patient with no history',
  'staff@esen.test': 'Staff of a dental centre',
  'staff2@esen.test': 'Staff of a second dental centre',
  'staff3@esen.test': 'Staff of a third dental centre',
};

/** Goes through the real code flow, and reads the code from the dev server's mailbox. */
export async function signInThroughMailbox(client: Client, email: string): Promise<Session> {
  await requestCode({ client, body: { email } });
  const mailbox = await client.get<{ 200: { code: string } }, unknown, true>({
    url: '/dev/mailbox',
    query: { email },
  });
  return (await verifyCode({ client, body: { email, code: mailbox.data.code } })).data;
}
