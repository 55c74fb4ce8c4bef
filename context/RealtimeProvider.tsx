import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { resolveApiUrl } from '@/services/api/client';
import { RealtimeClient } from '@/services/realtime/realtimeClient';
import { openSocket } from '@/services/realtime/socketTransport';

export const RealtimeContext = createContext<RealtimeClient | null>(null);

interface RealtimeProviderProps {
  token: string;
  onUnauthorized: () => void;
  children: ReactNode;
}

export function RealtimeProvider({ token, onUnauthorized, children }: RealtimeProviderProps) {
  const queryClient = useQueryClient();
  const [client] = useState(
    () =>
      new RealtimeClient({
        openConnection: (handlers) =>
          openSocket(resolveApiUrl('/ws').replace(/^http/, 'ws'), token, handlers),
        onUnauthorized,
      }),
  );

  useEffect(() => {
    const updateConnection = () =>
      onlineManager.isOnline() ? client.connect() : client.disconnect();
    const unsubscribers = [
      onlineManager.subscribe(updateConnection),
      focusManager.subscribe((isFocused) => isFocused && updateConnection()),
      // The server does not replay the events that were sent while the socket was closed.
      client.subscribe((event) => event.type === 'ready' && queryClient.invalidateQueries()),
    ];
    updateConnection();
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      client.disconnect();
    };
  }, [client, queryClient]);

  return <RealtimeContext value={client}>{children}</RealtimeContext>;
}

export function useRealtimeClient(): RealtimeClient {
  const client = use(RealtimeContext);
  if (client === null) throw new Error('RealtimeProvider is missing from the component tree');
  return client;
}
