import { useEffect } from 'react';
import { create } from 'zustand';

const useUnsyncedFeatureCount = create<number>(() => 0);

/** Makes sign-out warn while `hasUnsyncedRecords`. Call it from a component that stays mounted. */
export function useReportUnsyncedRecords(hasUnsyncedRecords: boolean): void {
  useEffect(() => {
    if (!hasUnsyncedRecords) return undefined;
    useUnsyncedFeatureCount.setState((count) => count + 1);
    return () => useUnsyncedFeatureCount.setState((count) => count - 1);
  }, [hasUnsyncedRecords]);
}

export function useHasUnsyncedRecords(): boolean {
  return useUnsyncedFeatureCount((count) => count > 0);
}
