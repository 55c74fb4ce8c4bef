import { act, screen, waitFor } from '@testing-library/react-native';

import { useConsentSheet } from '@/context/consentSheetStore';
import { OutboxProvider } from '@/context/OutboxProvider';
import { errorResponse, pageOf, stubApi, type StubRequest } from '@/tests/api';
import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';
import { fillField, flushEffects, pressButton, pressControl } from '@/tests/interactions';
import { createThread, createThreadMessage } from '@/tests/messages';
import { renderScreen, renderWithProviders } from '@/tests/render';
import { createPatient } from '@/tests/users';
import type { AttachmentSummary } from '@/types/generated';

import { ThreadScreen } from './ThreadScreen';
import { ThreadsScreen } from './ThreadsScreen';

const MESSAGES = 'GET /threads/thread-1/messages';
const incoming = createThreadMessage();
const voice: AttachmentSummary = {
  id: 'voice-1',
  kind: 'audio',
  fileName: 'voice.m4a',
  mime: 'audio/mp4',
  sizeBytes: 1000,
  durationSec: 30,
};

async function renderThread(options: Parameters<typeof renderScreen>[2] = {}) {
  const controls = renderScreen<'Thread'>(
    ThreadScreen,
    { threadId: 'thread-1' },
    { wrapper: OutboxProvider, ...options },
  );
  await screen.findByText('Boğaz Dental');
  return controls;
}

let requests: StubRequest[];

beforeEach(() => {
  requests = stubApi({ 'GET /threads/thread-1': createThread(), [MESSAGES]: pageOf([incoming]) });
});

test('the list opens a thread', async () => {
  stubApi({ 'GET /threads': pageOf([createThread({ unreadCount: 2 })]) });
  const { onNavigate } = renderWithProviders(<ThreadsScreen />, { wrapper: OutboxProvider });

  await pressButton(/^Boğaz Dental, 2 unread messages, Could you send an X-ray/);

  expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({
    name: 'Thread',
    params: { threadId: 'thread-1' },
  });
});

test('opening a thread marks it read up to the newest incoming message', async () => {
  await renderThread();

  await waitFor(() =>
    expect(requests).toContainEqual(
      expect.objectContaining({
        route: 'POST /threads/thread-1/read',
        body: { messageId: incoming.id },
      }),
    ),
  );
});

test('a sent message shows before the server has answered', async () => {
  await renderThread();

  await fillField('Message', 'See you on Thursday');
  await pressButton('Send');

  expect(screen.getByText('See you on Thursday')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

test('a message that the server refuses gets the reason and a retry button', async () => {
  const { sentFrames, emitEvent } = await renderThread();
  await fillField('Message', 'Hello');
  await pressButton('Send');
  await waitFor(() => expect(sentFrames).toHaveLength(1));
  const { clientId } = sentFrames[0] as { clientId: string };

  await emitEvent({ type: 'error', clientId, code: 'thread_blocked', message: '' });

  expect(await screen.findByText('This conversation is blocked.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send again' })).toBeOnTheScreen();
});

test('a message over the limit is kept and cannot be sent', async () => {
  await renderThread();

  await fillField('Message', '🦷'.repeat(4002));

  expect(await screen.findByText('Your message is 2 characters too long.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('without consent, sending offers the consent sheet and keeps the text', async () => {
  await renderThread({ user: createPatient({ consentAt: null }) });

  await fillField('Message', 'Hello');
  await pressButton('Send');

  expect(useConsentSheet.getState().isOpen).toBe(true);
  expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
});

test('a draft is restored when the thread is opened again', async () => {
  const { deviceServices, unmount } = await renderThread();
  await fillField('Message', 'Half a thought');
  await flushEffects();
  unmount();

  await renderThread({ deviceServices });

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('the emergency banner stays after the message is sent', async () => {
  await renderThread();

  await fillField('Message', 'I have chest pain');
  await pressButton('Send');

  expect(await screen.findByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
});

test('a denied microphone is explained, with a link to the settings', async () => {
  const deviceServices = createFakeDeviceServices({ permissions: { microphone: 'denied' } });
  await renderThread({ deviceServices });

  await pressButton('Record a voice message');

  expect(await screen.findByText('The microphone is off')).toBeOnTheScreen();
  expect(screen.getByText('Open settings')).toBeOnTheScreen();
});

test('a recording that reaches 2 minutes waits to be sent or discarded', async () => {
  const deviceServices = createFakeDeviceServices({ recordingDurationSec: 130 });
  await renderThread({ deviceServices });

  await pressButton('Record a voice message');
  await screen.findByText('2-minute limit reached');
  await pressButton('Discard recording');

  expect(screen.queryByText('Waiting to send')).not.toBeOnTheScreen();
  expect(deviceServices.controls.temporaryFiles.size).toBe(0);
});

test('each playback of a voice message uses a new signed link', async () => {
  let linkCount = 0;
  stubApi({
    [MESSAGES]: pageOf([createThreadMessage({ body: null, attachment: voice })]),
    'GET /attachments/voice-1/link': () => ({ url: `/files/${++linkCount}` }),
  });
  const startPlayback = jest.mocked(
    (await renderThread()).deviceServices.audioPlayer.startPlayback,
  );

  await pressButton('Play voice message');
  await waitFor(() => expect(startPlayback).toHaveBeenCalled());
  act(() => startPlayback.mock.lastCall?.[1]({ state: 'finished', positionSec: 30 }));
  await pressButton('Play voice message');

  await waitFor(() =>
    expect(startPlayback.mock.calls.map(([url]) => url)).toEqual([
      'http://localhost/files/1',
      'http://localhost/files/2',
    ]),
  );
});

test('older messages load from the cursor', async () => {
  const older = pageOf([createThreadMessage({ body: 'From last year' })]);
  stubApi({
    [MESSAGES]: ({ query }: StubRequest) => (query.cursor ? older : pageOf([incoming], 'next')),
  });
  await renderThread();

  await pressButton('Load older messages');

  expect(await screen.findByText('From last year')).toBeOnTheScreen();
});

test('a thread that the user may no longer see shows no messages', async () => {
  const { queryClient } = await renderThread();
  await screen.findByText('Could you send an X-ray?');
  const notFound = errorResponse(404, 'not_found');
  stubApi({ 'GET /threads/thread-1': notFound, [MESSAGES]: notFound });

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByText('Could you send an X-ray?')).not.toBeOnTheScreen();
});

test('a message is reported with the chosen reason', async () => {
  stubApi({ 'POST /reports': null });
  await renderThread();
  await screen.findByText('Could you send an X-ray?');

  for (const name of ['Conversation options', 'Report a message', 'Report this message']) {
    await pressButton(name);
  }
  await pressControl('radio', 'Spam or advertising');
  await pressButton('Send report');

  await screen.findByText('Thank you for your report');
  expect(requests.at(-1)?.body).toEqual({
    targetKind: 'message',
    targetId: incoming.id,
    reason: 'spam',
    text: '',
  });
});

test('blocking replaces the composer with a way to unblock', async () => {
  stubApi({ 'PUT /threads/thread-1/block': createThread({ allowedActions: ['unblock'] }) });
  await renderThread();

  for (const name of ['Conversation options', 'Block conversation', 'Block'])
    await pressButton(name);

  expect(await screen.findByText('Unblock')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});
