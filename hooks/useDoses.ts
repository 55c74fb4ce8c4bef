import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useHealthStore } from '@/context/HealthStoreContext';
import { applyEdits, createTombstone, getRecordsOfKind } from '@/services/sync/healthData';
import type { Dose, HealthData } from '@/types/health';
import type { DoseAction } from '@/types/localNotifications';
import { findDoseLogs, getDoses } from '@/utils/doses';

interface DoseActions {
  /** A null `status` removes the mark. */
  markDose: (dose: Dose, status: Dose['status']) => void;
  /** Marks every dose at that date and time that has no mark yet. Resolves with their count. */
  markDueDoses: (localDate: string, time: string, status: DoseAction) => Promise<number>;
}

export function useDoseActions(): DoseActions {
  const { createUuid } = useDeviceServices();
  const store = useHealthStore();
  const { load, update } = store.getState();

  function applyMark(data: HealthData, dose: Dose, status: Dose['status']): HealthData {
    const logs = findDoseLogs(getRecordsOfKind(data, 'dose_log'), dose);
    if (status === null) return applyEdits(data, logs.map(createTombstone));
    const { medication, localDate, time } = dose;
    const id = logs.at(-1)?.id ?? createUuid();
    return applyEdits(data, [
      { kind: 'dose_log', id, medicationId: medication.id, localDate, time, status },
    ]);
  }

  return {
    markDose: (dose, status) => void update((data) => applyMark(data, dose, status)),
    async markDueDoses(localDate, time, status) {
      await load();
      const { data } = store.getState();
      const doseLogs = getRecordsOfKind(data, 'dose_log');
      const doses = getRecordsOfKind(data, 'medication')
        .flatMap((medication) => getDoses(medication, doseLogs, localDate))
        .filter((dose) => dose.time === time && dose.status === null);
      for (const dose of doses) await update((current) => applyMark(current, dose, status));
      return doses.length;
    },
  };
}
