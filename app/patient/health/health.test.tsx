import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { errorResponse, pageOf, stubApi } from '@/tests/api';
import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';
import {
  createDoseLog,
  createMedication,
  createWaterLog,
  setUpTimeZones,
  storeHealthRecords,
  stubHealthApi,
} from '@/tests/health';
import { renderScreen, renderWithProviders } from '@/tests/render';
import { createPatient } from '@/tests/users';
import type { HealthRecord } from '@/types/health';
import type { PermissionStatus } from '@/types/permissions';
import type { User } from '@/types/session';

import { useHealthState } from '@/hooks/useHealthRecords';

import { HealthScope } from './HealthScope';
import { HealthScreen } from './HealthScreen';
import { MedicationDetailScreen } from './MedicationDetailScreen';
import { MedicationEditorScreen } from './MedicationEditorScreen';

const setTimeZone = setUpTimeZones();

function AfterLoad({ children }: PropsWithChildren) {
  return useHealthState(({ loadStatus }) => loadStatus === 'loaded') ? children : null;
}

/** In the app, the medication screens open from the loaded Health tab. */
function LoadedHealthScope({ children }: PropsWithChildren) {
  return (
    <HealthScope>
      <AfterLoad>{children}</AfterLoad>
    </HealthScope>
  );
}

interface Setup {
  records?: HealthRecord[];
  profile?: Partial<User>;
  permission?: PermissionStatus;
}

async function createOptions({ records = [], profile, permission = 'granted' }: Setup = {}) {
  const user = createPatient(profile);
  const deviceServices = createFakeDeviceServices({ permissions: { notifications: permission } });
  await storeHealthRecords(deviceServices, user.id, records);
  return { user, deviceServices, wrapper: LoadedHealthScope };
}

async function renderHealth(setup?: Setup) {
  const result = renderWithProviders(<HealthScreen />, await createOptions(setup));
  await screen.findByText('Water today');
  await flushEffects();
  return { ...result, getReminders: () => result.deviceServices.controls.getState().reminders };
}

const flushEffects = (elapsedMs = 0) => act(() => jest.advanceTimersByTimeAsync(elapsedMs));

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushEffects();
}

async function pickValue(fieldName: RegExp, value: string) {
  await press(fieldName);
  fireEvent.changeText(screen.getByTestId('picker'), value);
  await flushEffects();
}

async function returnToForeground() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await flushEffects();
}

beforeEach(() => {
  setTimeZone('Europe/Istanbul');
  jest.useFakeTimers({ now: new Date('2027-02-01T10:00:00') });
});
afterEach(() => jest.useRealTimers());

describe('water', () => {
  test('the total starts again at local midnight while the app is open', async () => {
    jest.setSystemTime(new Date('2027-02-01T23:50:00'));
    await renderHealth();
    await press('Add 500 ml');
    jest.setSystemTime(new Date('2027-02-02T00:29:00'));
    await flushEffects(60_000);
    await press('Add 200 ml');
    expect(screen.getByLabelText('Today: 200 ml')).toBeOnTheScreen();
    expect(screen.getByLabelText('Yesterday: 500 ml')).toBeOnTheScreen();
  });

  test('a long press removes an entry, and Undo restores it', async () => {
    await renderHealth({ records: [createWaterLog()] });
    await press('1 entry');
    fireEvent(screen.getByText('500 ml'), 'longPress');
    expect(await screen.findByText('0%')).toBeOnTheScreen();
    await press('Undo');
    expect(screen.getByText('25%')).toBeOnTheScreen();
  });

  test.each([
    ['1.500', '75%'],
    ['2001', 'Enter a whole number from 1 to 2,000 ml.'],
    ['0,5', 'Enter a whole number from 1 to 2,000 ml.'],
  ])('the custom amount %s shows "%s"', async (text, expected) => {
    await renderHealth();
    await press('Other amount');
    fireEvent.changeText(screen.getByLabelText('Amount'), text);
    await press('Add');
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
    await press('Open settings');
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
    await press('Amoxicillin, Today 08:00: Not marked');
    await press('Skipped', 'radio');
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

  test('the history counts the due doses of the last 7 days', async () => {
    const medication = createMedication();
    const records = [
      medication,
      ...['2027-01-25', '2027-01-26'].map((localDate) => createDoseLog(medication, { localDate })),
    ];
    renderScreen(
      MedicationDetailScreen,
      { medicationId: medication.id },
      await createOptions({ records }),
    );
    expect(await screen.findByText('1 of 13 taken')).toBeOnTheScreen();
  });

  test('deleting a medication cancels its reminders', async () => {
    const medication = createMedication();
    const options = await createOptions({ records: [medication] });
    renderScreen(MedicationDetailScreen, { medicationId: medication.id }, options);
    await waitFor(() =>
      expect(options.deviceServices.controls.getState().reminders).toHaveLength(2),
    );
    await press('Delete medication');
    await press('Delete');
    expect(options.deviceServices.controls.getState().reminders).toEqual([]);
  });
});

describe('editor', () => {
  async function renderEditor(name: string) {
    const changes = stubHealthApi();
    renderScreen(MedicationEditorScreen, {}, await createOptions());
    fireEvent.changeText(await screen.findByLabelText('Name'), name);
    await flushEffects();
    return () => [...changes.values()].map(({ record }) => record);
  }

  test('a suggestion fills the name and its identifier', async () => {
    const getSyncedRecords = await renderEditor('AMOKSİSİL');
    await press('Amoksisilin');
    await press('Save');
    await waitFor(() =>
      expect(getSyncedRecords()).toMatchObject([{ name: 'Amoksisilin', rxcui: '723' }]),
    );
  });

  test('a blank name is refused', async () => {
    await renderEditor('  ');
    await press('Save');
    expect(screen.getByText('Enter the medication’s name.')).toBeOnTheScreen();
  });

  test('a duplicate time is refused', async () => {
    const getSyncedRecords = await renderEditor('Zinc');
    await press('Add a time');
    await pickValue(/^Time 2/, '08:00');
    await press('Save');
    expect(screen.getByText('This time is already in the list.')).toBeOnTheScreen();
    expect(getSyncedRecords()).toEqual([]);
  });

  test('moving the start date past the end date is refused', async () => {
    await renderEditor('Zinc');
    await press('Ends on a date', 'switch');
    await pickValue(/^Start date/, '2027-03-01');
    expect(screen.getByText('The end date can’t be before the start date.')).toBeOnTheScreen();
  });

  test('a seventh time cannot be added', async () => {
    await renderEditor('Zinc');
    for (let count = 1; count < 6; count += 1) await press('Add a time');
    expect(screen.queryByRole('button', { name: 'Add a time' })).toBeNull();
  });
});

describe('sync', () => {
  test('sends nothing without consent', async () => {
    const requests = stubApi({});
    await renderHealth({ profile: { consentAt: null } });
    await press('Add 200 ml');
    expect(requests.filter(({ route }) => route.includes('health-records'))).toEqual([]);
    expect(screen.getByText('10%')).toBeOnTheScreen();
  });

  test('shows a record that the server rejected', async () => {
    stubHealthApi(() => false);
    await renderHealth({ records: [createWaterLog()] });
    await press('Review');
    expect(screen.getByText('Water, 500 ml')).toBeOnTheScreen();
  });

  test('a failed first fetch does not look like an empty list', async () => {
    stubApi({ 'GET /health-records': errorResponse(500, 'internal_error') });
    await renderHealth();
    expect(await screen.findByText(/couldn’t fetch medications/)).toBeOnTheScreen();
    expect(screen.queryByText('No medications yet')).toBeNull();
  });
});
