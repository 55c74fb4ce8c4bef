import { WebSocket } from 'ws';

import { startAckServer } from '@/dev/ackServer';
import { sendMessage } from '@/services/sync/messageDelivery';

import { RealtimeClient } from './realtimeClient';
import { openSocket } from './socketTransport';

let server: Awaited<ReturnType<typeof startAckServer>>;
let client: RealtimeClient;

function sendText(body: string) {
  const message = { body, clientId: body, threadId: 'thread-1', createdAt: '' };
  return sendMessage(client, { ...message, localState: 'pending' }, new AbortController().signal);
}

beforeEach(async () => {
  Object.assign(globalThis, { WebSocket });
  server = await startAckServer();
  client = new RealtimeClient({
    openConnection: (handlers) => openSocket(server.url, 'token', handlers),
    onUnauthorized: jest.fn(),
  });
  client.connect();
});

afterEach(async () => {
  client.disconnect();
  await server.close();
});

test('a message sent while the socket is opening is acknowledged', async () => {
  expect(await sendText('Dişim ağrıyor')).toMatchObject({ body: 'Dişim ağrıyor' });
});

test('a message sent into a dropped connection arrives after the reconnect', async () => {
  await sendText('first');
  server.dropConnections();

  await sendText('second');

  expect(server.messages.map(({ body }) => body)).toEqual(['first', 'second']);
});
