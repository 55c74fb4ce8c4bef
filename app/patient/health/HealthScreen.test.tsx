import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { errorResponse, pageOf, stubApi } from '@/tests/api';
import { createMedication, createWaterLog, stubHealthApi } from '@/tests/health';
import { createHealthOptions, type HealthSetup } from '@/tests/healthScreens';
import { fillField, flushEffects, pressButton, pressControl } from '@/tests/interactions';
import { renderWithProviders } from '@/tests/render';
import { setUpTimeZones } from '@/tests/timeZones';

import { HealthScreen } from './HealthScreen';

const setTimeZone = setUpTimeZones();

async function renderHealth(setup?: HealthSetup) {
  const result = renderWithProviders(<HealthScreen />, await createHealthOptions(setup));
  await screen.findByText('Water today');
  await flushEffects();
  return { ...result, getReminders: () => result.deviceServices.controls.getState().reminders };
}

async function returnToForeground() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await flushEffects();
}

beforeEach(() => {
  jest.setSystemTime(new Date('2027-02-01T10:00:00'));
});

describe('water', () => {
  test('the total starts again at local midnight while the app is open', async () => {
    jest.setSystemTime(new Date('2027-02-01T23:50:00'));
    await renderHealth();
    await pressButton('Add 500 ml');
    jest.setSystemTime(new Date('2027-02-02T00:29:00'));
    await flushEffects(60_000);
    await pressButton('Add 200 ml');
    expect(screen.getByLabelText('Today: 200 ml')).toBeOnTheScreen();
    expect(screen.getByLabelText('Yesterday: 500 ml')).toBeOnTheScreen();
  });

  test('a long press removes an entry, and Undo restores it', async () => {
    await renderHealth({ records: [createWaterLog()] });
    await pressButton('1 entry');
    fireEvent(screen.getByText('500 ml'), 'longPress');
    expect(await screen.findByText('0%')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByText('25%')).toBeOnTheScreen();
  });

  test.each([
    ['1.500', '75%'],
    ['2001', 'Enter a whole number from 1 to 2,000 ml.'],
    ['0,5', 'Enter a whole number from 1 to 2,000 ml.'],
  ])('the custom amount %s shows "%s"', async (text, expected) => {
    await renderHealth();
    await pressButton('Other amount');
    await fillField('Amount', text);
    await pressButton('Add');
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  test('omit the drug name by default', async () => {
    const { getReminders } = await renderHealth({ records: [createMedication()] });
    expect(getReminders().map(({ body }) => body)).toEqual([
      'Your 08:00 dose is due.',
      'Your 20:00 dose is due.',
    ]);
  });

  test('name the drug when the patient has asked for that', async () => {
    const { getReminders } = await renderHealth({
      records: [createMedication()],
      profile: { reminderDrugNamesEnabled: true },
    });
    expect(getReminders()[0]?.body).toBe('Amoxicillin 500 mg');
  });

  test('are not scheduled while their switch in Profile is off', async () => {
    const { getReminders } = await renderHealth({
      records: [createMedication()],
      profile: { medicationRemindersEnabled: false },
    });
    expect(getReminders()).toEqual([]);
    expect(screen.getByText('Reminders off')).toBeOnTheScreen();
  });

  test('a denied permission links to the settings', async () => {
    const { deviceServices } = await renderHealth({
      records: [createMedication()],
      permission: 'denied',
    });
    await pressButton('Open settings');
    expect(deviceServices.controls.getState().openedLinks).toEqual(['app-settings:']);
  });

  test('are scheduled on return from allowing them in the settings', async () => {
    const { deviceServices, getReminders } = await renderHealth({
      records: [createMedication()],
      permission: 'denied',
    });
    deviceServices.controls.setState({ permissions: { notifications: 'granted' } });
    await returnToForeground();
    await waitFor(() => expect(getReminders()).toHaveLength(2));
  });

  test('a truncated plan is refilled on foreground', async () => {
    const { getReminders } = await renderHealth({
      records: [createMedication({ endDate: '2027-03-12' })],
    });
    expect(getReminders().at(-1)?.body).toMatch(/keep getting reminders/);
    jest.setSystemTime(new Date('2027-02-21T00:00:00'));
    await returnToForeground();
    expect(getReminders().map(({ hasDoseActions }) => hasDoseActions)).toEqual(
      Array(40).fill(true),
    );
  });

  test('follow the local time after a change of time zone', async () => {
    setTimeZone('Europe/London');
    const records = [
      createMedication({ times: ['08:00'], endDate: '2027-02-02', startDate: '2027-02-02' }),
    ];
    const { getReminders } = await renderHealth({ records });
    setTimeZone('Europe/Istanbul');
    await returnToForeground();
    expect(getReminders().map(({ trigger }) => trigger)).toEqual([
      { type: 'date', timestamp: Date.parse('2027-02-02T05:00:00Z') },
    ]);
  });

  test('a confirmed appointment is announced the day before', async () => {
    const appointment = {
      id: 'visit',
      status: 'confirmed',
      startsAt: '2027-02-05T07:30:00Z',
      localTime: '10:30',
    };
    stubApi({ 'GET /appointments': pageOf([appointment]) });
    const { getReminders } = await renderHealth();
    await waitFor(() =>
      expect(getReminders()).toMatchObject([
        {
          title: 'Appointment tomorrow',
          trigger: { timestamp: Date.parse('2027-02-04T07:30:00Z') },
        },
      ]),
    );
  });
});

describe('doses', () => {
  test('a dose is marked from the card', async () => {
    await renderHealth({ records: [createMedication()] });
    await pressButton('Amoxicillin, Today 08:00: Not marked');
    await pressControl('radio', 'Skipped');
    expect(screen.getByLabelText('Amoxicillin, Today 08:00: Skipped')).toBeOnTheScreen();
  });

  test("a reminder's Taken button marks every medication that is due", async () => {
    const records = [createMedication(), createMedication({ name: 'Zinc' })];
    const { deviceServices, getReminders } = await renderHealth({ records });
    const deliveredAt = new Date('2027-02-01T08:00:00');
    deviceServices.controls.respondToNotification({
      action: 'taken',
      data: getReminders()[0]!.data,
      deliveredAt,
    });
    await flushEffects();
    expect(screen.getAllByLabelText(/Today 08:00: Taken/)).toHaveLength(2);
  });
});

describe('sync', () => {
  test('sends nothing without consent', async () => {
    const requests = stubApi({});
    await renderHealth({ profile: { consentAt: null } });
    await pressButton('Add 200 ml');
    expect(requests.filter(({ route }) => route.includes('health-records'))).toEqual([]);
    expect(screen.getByText('10%')).toBeOnTheScreen();
  });

  test('shows a record that the server rejected', async () => {
    stubHealthApi(() => false);
    await renderHealth({ records: [createWaterLog()] });
    await pressButton('Review');
    expect(screen.getByText('Water, 500 ml')).toBeOnTheScreen();
  });

  test('a failed first fetch does not look like an empty list', async () => {
    stubApi({ 'GET /health-records': errorResponse(500, 'internal_error') });
    await renderHealth();
    expect(await screen.findByText(/couldn’t fetch medications/)).toBeOnTheScreen();
    expect(screen.queryByText('No medications yet')).toBeNull();
  });
});
