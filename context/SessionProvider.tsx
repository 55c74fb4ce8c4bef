import { type ReactNode, useEffect } from 'react';

import { configureApi } from '@/services/api/client';

import { CurrentUserContext } from './AccountContext';
import { AccountQueryProvider, GuestQueryProvider } from './QueryProvider';
import { RealtimeProvider } from './RealtimeProvider';
import { useSessionActions, useSessionStore } from './sessionStore';

/** Restores the session from the device. Its children remount, with a new cache, per session. */
export function SessionProvider({ apiUrl, children }: { apiUrl: string; children: ReactNode }) {
  const { isRestored, session } = useSessionStore();
  const { restoreSession, expireSession } = useSessionActions();

  useEffect(() => {
    configureApi({
      baseUrl: apiUrl,
      getToken: () => useSessionStore.getState().session?.token,
      onUnauthorized: expireSession,
    });
    void restoreSession();
  }, [apiUrl, expireSession, restoreSession]);

  if (!isRestored) return null;
  if (session === null) return <GuestQueryProvider>{children}</GuestQueryProvider>;
  return (
    <CurrentUserContext key={session.token} value={session.user}>
      <AccountQueryProvider>
        <RealtimeProvider token={session.token} onUnauthorized={expireSession}>
          {children}
        </RealtimeProvider>
      </AccountQueryProvider>
    </CurrentUserContext>
  );
}
