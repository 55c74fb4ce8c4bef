import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDoseLog, createMedication, stubHealthApi } from '@/tests/health';
import { createHealthOptions } from '@/tests/healthScreens';
import { fillField, flushEffects, pressButton, pressControl } from '@/tests/interactions';
import { renderScreen } from '@/tests/render';

import { MedicationDetailScreen } from './MedicationDetailScreen';
import { MedicationEditorScreen } from './MedicationEditorScreen';

async function pickValue(fieldName: RegExp, value: string) {
  await pressButton(fieldName);
  fireEvent.changeText(screen.getByTestId('picker'), value);
  await flushEffects();
}

beforeEach(() => jest.setSystemTime(new Date('2027-02-01T10:00:00')));

describe('detail', () => {
  test('the history counts the due doses of the last 7 days', async () => {
    const medication = createMedication();
    const records = [
      medication,
      ...['2027-01-25', '2027-01-26'].map((localDate) => createDoseLog(medication, { localDate })),
    ];
    renderScreen(
      MedicationDetailScreen,
      { medicationId: medication.id },
      await createHealthOptions({ records }),
    );
    expect(await screen.findByText('1 of 13 taken')).toBeOnTheScreen();
  });

  test('deleting a medication cancels its reminders', async () => {
    const medication = createMedication();
    const options = await createHealthOptions({ records: [medication] });
    renderScreen(MedicationDetailScreen, { medicationId: medication.id }, options);
    await waitFor(() =>
      expect(options.deviceServices.controls.getState().reminders).toHaveLength(2),
    );
    await pressButton('Delete medication');
    await pressButton('Delete');
    expect(options.deviceServices.controls.getState().reminders).toEqual([]);
  });
});

describe('editor', () => {
  async function renderEditor(name: string) {
    const changes = stubHealthApi();
    renderScreen(MedicationEditorScreen, {}, await createHealthOptions());
    await fillField('Name', name);
    await flushEffects();
    return () => [...changes.values()].map(({ record }) => record);
  }

  test('a suggestion fills the name and its identifier', async () => {
    const getSyncedRecords = await renderEditor('AMOKSİSİL');
    await pressButton('Amoksisilin');
    await pressButton('Save');
    await waitFor(() =>
      expect(getSyncedRecords()).toMatchObject([{ name: 'Amoksisilin', rxcui: '723' }]),
    );
  });

  test('a blank name is refused', async () => {
    await renderEditor('  ');
    await pressButton('Save');
    expect(screen.getByText('Enter the medication’s name.')).toBeOnTheScreen();
  });

  test('a duplicate time is refused', async () => {
    const getSyncedRecords = await renderEditor('Zinc');
    await pressButton('Add a time');
    await pickValue(/^Time 2/, '08:00');
    await pressButton('Save');
    expect(screen.getByText('This time is already in the list.')).toBeOnTheScreen();
    expect(getSyncedRecords()).toEqual([]);
  });

  test('moving the start date past the end date is refused', async () => {
    await renderEditor('Zinc');
    await pressControl('switch', 'Ends on a date');
    await pickValue(/^Start date/, '2027-03-01');
    expect(screen.getByText('The end date can’t be before the start date.')).toBeOnTheScreen();
  });

  test('a seventh time cannot be added', async () => {
    await renderEditor('Zinc');
    for (let count = 1; count < 6; count += 1) await pressButton('Add a time');
    expect(screen.queryByRole('button', { name: 'Add a time' })).toBeNull();
  });
});
