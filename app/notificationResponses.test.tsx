import { act, screen, waitFor } from '@testing-library/react-native';

import { pageOf, stubApi } from '@/tests/api';
import { startApp } from '@/tests/app';
import { createAppointment } from '@/tests/appointments';
import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';
import { createMedication, storeHealthRecords } from '@/tests/health';
import { createThread, createThreadMessage } from '@/tests/messages';
import { createPatient } from '@/tests/users';
import type { NotificationResponse } from '@/types/localNotifications';

jest.mock('@/services/realtime/socketTransport', () => ({
  openSocket: () => ({ send: jest.fn(), close: jest.fn() }),
}));

const WEEK_MS = 7 * 24 * 60 * 60_000;
const NOTE = 'Please call me first.';
const patient = createPatient();
const appointment = createAppointment({
  note: NOTE,
  startsAt: new Date(Date.now() + WEEK_MS).toISOString(),
});

function createResponse(
  data: NotificationResponse['data'],
  action: NotificationResponse['action'] = 'open',
): NotificationResponse {
  return { action, data, deliveredAt: new Date() };
}

/** As on a phone, only the listeners that subscribe in the tick of the first get `response`. */
async function launchWithResponse(response: NotificationResponse) {
  const deviceServices = createFakeDeviceServices({ permissions: { notifications: 'granted' } });
  let isAcknowledged = false;
  deviceServices.notificationScheduler.subscribeToResponses = (listener) => {
    if (!isAcknowledged) listener(response);
    void Promise.resolve().then(() => (isAcknowledged = true));
    return () => undefined;
  };
  await storeHealthRecords(deviceServices, patient.id, [createMedication({ times: ['00:00'] })]);
  await startApp(patient, deviceServices);
}

beforeEach(() => {
  stubApi({
    'GET /appointments': pageOf([appointment]),
    'GET /appointments/appointment-1': appointment,
    'GET /threads/thread-1': createThread(),
    'GET /threads/thread-1/messages': pageOf([createThreadMessage({ body: 'Hello, Elif.' })]),
  });
});

test('a press on the scheduled appointment reminder opens the appointment', async () => {
  const deviceServices = createFakeDeviceServices({ permissions: { notifications: 'granted' } });
  const { getState, respondToNotification } = deviceServices.controls;
  await startApp(patient, deviceServices);
  await waitFor(() => expect(getState().reminders).toHaveLength(1));

  await act(async () => respondToNotification(createResponse(getState().reminders[0]?.data ?? {})));

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

test('a cold start from an appointment reminder opens the appointment', async () => {
  await launchWithResponse(
    createResponse({ kind: 'appointment_reminder', targetId: appointment.id }),
  );

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

test('a cold start from a message notification opens the thread', async () => {
  await launchWithResponse(createResponse({ kind: 'thread_message', targetId: 'thread-1' }));

  expect(await screen.findByText('Hello, Elif.')).toBeOnTheScreen();
});

test('a cold start from a dose reminder opens Health', async () => {
  await launchWithResponse(createResponse({ kind: 'dose_reminder', time: '00:00' }));

  expect(await screen.findByRole('tab', { name: 'Health', selected: true })).toBeOnTheScreen();
});

test('a cold start from the Taken button records the dose', async () => {
  await launchWithResponse(createResponse({ kind: 'dose_reminder', time: '00:00' }, 'taken'));

  expect(await screen.findByRole('button', { name: /00:00.*taken/i })).toBeOnTheScreen();
});
