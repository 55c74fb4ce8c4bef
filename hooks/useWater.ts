import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/context/DeviceServicesContext';
import { showToast } from '@/context/toast';
import { createTombstone } from '@/services/sync/healthData';
import type { WaterLogRecord } from '@/types/generated';
import type { HealthRecordEdit } from '@/types/health';
import { formatIsoDate } from '@/utils/dates';

import { useSaveHealthRecords } from './useHealthRecords';

interface WaterActions {
  addWater: (amountMl: number) => void;
  removeWater: (waterLog: WaterLogRecord) => void;
}

/** Each action shows a toast that can undo it. */
export function useWaterActions(): WaterActions {
  const { t } = useTranslation('health');
  const { createUuid } = useDeviceServices();
  const saveRecords = useSaveHealthRecords();

  function saveWithUndo(edit: HealthRecordEdit, inverse: HealthRecordEdit, message: string): void {
    saveRecords(edit);
    const action = { label: t('water.undo'), onPress: () => saveRecords(inverse) };
    showToast(message, { tone: 'success', action });
  }

  return {
    addWater(amountMl) {
      const now = new Date();
      const waterLog = {
        kind: 'water_log',
        id: createUuid(),
        amountMl,
        loggedAt: now.toISOString(),
        localDate: formatIsoDate(now),
      } as const;
      saveWithUndo(waterLog, createTombstone(waterLog), t('water.added', { amountMl }));
    },
    removeWater(waterLog) {
      const message = t('water.removed', { amountMl: waterLog.amountMl });
      saveWithUndo(createTombstone(waterLog), waterLog, message);
    },
  };
}
