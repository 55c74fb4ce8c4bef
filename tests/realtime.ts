import { RealtimeClient } from '@/services/realtime/realtimeClient';
import type { SocketHandlers } from '@/services/realtime/socketTransport';
import type { ClientFrame, ServerEvent } from '@/types/realtime';

/** A connected `RealtimeClient` whose server side is played by the test. */
export function createFakeRealtime() {
  const sentFrames: ClientFrame[] = [];
  let handlers: SocketHandlers | undefined;
  const client = new RealtimeClient({
    onUnauthorized: jest.fn(),
    openConnection(socketHandlers) {
      handlers = socketHandlers;
      return { send: (frame) => void sentFrames.push(frame), close: jest.fn() };
    },
  });
  const emitEvent = (event: ServerEvent) => handlers?.onEvent(event);
  client.connect();
  emitEvent({ type: 'ready' });
  return { client, sentFrames, emitEvent };
}
