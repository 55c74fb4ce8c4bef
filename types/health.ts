import type { DoseLogRecord, HealthRecordChange, MedicationRecord } from './generated';

export type HealthRecord = HealthRecordChange['record'];

type WithoutUpdatedAt<Type> = Type extends unknown ? Omit<Type, 'updatedAt'> : never;

/** A record before the store stamps its edit time. */
export type HealthRecordEdit = WithoutUpdatedAt<HealthRecord>;

export type SyncState = 'pending' | 'synced' | 'rejected';

export interface HealthData {
  entries: Record<string, { record: HealthRecord; syncState: SyncState }>;
  /** The position in the server's change feed. */
  lastChangeNumber: number;
  isDrugNameOfferPending: boolean;
}

/** One medication at one local date (`yyyy-MM-dd`) and time (`HH:mm`). */
export interface Dose {
  medication: MedicationRecord;
  localDate: string;
  time: string;
  /** Null until the patient marks the dose. */
  status: DoseLogRecord['status'] | null;
}

export type MedicationDetails = Omit<MedicationRecord, 'id' | 'kind' | 'updatedAt'>;
