import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useState } from 'react';

import { createQueryClient } from '@/services/api/queryClient';
import { createPersistOptions } from '@/services/api/queryPersistence';

import { useAccountStorage } from './AccountContext';
import { useConsentSheet } from './consentSheetStore';
import { useSessionStore } from './sessionStore';

function useNewQueryClient() {
  const [queryClient] = useState(() => createQueryClient(useConsentSheet.getState().open));
  return queryClient;
}

export function GuestQueryProvider({ children }: { children: ReactNode }) {
  return <QueryClientProvider client={useNewQueryClient()}>{children}</QueryClientProvider>;
}

/** One cache per account, persisted in that account's encrypted storage. */
export function AccountQueryProvider({ children }: { children: ReactNode }) {
  const storage = useAccountStorage();
  const [persistOptions] = useState(() =>
    createPersistOptions({
      ...storage,
      // Writes are throttled, and a late one must not restore the cache that a 401 removed.
      async setItem(key, value) {
        if (useSessionStore.getState().session) await storage.setItem(key, value);
      },
    }),
  );
  return (
    <PersistQueryClientProvider client={useNewQueryClient()} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
