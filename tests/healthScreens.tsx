import type { PropsWithChildren } from 'react';

import { HealthScope } from '@/app/patient/health/HealthScope';
import { useHealthState } from '@/hooks/useHealthRecords';
import type { HealthRecord } from '@/types/health';
import type { PermissionStatus } from '@/types/permissions';
import type { User } from '@/types/session';

import { createFakeDeviceServices } from './fakeDeviceServices';
import { storeHealthRecords } from './health';
import { createPatient } from './users';

function AfterLoad({ children }: PropsWithChildren) {
  return useHealthState(({ loadStatus }) => loadStatus === 'loaded') ? children : null;
}

/** In the app, the medication screens open from the loaded Health tab. */
function LoadedHealthScope({ children }: PropsWithChildren) {
  return (
    <HealthScope>
      <AfterLoad>{children}</AfterLoad>
    </HealthScope>
  );
}

export interface HealthSetup {
  records?: HealthRecord[];
  profile?: Partial<User>;
  permission?: PermissionStatus;
}

export async function createHealthOptions({
  records = [],
  profile,
  permission = 'granted',
}: HealthSetup = {}) {
  const user = createPatient(profile);
  const deviceServices = createFakeDeviceServices({ permissions: { notifications: permission } });
  await storeHealthRecords(deviceServices, user.id, records);
  return { user, deviceServices, wrapper: LoadedHealthScope };
}
