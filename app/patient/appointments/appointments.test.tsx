import { QueryClientProvider } from '@tanstack/react-query';
import { screen, within } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { createQueryClient } from '@/services/api/queryClient';
import { pageOf, stubApi } from '@/tests/api';
import { createAppointment } from '@/tests/appointments';
import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';
import { pressButton } from '@/tests/interactions';
import { renderScreen, renderWithProviders } from '@/tests/render';
import type { AppointmentView } from '@/types/generated';
import {
  listAppointmentsInfiniteQueryKey,
  listAppointmentsQueryKey,
} from '@/types/generated/@tanstack/react-query.gen';

import { AppointmentDetailScreen } from './AppointmentDetailScreen';
import { AppointmentsScreen } from './AppointmentsScreen';
import { VisitReviewScreen } from './VisitReviewScreen';

const PATH = '/appointments/appointment-1';
const params = { appointmentId: 'appointment-1' };

function stubAppointment(overrides?: Partial<AppointmentView>) {
  return stubApi({ [`GET ${PATH}`]: createAppointment(overrides) });
}

test('the list shows the time at the centre and the status', async () => {
  stubApi({ 'GET /appointments': pageOf([createAppointment()]) });

  renderWithProviders(<AppointmentsScreen />);

  const card = within(await screen.findByRole('button', { name: /Zirconia crown/ }));
  expect(card.getByText('Thu 10:30 · Boğaz Dental')).toBeOnTheScreen();
  expect(card.getByText('Confirmed')).toBeOnTheScreen();
});

test('an unanswered appointment says that the centre did not reply', async () => {
  stubAppointment({ status: 'declined', closureCause: 'unanswered', allowedActions: [] });

  renderScreen(AppointmentDetailScreen, params);

  expect(await screen.findByText('The centre didn’t reply')).toBeOnTheScreen();
});

test('denied calendar access shows a toast and writes nothing', async () => {
  stubAppointment();
  const deviceServices = createFakeDeviceServices({ permissions: { calendar: 'denied' } });
  renderScreen(AppointmentDetailScreen, params, { deviceServices });

  await pressButton('Add to calendar');

  expect(await screen.findByText(/can’t access your calendar/)).toBeOnTheScreen();
  expect(deviceServices.controls.getState().calendarEvents).toEqual([]);
});

test('directions lead to the coordinates of the centre', async () => {
  stubAppointment();
  const { deviceServices } = renderScreen(AppointmentDetailScreen, params);

  await pressButton('Directions');

  expect(deviceServices.controls.getState().openedLinks[0]).toContain('40.98,29.04');
});

test('cancelling asks first', async () => {
  const requests = stubAppointment();
  renderScreen(AppointmentDetailScreen, params);

  await pressButton('Cancel appointment');

  expect(await screen.findByText('Cancel this appointment?')).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).not.toContain(`POST ${PATH}/cancel`);
});

test('a visit that has started offers no change', async () => {
  stubAppointment({ allowedActions: [] });

  renderScreen(AppointmentDetailScreen, params);

  await screen.findByText('Zirconia crown');
  expect(screen.queryByRole('button', { name: /Cancel|Reschedule/ })).toBeNull();
});

test('a review needs a rating', async () => {
  stubAppointment({ status: 'completed', allowedActions: ['review'] });
  renderScreen(VisitReviewScreen, params);

  await pressButton('Submit review');

  expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
});

test('an appointment opens from the paged list, beside a cached single page', () => {
  const page = pageOf([createAppointment()]);
  const queryClient = createQueryClient(jest.fn());
  queryClient.setQueryData(listAppointmentsQueryKey(), page);
  queryClient.setQueryData(listAppointmentsInfiniteQueryKey(), { pages: [page], pageParams: [{}] });
  const wrapper = ({ children }: PropsWithChildren) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );

  renderScreen(AppointmentDetailScreen, params, { wrapper });

  expect(screen.getByText('Zirconia crown')).toBeOnTheScreen();
});
