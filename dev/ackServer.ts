/** A stand-in for the server's socket: it accepts any token and acknowledges every message. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { WebSocketServer } from 'ws';

import type { MessageCreation, ThreadMessage } from '@/types/generated';
import type { ClientFrame, ServerEvent } from '@/types/realtime';

/** The protocol without its transport. Like the server, it stores a client id once. */
export function createAckResponder() {
  const messages: ThreadMessage[] = [];

  function storeMessage(creation: MessageCreation & { threadId: string }): ThreadMessage {
    const stored = messages.find(({ clientId }) => clientId === creation.clientId);
    if (stored) return stored;
    const message = {
      id: `message-${messages.length + 1}`,
      clientId: creation.clientId,
      threadId: creation.threadId,
      senderId: null,
      senderName: null,
      isFromPatient: true,
      body: creation.body ?? null,
      attachmentId: creation.attachmentId ?? null,
      attachment: null,
      sentAt: new Date().toISOString(),
      readAt: null,
    };
    messages.push(message);
    return message;
  }

  function answerFrame(frame: ClientFrame): ServerEvent {
    if (frame.type === 'auth') return { type: 'ready' };
    if (frame.type === 'ping') return { type: 'pong' };
    return { type: 'message.ack', clientId: frame.clientId, message: storeMessage(frame) };
  }

  return { messages, storeMessage, answerFrame };
}

/** Listens on a free loopback port. */
export async function startAckServer() {
  const { messages, answerFrame } = createAckResponder();
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (socket) =>
    socket.on('message', (data) =>
      socket.send(JSON.stringify(answerFrame(JSON.parse(String(data))))),
    ),
  );
  await once(server, 'listening');
  const dropConnections = () => server.clients.forEach((socket) => socket.terminate());
  return {
    url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
    messages,
    dropConnections,
    async close() {
      dropConnections();
      server.close();
      await once(server, 'close');
    },
  };
}
