import { screen, waitFor } from '@testing-library/react-native';

import { useConsentSheet } from '@/context/consentSheetStore';
import { errorResponse, getSentBodies, stubApi } from '@/tests/api';
import { createAppointment } from '@/tests/appointments';
import { fillField, pressButton, pressControl } from '@/tests/interactions';
import { renderScreen } from '@/tests/render';
import { createPatient } from '@/tests/users';
import type { BookingOptions, SlotCalendar } from '@/types/generated';

import { BookingScreen } from './BookingScreen';

const NOTE_LABEL = 'Note for the centre (optional)';
const options: BookingOptions = {
  centreName: 'Boğaz Dental',
  centreCity: 'İstanbul',
  centreAddress: 'Bağdat Caddesi 120',
  offer: null,
  services: [
    {
      id: 'service-1',
      areaId: 'dental',
      name: 'Zirconia crown',
      durationMin: 60,
      priceMin: '9000.00',
      priceMax: '13000.00',
      currency: 'TRY',
    },
  ],
};
const slots: SlotCalendar = {
  days: [
    {
      localDate: '2027-01-16',
      isOpen: true,
      slots: [
        { startsAt: '2027-01-16T07:00:00Z', localTime: '10:00' },
        { startsAt: '2027-01-16T11:00:00Z', localTime: '14:00' },
      ],
    },
    { localDate: '2027-01-17', isOpen: false, slots: [] },
  ],
};

async function chooseTime(time: string) {
  await pressControl('radio', time);
  await pressButton('Continue');
}

beforeEach(() => {
  stubApi({
    'GET /centres/centre-1/booking-options': options,
    'GET /services/service-1/slots': slots,
    'POST /appointments': createAppointment({ status: 'requested' }),
  });
});

test('sends the chosen service, slot and note', async () => {
  renderScreen(BookingScreen, { centreId: 'centre-1' });

  await pressControl('radio', /Zirconia crown/);
  await pressButton('Continue');
  await chooseTime('14:00');
  await fillField(NOTE_LABEL, ' I am nervous ');
  await pressButton('Send request');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  expect(getSentBodies('POST /appointments')).toMatchObject([
    { serviceId: 'service-1', startsAt: '2027-01-16T11:00:00Z', note: 'I am nervous' },
  ]);
});

test('a slot taken meanwhile returns to the time step and keeps the note', async () => {
  stubApi({ 'POST /appointments': errorResponse(409, 'slot_taken') });
  renderScreen(BookingScreen, { centreId: 'centre-1', serviceId: 'service-1' });
  await chooseTime('10:00');
  await fillField(NOTE_LABEL, 'I am nervous');

  await pressButton('Send request');

  expect(await screen.findByText('That time is no longer free.')).toBeOnTheScreen();
  await chooseTime('14:00');
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('I am nervous');
});

test('a retry repeats the client id', async () => {
  stubApi({ 'POST /appointments': errorResponse(503, 'service_unavailable') });
  renderScreen(BookingScreen, { centreId: 'centre-1', serviceId: 'service-1' });
  await chooseTime('10:00');
  await pressButton('Send request');
  await screen.findByText(/unavailable for a moment/);
  stubApi({ 'POST /appointments': createAppointment({ status: 'requested' }) });

  await pressButton('Send request');

  await screen.findByText('Request sent');
  const [firstBody, secondBody] = getSentBodies('POST /appointments');
  expect(secondBody).toEqual(firstBody);
});

test('a note over 500 characters is refused beside the field', async () => {
  renderScreen(BookingScreen, { centreId: 'centre-1', serviceId: 'service-1' });
  await chooseTime('10:00');
  await fillField(NOTE_LABEL, 'a'.repeat(501));

  await pressButton('Send request');

  expect(await screen.findByText('A note can be up to 500 characters.')).toBeOnTheScreen();
});

test('picking another day clears the chosen time', async () => {
  renderScreen(BookingScreen, { centreId: 'centre-1', serviceId: 'service-1' });
  await pressControl('radio', '10:00');

  await pressControl('radio', 'Sunday 17 January, Closed');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('an archived service falls back to the service step', async () => {
  renderScreen(BookingScreen, { centreId: 'centre-1', serviceId: 'archived-service' });

  expect(await screen.findByText('What is the visit for?')).toBeOnTheScreen();
});

test('requests the slots of a preselected service without waiting for the options', async () => {
  const requests = stubApi({
    'GET /centres/centre-1/booking-options': () => new Promise(() => undefined),
  });
  renderScreen(BookingScreen, { centreId: 'centre-1', serviceId: 'service-1' });

  await waitFor(() =>
    expect(requests.map(({ route }) => route)).toContain('GET /services/service-1/slots'),
  );
});

test('a booking without consent stays on the phone, and asks for it', async () => {
  const user = createPatient({ consentAt: null });
  renderScreen(BookingScreen, { centreId: 'centre-1', serviceId: 'service-1' }, { user });
  await chooseTime('10:00');

  await pressButton('Send request');

  await waitFor(() => expect(useConsentSheet.getState().isOpen).toBe(true));
  expect(getSentBodies('POST /appointments')).toEqual([]);
});
