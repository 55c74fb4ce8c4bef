import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser } from '@/context/AccountContext';
import { useHealthStore } from '@/context/HealthStoreContext';
import { createTombstone, getRecordsInState } from '@/services/sync/healthData';
import { syncHealthRecords } from '@/services/sync/healthSync';
import type { HealthRecord } from '@/types/health';

import { useReportUnsyncedRecords } from './useUnsyncedRecords';
import { useHealthState, useSaveHealthRecords } from './useHealthRecords';

const RETRY_INTERVAL_MS = 30_000;

/** Sync runs as a query, which supplies its foreground and reconnect triggers and its status. */
export function useHealthSyncQuery(): UseQueryResult<null> {
  const store = useHealthStore();
  const hasConsent = useCurrentUser().consentAt !== null;
  const isLoaded = useHealthState(({ loadStatus }) => loadStatus === 'loaded');
  return useQuery({
    queryKey: ['healthSync'],
    queryFn: ({ signal }) => syncHealthRecords(store, signal).then(() => null),
    enabled: hasConsent && isLoaded,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.status === 'error' ? RETRY_INTERVAL_MS : false),
    meta: { persist: false },
  });
}

/** Syncs after each edit, and tells sign-out whether records exist only on this phone. */
export function useHealthSync(): void {
  const { refetch, isEnabled } = useHealthSyncQuery();
  const pendingRecords = useHealthState(({ data }) => getRecordsInState(data, 'pending'));
  const hasUnsyncedRecords = useHealthState(({ data }) =>
    Object.values(data.entries).some(({ syncState }) => syncState !== 'synced'),
  );
  useReportUnsyncedRecords(hasUnsyncedRecords);

  useEffect(() => {
    // A sync in progress sends the new records before it ends.
    if (isEnabled && pendingRecords.length > 0) void refetch({ cancelRefetch: false });
  }, [isEnabled, pendingRecords, refetch]);
}

interface RejectedRecords {
  records: HealthRecord[];
  retryAll: () => void;
  deleteRecord: (record: HealthRecord) => void;
}

export function useRejectedRecords(): RejectedRecords {
  const records = useHealthState(({ data }) => getRecordsInState(data, 'rejected'));
  const saveRecords = useSaveHealthRecords();
  return {
    records,
    retryAll: () => saveRecords(...records),
    deleteRecord: (record) => saveRecords(createTombstone(record)),
  };
}
