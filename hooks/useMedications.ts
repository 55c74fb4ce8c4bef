import { useCurrentUser } from '@/context/AccountContext';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useHealthStore } from '@/context/HealthStoreContext';
import { applyEdits, createTombstone, getRecordsOfKind } from '@/services/sync/healthData';
import type { MedicationRecord } from '@/types/generated';
import type { MedicationDetails } from '@/types/health';

import { useHealthRecords } from './useHealthRecords';
import { useNotificationPermission } from './useNotificationPermission';

export function useMedication(medicationId: string | undefined): MedicationRecord | undefined {
  return useHealthRecords('medication').find(({ id }) => id === medicationId);
}

interface MedicationActions {
  /** Creates a medication when `medicationId` is undefined. */
  saveMedication: (details: MedicationDetails, medicationId?: string) => void;
  deleteMedication: (medicationId: string) => void;
}

export function useMedicationActions(): MedicationActions {
  const { createUuid } = useDeviceServices();
  const { medicationRemindersEnabled } = useCurrentUser();
  const { update } = useHealthStore().getState();
  const permission = useNotificationPermission();

  return {
    saveMedication(details, id = createUuid()) {
      void update((data) => ({
        ...applyEdits(data, [{ ...details, kind: 'medication', id }]),
        isDrugNameOfferPending:
          data.isDrugNameOfferPending || getRecordsOfKind(data, 'medication').length === 0,
      }));
      const needsPermission = details.active && medicationRemindersEnabled;
      if (needsPermission && permission.status === 'undetermined') void permission.request();
    },
    deleteMedication: (id) =>
      void update((data) => {
        const doseLogs = getRecordsOfKind(data, 'dose_log').filter(
          (log) => log.medicationId === id,
        );
        return applyEdits(data, [{ id }, ...doseLogs].map(createTombstone));
      }),
  };
}
