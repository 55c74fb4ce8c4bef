import { randomUUID } from 'node:crypto';

import { EMPTY_HEALTH_DATA, applyEdits } from '@/services/sync/healthData';
import { createHealthStore } from '@/services/sync/healthStore';
import { createEncryptedStorage } from '@/services/storage/encryptedStorage';
import type { DeviceServices } from '@/types/device';
import type {
  DoseLogRecord,
  HealthRecordBatch,
  HealthRecordChange,
  MedicationRecord,
  WaterLogRecord,
} from '@/types/generated';
import type { HealthRecord } from '@/types/health';

import { errorResponse, pageOf, stubApi } from './api';

const UPDATED_AT = '2027-01-01T00:00:00.000Z';

export function createMedication(overrides: Partial<MedicationRecord> = {}): MedicationRecord {
  return {
    kind: 'medication',
    id: randomUUID(),
    updatedAt: UPDATED_AT,
    name: 'Amoxicillin',
    rxcui: null,
    dose: '500 mg',
    times: ['08:00', '20:00'],
    startDate: '2020-01-01',
    endDate: null,
    active: true,
    ...overrides,
  };
}

export function createWaterLog(overrides: Partial<WaterLogRecord> = {}): WaterLogRecord {
  return {
    kind: 'water_log',
    id: randomUUID(),
    updatedAt: UPDATED_AT,
    amountMl: 500,
    loggedAt: '2027-02-01T06:00:00.000Z',
    localDate: '2027-02-01',
    ...overrides,
  };
}

export function createDoseLog(
  medication: MedicationRecord,
  overrides: Partial<DoseLogRecord> = {},
): DoseLogRecord {
  return {
    kind: 'dose_log',
    id: randomUUID(),
    updatedAt: UPDATED_AT,
    medicationId: medication.id,
    localDate: '2027-02-01',
    time: '08:00',
    status: 'taken',
    ...overrides,
  };
}

/** Puts unsynced records on the device before the app starts. */
export async function storeHealthRecords(
  deviceServices: DeviceServices,
  userId: string,
  records: HealthRecord[],
): Promise<void> {
  const storage = createEncryptedStorage(deviceServices).getAccountStorage(userId);
  await createHealthStore(storage)
    .getState()
    .update(() => applyEdits(EMPTY_HEALTH_DATA, records));
}

/** The sync endpoints in memory. Returns the stored changes by record id. */
export function stubHealthApi(isValid: (record: HealthRecord) => boolean = () => true) {
  const changes = new Map<string, HealthRecordChange>();
  let changeNumber = 0;
  stubApi({
    'PUT /health-records': ({ body }) => {
      const { records } = body as HealthRecordBatch;
      if (!records.every(isValid)) return errorResponse(422, 'invalid_input');
      for (const record of records) {
        if (record.updatedAt > (changes.get(record.id)?.record.updatedAt ?? '')) {
          changes.set(record.id, { record, changeNumber: (changeNumber += 1) });
        }
      }
      return null;
    },
    'GET /health-records': ({ query }) => {
      const items = [...changes.values()]
        .filter((change) => change.changeNumber > Number(query.after))
        .sort((a, b) => a.changeNumber - b.changeNumber);
      const limit = Number(query.limit);
      return pageOf(items.slice(0, limit), items.length > limit ? 'next' : null);
    },
  });
  return changes;
}
