import { useEffect } from 'react';

import { type AccountData, useAccountDataStore } from '@/context/accountDataStore';

/** Registers a feature's device data with sign-out. Call it from a component that stays mounted. */
export function useAccountData({ hasUnsyncedRecords, clear }: AccountData): void {
  useEffect(() => {
    const entry = { hasUnsyncedRecords, clear };
    useAccountDataStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
    return () =>
      useAccountDataStore.setState(({ entries }) => ({
        entries: entries.filter((other) => other !== entry),
      }));
  }, [hasUnsyncedRecords, clear]);
}

export function useHasUnsyncedRecords(): boolean {
  return useAccountDataStore(({ entries }) => entries.some((entry) => entry.hasUnsyncedRecords));
}
