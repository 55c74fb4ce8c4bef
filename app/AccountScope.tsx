import type { PropsWithChildren } from 'react';

import { HealthScope } from '@/app/patient/health/HealthScope';
import { NotificationOverlay } from '@/app/shared/notifications/NotificationOverlay';
import { ConsentSheet } from '@/components/consent/ConsentSheet';
import { OutboxProvider } from '@/context/OutboxProvider';
import { useAppointmentEvents } from '@/hooks/useAppointments';
import { useCalendarEventSync } from '@/hooks/useCalendarEvents';
import { useDeviceRegistration } from '@/hooks/useDeviceRegistration';
import { useInboxEvents } from '@/hooks/useInbox';
import { useNotificationSetup } from '@/hooks/useNotificationPermission';
import { useRequestEvents } from '@/hooks/useRequests';
import { useCurrentUserSync, useSessionStage } from '@/hooks/useSession';
import { useThreadSync } from '@/hooks/useThreads';

/** Mounts what runs for a whole session, on any screen: event subscriptions, queues and sync. */
export function AccountScope({ children }: PropsWithChildren) {
  const stage = useSessionStage();
  if (stage === 'signedOut' || stage === 'setup') return children;
  const RoleScope = stage === 'patient' ? PatientScope : CentreScope;
  return (
    <OutboxProvider>
      <SharedScope>
        <RoleScope>{children}</RoleScope>
      </SharedScope>
    </OutboxProvider>
  );
}

function SharedScope({ children }: PropsWithChildren) {
  useCurrentUserSync();
  useThreadSync();
  useAppointmentEvents();
  useDeviceRegistration();
  useNotificationSetup();
  return children;
}

function PatientScope({ children }: PropsWithChildren) {
  useRequestEvents();
  useCalendarEventSync();
  return <HealthScope>{children}</HealthScope>;
}

function CentreScope({ children }: PropsWithChildren) {
  useInboxEvents();
  return children;
}

/** Sheets and banners that can open over any screen of a signed-in user. */
export function AccountOverlays() {
  const stage = useSessionStage();
  if (stage === 'signedOut' || stage === 'setup') return null;
  return (
    <>
      <ConsentSheet />
      <NotificationOverlay />
    </>
  );
}
