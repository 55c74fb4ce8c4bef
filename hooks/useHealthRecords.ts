import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useHealthStore } from '@/context/HealthStoreContext';
import { applyEdits, getRecordsOfKind } from '@/services/sync/healthData';
import type { HealthState } from '@/services/sync/healthStore';
import type { HealthRecord, HealthRecordEdit } from '@/types/health';

/** The result keeps its identity while it is shallowly equal. */
export function useHealthState<Selection>(select: (state: HealthState) => Selection): Selection {
  return useStore(useHealthStore(), useShallow(select));
}

export function useHealthRecords<Kind extends HealthRecord['kind']>(
  kind: Kind,
): Extract<HealthRecord, { kind: Kind }>[] {
  return useHealthState(({ data }) => getRecordsOfKind(data, kind));
}

export function useSaveHealthRecords(): (...edits: HealthRecordEdit[]) => void {
  const { update } = useHealthStore().getState();
  return (...edits) => void update((data) => applyEdits(data, edits));
}
