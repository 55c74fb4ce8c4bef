import { subDays } from 'date-fns/subDays';

import type { HealthRecordChange } from '@/types/generated';
import type { HealthData, HealthRecord, HealthRecordEdit, SyncState } from '@/types/health';
import { formatIsoDate } from '@/utils/dates';

/** Older logs are dropped from the phone once the server has them. */
const RETENTION_DAY_COUNT = 35;

export const EMPTY_HEALTH_DATA: HealthData = {
  entries: {},
  lastChangeNumber: 0,
  isDrugNameOfferPending: false,
};

export function getRecordsOfKind<Kind extends HealthRecord['kind']>(
  { entries }: HealthData,
  kind: Kind,
): Extract<HealthRecord, { kind: Kind }>[] {
  return Object.values(entries)
    .map(({ record }) => record)
    .filter((record): record is Extract<HealthRecord, { kind: Kind }> => record.kind === kind);
}

export function getRecordsInState({ entries }: HealthData, syncState: SyncState): HealthRecord[] {
  return Object.values(entries)
    .filter((entry) => entry.syncState === syncState)
    .map(({ record }) => record);
}

export function createTombstone({ id }: { id: string }): HealthRecordEdit {
  return { kind: 'tombstone', id };
}

/** An edit must outrank the version that it replaces, even if another phone's clock is ahead. */
function getEditTimestamp(previous: HealthData['entries'][string] | undefined): number {
  // A rejected version never reached the server, and its timestamp may be the reason.
  if (!previous || previous.syncState === 'rejected') return Date.now();
  return Math.max(Date.now(), Date.parse(previous.record.updatedAt) + 1);
}

export function applyEdits(data: HealthData, edits: HealthRecordEdit[]): HealthData {
  const entries = { ...data.entries };
  for (const edit of edits) {
    const updatedAt = new Date(getEditTimestamp(entries[edit.id])).toISOString();
    entries[edit.id] = { record: { ...edit, updatedAt }, syncState: 'pending' };
  }
  return { ...data, entries };
}

/** Leaves a record alone if it was edited after `records` were read. */
export function setSyncState(
  data: HealthData,
  records: HealthRecord[],
  syncState: SyncState,
): HealthData {
  const entries = { ...data.entries };
  for (const record of records) {
    if (entries[record.id]?.record === record) entries[record.id] = { record, syncState };
  }
  return { ...data, entries };
}

function isRetained(record: HealthRecord, oldestDate: string): boolean {
  if (record.kind === 'medication') return true;
  return (record.kind === 'tombstone' ? record.updatedAt : record.localDate) >= oldestDate;
}

/** As on the server, the later edit wins and a tie goes to the server's version. */
export function applyServerChanges(data: HealthData, changes: HealthRecordChange[]): HealthData {
  const entries = { ...data.entries };
  for (const { record } of changes) {
    const local = entries[record.id]?.record;
    if (!local || Date.parse(record.updatedAt) >= Date.parse(local.updatedAt)) {
      entries[record.id] = { record, syncState: 'synced' };
    }
  }
  const oldestDate = formatIsoDate(subDays(new Date(), RETENTION_DAY_COUNT));
  const retainedEntries = Object.entries(entries).filter(
    ([, { record, syncState }]) => syncState !== 'synced' || isRetained(record, oldestDate),
  );
  return {
    ...data,
    entries: Object.fromEntries(retainedEntries),
    lastChangeNumber: changes.at(-1)?.changeNumber ?? data.lastChangeNumber,
  };
}
