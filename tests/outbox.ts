import { AxiosError } from 'axios';

import { createAckResponder } from '@/dev/ackServer';
import { RealtimeClient } from '@/services/realtime/realtimeClient';
import type { SocketHandlers } from '@/services/realtime/socketTransport';
import { createEncryptedStorage } from '@/services/storage/encryptedStorage';
import { Outbox } from '@/services/sync/outbox';
import type { MessageCreation } from '@/types/generated';
import type { ClientFrame } from '@/types/realtime';

import { stubApi, type StubRequest } from './api';
import { createFakeDeviceServices } from './fakeDeviceServices';

export const THREAD_IDS = ['thread-1', 'thread-2'] as const;
const LATENCY_MS = 40;

/** What happens to one send. After `lostAnswer` and `lateDelivery` the server has the message. */
export type Fault = 'none' | 'lostRequest' | 'lostAnswer' | 'lateDelivery' | 'droppedSocket';

/** The real outbox, storage and socket lifecycle, on a network whose faults the test chooses. */
export function createOutboxHarness() {
  const deviceServices = createFakeDeviceServices();
  const server = createAckResponder();
  const network = { getFault: (_transport: 'socket' | 'rest'): Fault => 'none' };
  const attempts: ('socket' | 'rest')[] = [];
  const onError = jest.fn();

  function openConnection(handlers: SocketHandlers) {
    let isOpen = true;
    function carryFrame(frame: ClientFrame, fault: Fault) {
      const answer = server.answerFrame(frame);
      if (isOpen && fault === 'droppedSocket') handlers.onClose('lost');
      else if (isOpen && fault !== 'lostAnswer') handlers.onEvent(answer);
    }
    function send(frame: ClientFrame) {
      const isMessage = frame.type === 'message.send';
      if (isMessage) attempts.push('socket');
      const fault = isMessage ? network.getFault('socket') : 'none';
      if (fault === 'lostRequest') return;
      setTimeout(() => carryFrame(frame, fault), fault === 'lateDelivery' ? 20_000 : LATENCY_MS);
    }
    send({ type: 'auth', token: 'token' });
    return { send, close: () => void (isOpen = false) };
  }

  for (const threadId of THREAD_IDS) {
    stubApi({
      [`POST /threads/${threadId}/messages`]: ({ body }: StubRequest) => {
        attempts.push('rest');
        const fault = network.getFault('rest');
        const creation = { threadId, ...(body as MessageCreation) };
        const message = fault === 'lostRequest' ? undefined : server.storeMessage(creation);
        if (fault !== 'none') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
        return message;
      },
    });
  }

  /** Each call is a cold start: only what reached the device's storage carries over. */
  function startApp() {
    const storage = createEncryptedStorage(deviceServices).getAccountStorage('patient-1');
    const socket = new RealtimeClient({ openConnection, onUnauthorized: jest.fn() });
    const outbox = new Outbox({
      ...deviceServices,
      storage,
      socket,
      onError,
      onDelivered: jest.fn(),
    });
    const stopOutbox = outbox.start();
    socket.connect();
    return {
      outbox,
      socket,
      getStates: () => outbox.store.getState().messages.map(({ localState }) => localState),
      async enqueueVoice() {
        const uri = await deviceServices.fileSystem.writeTemporaryFile(
          Uint8Array.of(1),
          'audio/mp4',
        );
        const metadata = { name: 'voice.m4a', mime: 'audio/mp4', sizeBytes: 1, durationSec: 30 };
        const file = await storage.files.saveFile({ uri, ...metadata });
        await outbox.enqueue(THREAD_IDS[0], { file });
      },
      stop() {
        stopOutbox();
        socket.disconnect();
      },
    };
  }

  return { deviceServices, server, network, attempts, onError, startApp };
}
