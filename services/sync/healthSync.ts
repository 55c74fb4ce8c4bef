import { toApiError } from '@/services/api/errors';
import { listHealthChanges, upsertHealthRecords } from '@/types/generated';
import type { HealthRecord } from '@/types/health';

import { applyServerChanges, getRecordsInState, setSyncState } from './healthData';
import type { HealthStore } from './healthStore';

/** The server's limit for a batch and for a page. */
const BATCH_SIZE = 100;

function getPendingBatch(store: HealthStore): HealthRecord[] {
  return getRecordsInState(store.getState().data, 'pending').slice(0, BATCH_SIZE);
}

/** The server refuses a batch as a whole, so bisection isolates each invalid record. */
async function pushBatch(
  store: HealthStore,
  records: HealthRecord[],
  signal?: AbortSignal,
): Promise<void> {
  const { update } = store.getState();
  try {
    await upsertHealthRecords({ body: { records }, signal });
  } catch (error) {
    if (toApiError(error).status !== 422) throw error;
    if (records.length === 1) return update((data) => setSyncState(data, records, 'rejected'));
    const middleIndex = Math.ceil(records.length / 2);
    await pushBatch(store, records.slice(0, middleIndex), signal);
    return pushBatch(store, records.slice(middleIndex), signal);
  }
  await update((data) => setSyncState(data, records, 'synced'));
}

async function pullChanges(store: HealthStore, signal?: AbortSignal): Promise<void> {
  const query = { after: store.getState().data.lastChangeNumber, limit: BATCH_SIZE };
  const { data: page } = await listHealthChanges({ query, signal });
  if (page.items.length === 0) return;
  await store.getState().update((data) => applyServerChanges(data, page.items));
  if (page.nextCursor !== null) await pullChanges(store, signal);
}

/** Sends the pending records, then applies the changes of other phones. `store` must be loaded. */
export async function syncHealthRecords(store: HealthStore, signal?: AbortSignal): Promise<void> {
  do {
    for (let batch = getPendingBatch(store); batch.length > 0; batch = getPendingBatch(store)) {
      await pushBatch(store, batch, signal);
    }
    await pullChanges(store, signal);
  } while (getPendingBatch(store).length > 0);
}
