import { signOut } from '@/types/generated';

import { createPatient } from '../support/accounts';
import { openApp } from '../support/app';
import { captureScreens } from './captureScreens';

captureScreens('navigation', {
  async 'session-expired'({ page, getT }) {
    const patient = await createPatient();
    await openApp(page, patient);
    await signOut({ client: patient.client });
    await page.getByText(getT('navigation')('sessionExpired')).waitFor();
  },
});
