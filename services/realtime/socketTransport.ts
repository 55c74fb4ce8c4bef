import type { ClientFrame, ServerEvent } from '@/types/realtime';

/** The server's close code for a missing, expired or revoked token. */
const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface SocketHandlers {
  onEvent: (event: ServerEvent) => void;
  onClose: (reason: 'unauthorized' | 'lost') => void;
}

export interface SocketConnection {
  send(frame: ClientFrame): void;
  /** No handler is called afterwards. */
  close(): void;
}

/** Opens one WebSocket. The token travels in the first frame, because URLs end up in logs. */
export function openSocket(url: string, token: string, handlers: SocketHandlers): SocketConnection {
  const socket = new WebSocket(url);
  const send = (frame: ClientFrame) => socket.send(JSON.stringify(frame));

  socket.onopen = () => send({ type: 'auth', token });
  socket.onmessage = ({ data }) => handlers.onEvent(JSON.parse(data) as ServerEvent);
  socket.onclose = ({ code }) =>
    handlers.onClose(code === UNAUTHORIZED_CLOSE_CODE ? 'unauthorized' : 'lost');

  return {
    send,
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
}
