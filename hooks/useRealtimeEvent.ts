import { useEffect, useEffectEvent } from 'react';

import { useRealtimeClient } from '@/context/RealtimeProvider';
import type { ServerEvent, ServerEventOf } from '@/types/realtime';

/** Calls `handler` for each socket event of `type` while the component is mounted. */
export function useRealtimeEvent<Type extends ServerEvent['type']>(
  type: Type,
  handler: (event: ServerEventOf<Type>) => unknown,
): void {
  const client = useRealtimeClient();
  const handleEvent = useEffectEvent((event: ServerEvent) => {
    if (event.type === type) handler(event as ServerEventOf<Type>);
  });
  useEffect(() => client.subscribe((event) => handleEvent(event)), [client]);
}
