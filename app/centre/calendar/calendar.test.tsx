import { screen, waitFor } from '@testing-library/react-native';

import { errorResponse, pageOf, stubApi, type StubRequest } from '@/tests/api';
import { createAppointment } from '@/tests/appointments';
import { pressButton } from '@/tests/interactions';
import { renderScreen, renderWithProviders } from '@/tests/render';
import { createStaff } from '@/tests/users';

import { CalendarScreen } from './CalendarScreen';
import { CentreAppointmentScreen } from './CentreAppointmentScreen';

const PATH = '/appointments/appointment-1';
const requested = createAppointment({
  status: 'requested',
  allowedActions: ['confirm', 'decline'],
});

let requests: StubRequest[];

const renderCalendar = () => renderWithProviders(<CalendarScreen />, { user: createStaff() });

beforeEach(() => {
  requests = stubApi({
    'GET /calendar/week': { today: '2027-01-14', days: [] },
    'GET /calendar/day': ({ query }: StubRequest) =>
      pageOf(query.date === '2027-01-14' ? [requested] : []),
  });
});

test('opens on the current date of the centre', async () => {
  renderCalendar();

  expect(await screen.findByRole('radio', { name: /Thursday 14 January/ })).toBeChecked();
});

test('requests the day without waiting for the week', async () => {
  stubApi({ 'GET /calendar/week': () => new Promise(() => undefined) });
  renderCalendar();

  await waitFor(() => expect(requests.map(({ route }) => route)).toContain('GET /calendar/day'));
});

test('the next week shows the same weekday', async () => {
  renderCalendar();

  await pressButton('Next week');

  expect(await screen.findByText('Nothing booked')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Thursday 21 January/ })).toBeChecked();
});

test('declining needs a reason', async () => {
  renderCalendar();
  await pressButton('Decline');

  await pressButton('Decline request');

  expect(await screen.findByText('Tell the patient why.')).toBeOnTheScreen();
});

test('a suggested reason is sent with the decline', async () => {
  stubApi({ [`POST ${PATH}/decline`]: createAppointment({ status: 'declined' }) });
  renderCalendar();
  await pressButton('Decline');
  await pressButton('The specialist is away');

  await pressButton('Decline request');

  await screen.findByText('Request declined');
  const decline = requests.find(({ route }) => route === `POST ${PATH}/decline`);
  expect(decline?.body).toEqual({ reason: 'The specialist is away' });
});

test('a confirmation that loses its slot says so', async () => {
  stubApi({ [`POST ${PATH}/confirm`]: errorResponse(409, 'slot_taken') });
  renderCalendar();

  await pressButton('Confirm');

  expect(await screen.findByText('That time is no longer free.')).toBeOnTheScreen();
});

test('an appointment offers only its allowed actions', async () => {
  stubApi({ [`GET ${PATH}`]: createAppointment({ allowedActions: ['complete', 'mark_no_show'] }) });

  renderScreen(CentreAppointmentScreen, { appointmentId: requested.id }, { user: createStaff() });

  expect(await screen.findByRole('button', { name: 'No-show' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel appointment' })).toBeNull();
});
