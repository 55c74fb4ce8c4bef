import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { errorResponse, pageOf, stubApi } from '@/tests/api';
import { pressButton } from '@/tests/interactions';
import { renderWithProviders } from '@/tests/render';
import { createPatient, createStaff } from '@/tests/users';
import type { NotificationKind } from '@/types/generated';

import { NotificationOverlay } from './NotificationOverlay';
import { NotificationsScreen } from './NotificationsScreen';

const texts = { title: 'New offer', body: 'A centre has answered.' };

function createPush(kind: NotificationKind = 'request_offered') {
  return {
    type: 'push.new',
    ...texts,
    link: { notificationId: 'n', kind, targetId: 'target' },
  } as const;
}

const notification = {
  id: 'n',
  ...texts,
  ...createPush().link,
  createdAt: '2027-03-01T09:00:00Z',
  readAt: null,
};

test.each([
  ['request_offered', createPatient(), { name: 'RequestDetail', params: { requestId: 'target' } }],
  ['request_received', createStaff(), { name: 'InboxRequest', params: { requestId: 'target' } }],
  ['thread_message', createStaff(), { name: 'Thread', params: { threadId: 'target' } }],
  [
    'appointment_confirmed',
    createPatient(),
    { name: 'AppointmentDetail', params: { appointmentId: 'target' } },
  ],
  ['centre_reviewed', createStaff(), { name: 'CentreReviews', params: { centreId: 'target' } }],
] as const)('the banner of %s opens its subject', async (kind, user, expectedRoute) => {
  const { emitEvent, onNavigate } = renderWithProviders(<NotificationOverlay />, { user });
  await emitEvent(createPush(kind));

  fireEvent.press(screen.getByText(texts.title));

  expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject(expectedRoute);
});

test('a push in the background becomes a system notification', async () => {
  const { emitEvent, deviceServices } = renderWithProviders(<NotificationOverlay />);
  const appState = Object.getOwnPropertyDescriptor(AppState, 'currentState') ?? {};
  Object.defineProperty(AppState, 'currentState', { value: 'background', configurable: true });

  await emitEvent(createPush());

  Object.defineProperty(AppState, 'currentState', appState);
  expect(deviceServices.controls.getState().presentedNotifications).toMatchObject([texts]);
});

test('opening a notification marks its subject as read', async () => {
  const requests = stubApi({ 'GET /notifications': pageOf([notification]) });
  renderWithProviders(<NotificationsScreen />);

  await pressButton(/^Unread, New offer/);

  await waitFor(() =>
    expect(requests.at(-1)).toMatchObject({
      route: 'POST /notifications/read',
      body: { targetId: 'target' },
    }),
  );
});

test('a failed load offers a retry instead of the empty state', async () => {
  stubApi({ 'GET /notifications': errorResponse(500, 'internal_error') });
  renderWithProviders(<NotificationsScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  stubApi({ 'GET /notifications': pageOf([notification]) });

  fireEvent.press(retryButton);

  expect(await screen.findByText(texts.title)).toBeOnTheScreen();
});

test('a loaded list stays visible offline', async () => {
  stubApi({ 'GET /notifications': pageOf([notification]) });
  const { deviceServices } = renderWithProviders(<NotificationsScreen />);
  await screen.findByText(texts.title);

  act(() => deviceServices.controls.setIsOnline(false));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText(texts.title)).toBeOnTheScreen();
});

test('a failed refresh keeps the list and says that it may be out of date', async () => {
  stubApi({ 'GET /notifications': pageOf([notification]) });
  const { queryClient } = renderWithProviders(<NotificationsScreen />);
  await screen.findByText(texts.title);
  stubApi({ 'GET /notifications': errorResponse(500, 'internal_error') });

  act(() => void queryClient.invalidateQueries());

  await screen.findByText(/may be out of date/);
  expect(screen.getByText(texts.title)).toBeOnTheScreen();
});
