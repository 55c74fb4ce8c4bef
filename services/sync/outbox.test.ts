import { onlineManager } from '@tanstack/react-query';

import { createOutboxHarness, type Fault, THREAD_IDS } from '@/tests/outbox';

import { ApiError } from '../api/errors';

const [THREAD_ID, OTHER_THREAD_ID] = THREAD_IDS;
const MINUTE_MS = 60_000;

let harness: ReturnType<typeof createOutboxHarness>;
let app: ReturnType<typeof harness.startApp>;

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);
const listBodies = () => harness.server.messages.map(({ body }) => body);
const getUploadMock = () => jest.mocked(harness.deviceServices.uploader.uploadFile);

function restartApp() {
  app.stop();
  app = harness.startApp();
}

beforeEach(async () => {
  jest.useFakeTimers();
  harness = createOutboxHarness();
  app = harness.startApp();
  await advanceTime(100);
});

afterEach(() => {
  app.stop();
  jest.clearAllTimers();
});

test('shows a message before any storage or network call has finished', () => {
  void app.outbox.enqueue(THREAD_ID, { body: 'Hello' });

  expect([app.getStates(), harness.attempts]).toEqual([['pending'], []]);
});

test('an acknowledged message leaves the queue after one attempt', async () => {
  await app.outbox.enqueue(THREAD_ID, { body: 'Hello' });
  await advanceTime(MINUTE_MS);

  expect([app.getStates(), harness.attempts]).toEqual([[], ['socket']]);
});

test('a message whose acks are lost goes by REST and is stored once', async () => {
  harness.network.getFault = (transport) => (transport === 'socket' ? 'lostAnswer' : 'none');

  await app.outbox.enqueue(THREAD_ID, { body: 'Hello' });
  await advanceTime(MINUTE_MS);

  expect(harness.attempts).toEqual(['socket', 'socket', 'socket', 'rest']);
  expect([app.getStates(), listBodies()]).toEqual([[], ['Hello']]);
});

describe('after the socket and REST have failed', () => {
  beforeEach(async () => {
    harness.network.getFault = () => 'lostRequest';
    await app.outbox.enqueue(THREAD_ID, { body: 'first' });
    await app.outbox.enqueue(THREAD_ID, { body: 'second' });
    await advanceTime(MINUTE_MS);
    harness.network.getFault = () => 'none';
  });

  test('the message and those behind it are failed', () => {
    expect(app.getStates()).toEqual(['failed', 'failed']);
  });

  test('a retry sends them in order', async () => {
    app.outbox.retryThread(THREAD_ID);
    await advanceTime(MINUTE_MS);

    expect(listBodies()).toEqual(['first', 'second']);
  });

  test('a new message does not overtake them', async () => {
    await app.outbox.enqueue(THREAD_ID, { body: 'third' });
    await advanceTime(MINUTE_MS);

    expect(listBodies()).toEqual(['first', 'second', 'third']);
  });

  test('another thread is not held up', async () => {
    await app.outbox.enqueue(OTHER_THREAD_ID, { body: 'elsewhere' });
    await advanceTime(MINUTE_MS);

    expect(listBodies()).toEqual(['elsewhere']);
  });

  test('a reconnect sends them', async () => {
    app.socket.disconnect();
    app.socket.connect();
    await advanceTime(MINUTE_MS);

    expect(listBodies()).toEqual(['first', 'second']);
  });
});

test('going offline during an attempt leaves the message pending', async () => {
  harness.network.getFault = () => 'lostRequest';
  await app.outbox.enqueue(THREAD_ID, { body: 'Hello' });
  await advanceTime(7_000);

  onlineManager.setOnline(false);
  await advanceTime(10 * MINUTE_MS);

  expect(app.getStates()).toEqual(['pending']);
});

test('a voice message stays pending through 10 minutes offline and a restart, then goes once', async () => {
  onlineManager.setOnline(false);
  await app.enqueueVoice();
  await advanceTime(10 * MINUTE_MS);
  restartApp();
  await advanceTime(MINUTE_MS);
  expect([app.getStates(), harness.attempts]).toEqual([['pending'], []]);

  onlineManager.setOnline(true);
  await advanceTime(MINUTE_MS);

  expect([app.getStates(), harness.server.messages.length]).toEqual([[], 1]);
  expect(getUploadMock()).toHaveBeenCalledTimes(1);
});

test('a sent file leaves nothing on the device', async () => {
  await app.enqueueVoice();
  await advanceTime(MINUTE_MS);

  const { files, temporaryFiles } = harness.deviceServices.controls;
  expect([files.size, temporaryFiles.size]).toEqual([0, 0]);
});

test('a text does not overtake a file whose upload is being retried', async () => {
  getUploadMock().mockRejectedValueOnce(new Error('Connection reset'));

  await app.enqueueVoice();
  await app.outbox.enqueue(THREAD_ID, { body: 'after' });
  await advanceTime(MINUTE_MS);

  expect(listBodies()).toEqual([null, 'after']);
});

test('a file is uploaded again when the server has purged its upload', async () => {
  harness.network.getFault = () => 'lostRequest';
  await app.enqueueVoice();
  await advanceTime(MINUTE_MS);
  harness.network.getFault = () => 'none';
  jest.spyOn(harness.server, 'answerFrame').mockImplementationOnce(() => ({
    type: 'error',
    clientId: app.outbox.store.getState().messages[0]?.clientId ?? null,
    code: 'attachment_unavailable',
    message: '',
  }));

  app.outbox.retryThread(THREAD_ID);
  await advanceTime(MINUTE_MS);

  expect(getUploadMock()).toHaveBeenCalledTimes(2);
  expect(harness.server.messages).toHaveLength(1);
});

test('a rejected file is reported, and does not hold up the next message', async () => {
  const body = JSON.stringify({ code: 'unsupported_file', message: '' });
  getUploadMock().mockResolvedValue({ status: 415, body });

  await app.enqueueVoice();
  await app.outbox.enqueue(THREAD_ID, { body: 'after' });
  await advanceTime(MINUTE_MS);

  expect(harness.onError.mock.calls).toEqual([
    [new ApiError('unsupported_file', '', 415), THREAD_ID],
  ]);
  expect([app.getStates(), listBodies()]).toEqual([[], ['after']]);
});

test('nothing is sent after the session has ended', async () => {
  harness.network.getFault = () => 'lostRequest';
  await app.outbox.enqueue(THREAD_ID, { body: 'Hello' });
  await advanceTime(7_000);

  app.stop();
  await advanceTime(MINUTE_MS);

  expect(harness.attempts).not.toContain('rest');
});

test('a message written while the queue is loading goes behind the stored ones', async () => {
  onlineManager.setOnline(false);
  await app.outbox.enqueue(THREAD_ID, { body: 'stored' });
  onlineManager.setOnline(true);

  restartApp();
  void app.outbox.enqueue(THREAD_ID, { body: 'new' });
  await advanceTime(MINUTE_MS);

  expect(listBodies()).toEqual(['stored', 'new']);
});

/** The Park-Miller generator. */
function createRandom(seed: number) {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

test.each([11, 12, 13])(
  '200 messages arrive once and in order through faults and restarts (seed %i)',
  async (seed) => {
    const getRandom = createRandom(seed);
    const faults: Fault[] = ['lostRequest', 'lostAnswer', 'lateDelivery', 'droppedSocket'];
    const randomSpy = jest.spyOn(Math, 'random').mockImplementation(getRandom);
    harness.network.getFault = () => faults[Math.floor(getRandom() * 7)] ?? 'none';
    const bodies = Array.from({ length: 200 }, (_, index) => `Message ${index}`);

    for (const body of bodies) {
      await app.outbox.enqueue(THREAD_ID, { body });
      await advanceTime(getRandom() * 8_000);
      if (getRandom() < 0.1) restartApp();
      onlineManager.setOnline(getRandom() > 0.15);
    }
    harness.network.getFault = () => 'none';
    onlineManager.setOnline(true);
    restartApp();
    await advanceTime(10 * MINUTE_MS);
    randomSpy.mockRestore();

    expect([listBodies(), app.getStates()]).toEqual([bodies, []]);
    expect(harness.attempts).toContain('rest');
  },
);
