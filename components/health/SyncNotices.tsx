import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, IconButton, ListRow, Notice, Text } from '@/components/ui';
import { useHealthState } from '@/hooks/useHealthRecords';
import { useRejectedRecords } from '@/hooks/useHealthSync';
import { useLanguage } from '@/hooks/useLanguage';
import type { HealthRecord } from '@/types/health';
import { formatDate } from '@/utils/dates';

function describeRecord(record: HealthRecord, t: TFunction<'health'>): string {
  switch (record.kind) {
    case 'water_log':
      return t('storage.waterLog', { amountMl: record.amountMl });
    case 'medication':
      return record.name;
    case 'dose_log':
      return t('storage.doseLog', { time: record.time });
    case 'tombstone':
      return t('storage.deletion');
  }
}

export function RejectedRecordsNotice(): ReactElement | null {
  const { t } = useTranslation(['health', 'common']);
  const language = useLanguage();
  const { records, retryAll, deleteRecord } = useRejectedRecords();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (records.length === 0) return null;

  function retryAndClose(): void {
    setIsSheetOpen(false);
    retryAll();
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={t('storage.rejected', { count: records.length })}
        action={{ label: t('storage.review'), onPress: () => setIsSheetOpen(true) }}
      />
      <BottomSheet
        visible={isSheetOpen}
        title={t('storage.rejectedTitle')}
        footer={<Button label={t('common:retry')} onPress={retryAndClose} />}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text color="secondary">{t('storage.rejectedMessage')}</Text>
        <View>
          {records.map((record) => (
            <ListRow
              key={record.id}
              title={describeRecord(record, t)}
              description={formatDate(record.updatedAt, language)}
              trailing={
                record.kind !== 'tombstone' && (
                  <IconButton
                    icon="trash-outline"
                    color="error"
                    label={t('storage.deleteRecord', { name: describeRecord(record, t) })}
                    onPress={() => deleteRecord(record)}
                  />
                )
              }
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

export function WriteFailureNotice(): ReactElement | null {
  const { t } = useTranslation(['health', 'common']);
  const hasWriteFailed = useHealthState((state) => state.hasWriteFailed);
  const update = useHealthState((state) => state.update);
  if (!hasWriteFailed) return null;
  const action = { label: t('common:retry'), onPress: () => void update((data) => data) };
  return <Notice tone="error" message={t('storage.writeFailed')} action={action} />;
}
