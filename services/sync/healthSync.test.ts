import { errorResponse, stubApi } from '@/tests/api';
import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';
import { createMedication, createWaterLog, stubHealthApi } from '@/tests/health';
import type { HealthRecordEdit } from '@/types/health';

import { applyEdits, createTombstone, getRecordsInState, getRecordsOfKind } from './healthData';
import { createHealthStore } from './healthStore';
import { syncHealthRecords } from './healthSync';

function createPhone(storage = createFakeDeviceServices().keyValueStorage) {
  const store = createHealthStore(storage);
  return {
    storage,
    store,
    getData: () => store.getState().data,
    save: (...edits: HealthRecordEdit[]) =>
      store.getState().update((data) => applyEdits(data, edits)),
    async sync() {
      await store.getState().load();
      await syncHealthRecords(store);
    },
  };
}

async function createPhonesSharing(record: HealthRecordEdit) {
  stubHealthApi();
  const [first, second] = [createPhone(), createPhone()];
  await first.save(record);
  const syncBoth = async () => {
    for (const phone of [first, second, first]) await phone.sync();
  };
  await syncBoth();
  return { first, second, syncBoth };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-01T09:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('store', () => {
  test('an edit made before loading keeps the stored records', async () => {
    const phone = createPhone();
    await phone.save(createWaterLog());
    const restarted = createPhone(phone.storage);
    await restarted.save(createWaterLog());
    expect(getRecordsInState(restarted.getData(), 'pending')).toHaveLength(2);
  });

  test('data of a later format version is not overwritten', async () => {
    const phone = createPhone();
    await phone.storage.setItem('health', '{"version":2}');
    await phone.save(createWaterLog());
    expect(phone.store.getState().loadStatus).toBe('failed');
    expect(await phone.storage.getItem('health')).toBe('{"version":2}');
  });

  test('a failed write is reported and keeps the record in memory', async () => {
    const phone = createPhone();
    jest.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await phone.save(createWaterLog());
    expect(phone.store.getState().hasWriteFailed).toBe(true);
    expect(getRecordsInState(phone.getData(), 'pending')).toHaveLength(1);
  });
});

describe('two phones', () => {
  test('the later offline edit wins on both', async () => {
    const medication = createMedication();
    const { first, second, syncBoth } = await createPhonesSharing(medication);
    jest.advanceTimersByTime(1000);
    await second.save({ ...medication, dose: 'earlier' });
    jest.advanceTimersByTime(1000);
    await first.save({ ...medication, dose: 'later' });
    await syncBoth();
    expect(second.getData()).toEqual(first.getData());
    expect(getRecordsOfKind(second.getData(), 'medication')).toMatchObject([{ dose: 'later' }]);
  });

  test('edits in the same millisecond converge', async () => {
    const medication = createMedication();
    const { first, second, syncBoth } = await createPhonesSharing(medication);
    await first.save({ ...medication, dose: 'first' });
    await second.save({ ...medication, dose: 'second' });
    await syncBoth();
    expect(second.getData()).toEqual(first.getData());
  });

  test('a phone with a slow clock can still delete a record', async () => {
    const waterLog = createWaterLog();
    const { first, second, syncBoth } = await createPhonesSharing(waterLog);
    jest.setSystemTime(new Date('2027-01-20T09:00:00Z'));
    await second.save(createTombstone(waterLog));
    await syncBoth();
    expect(getRecordsOfKind(first.getData(), 'water_log')).toEqual([]);
  });

  test('more records than fit one batch or page all arrive', async () => {
    const { first, second, syncBoth } = await createPhonesSharing(createMedication());
    await first.save(...Array.from({ length: 250 }, () => createWaterLog()));
    await syncBoth();
    expect(getRecordsOfKind(second.getData(), 'water_log')).toHaveLength(250);
  });
});

test('a rejected record does not block those behind it', async () => {
  const invalid = createWaterLog({ amountMl: 0 });
  const changes = stubHealthApi(({ id }) => id !== invalid.id);
  const phone = createPhone();
  await phone.save(createWaterLog(), invalid, createWaterLog(), createWaterLog());
  await phone.sync();
  expect(changes.size).toBe(3);
  expect(getRecordsInState(phone.getData(), 'rejected')).toMatchObject([{ id: invalid.id }]);
});

test('a record rejected for its timestamp is accepted once the clock is corrected', async () => {
  const changes = stubHealthApi(({ updatedAt }) => updatedAt < '2200');
  const medication = createMedication();
  const phone = createPhone();
  for (const now of ['2201-01-01', '2027-02-01']) {
    jest.setSystemTime(new Date(now));
    await phone.save(medication);
    await phone.sync();
  }
  expect(changes.size).toBe(1);
});

test('a server failure leaves the records pending', async () => {
  stubApi({ 'PUT /health-records': errorResponse(500, 'internal_error') });
  const phone = createPhone();
  await phone.save(createWaterLog());
  await expect(phone.sync()).rejects.toBeDefined();
  expect(getRecordsInState(phone.getData(), 'pending')).toHaveLength(1);
});

test('an edit made during a push is sent too', async () => {
  const medication = createMedication();
  const changes = stubHealthApi();
  const phone = createPhone();
  await phone.save(medication);
  const syncing = syncHealthRecords(phone.store);
  await phone.save({ ...medication, dose: 'edited' });
  await syncing;
  expect(changes.get(medication.id)?.record).toMatchObject({ dose: 'edited' });
});

test('an old log leaves the phone only once the server has it', async () => {
  const [synced, rejected] = [1, 2].map(() => createWaterLog({ localDate: '2026-01-01' }));
  stubHealthApi(({ id }) => id === synced!.id);
  const phone = createPhone();
  await phone.save(synced!, rejected!);
  await phone.sync();
  expect(Object.keys(phone.getData().entries)).toEqual([rejected!.id]);
});
