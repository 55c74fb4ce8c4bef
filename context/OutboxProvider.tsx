import { useQueryClient } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';

import type { ApiError } from '@/services/api/errors';
import { cacheSentMessage, isThreadOpen } from '@/services/api/messageCache';
import { i18n } from '@/services/i18n';
import { isTransient } from '@/services/sync/messageDelivery';
import { Outbox } from '@/services/sync/outbox';

import { useAccountStorage } from './AccountContext';
import { useConsentSheet } from './consentSheetStore';
import { useDeviceServices } from './DeviceServicesContext';
import { useRealtimeClient } from './RealtimeProvider';
import { showToast } from './toast';

const OutboxContext = createContext<Outbox | null>(null);

function showSendError({ code }: ApiError, isMessageVisible: boolean): void {
  if (code === 'consent_required') return useConsentSheet.getState().open();
  if (!isTransient(code)) {
    return showToast(i18n.t([`errors:${code}`, 'errors:unexpected']), { tone: 'error' });
  }
  // An open thread marks the message itself, and a toast would cover its retry button.
  if (!isMessageVisible) showToast(i18n.t('messages:sendFailed'), { tone: 'error' });
}

/** Sends the account's queued messages for as long as the session lasts, on any screen. */
export function OutboxProvider({ children }: PropsWithChildren) {
  const { uploader, createUuid } = useDeviceServices();
  const storage = useAccountStorage();
  const socket = useRealtimeClient();
  const queryClient = useQueryClient();
  const [outbox] = useState(
    () =>
      new Outbox({
        storage,
        socket,
        uploader,
        createUuid,
        onDelivered: (message) => cacheSentMessage(queryClient, message),
        onError: (error, threadId) =>
          showSendError(error, threadId !== undefined && isThreadOpen(queryClient, threadId)),
      }),
  );
  useEffect(() => outbox.start(), [outbox]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (outbox === null) throw new Error('OutboxProvider is missing from the component tree');
  return outbox;
}
