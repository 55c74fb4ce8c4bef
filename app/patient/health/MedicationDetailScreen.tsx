import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DoseHistory } from '@/components/health/DoseHistory';
import { MedicationSummary } from '@/components/health/MedicationSummary';
import {
  BackHeader,
  Button,
  Card,
  ConfirmButton,
  EmptyState,
  IconText,
  Screen,
  ScrollContent,
} from '@/components/ui';
import { showToast } from '@/context/toast';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useMedication, useMedicationActions } from '@/hooks/useMedications';
import type { ScreenProps } from '@/types/navigation';
import { formatIsoDate } from '@/utils/dates';

export function MedicationDetailScreen({
  navigation,
  route,
}: ScreenProps<'MedicationDetail'>): ReactElement {
  const { t } = useTranslation('health');
  const { medicationId } = route.params;
  const medication = useMedication(medicationId);
  const { deleteMedication } = useMedicationActions();
  const now = useCurrentTime();
  const header = <BackHeader title={t('detail.title')} />;

  if (!medication) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="trash-outline"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
        />
      </Screen>
    );
  }

  function confirmDeletion(): void {
    navigation.goBack();
    deleteMedication(medicationId);
    showToast(t('detail.deleted'), { tone: 'success' });
  }

  const editButton = (
    <Button
      icon="create-outline"
      label={t('detail.edit')}
      onPress={() => navigation.navigate('MedicationEditor', { medicationId })}
    />
  );
  return (
    <Screen header={header} footer={editButton} offlineMessage={t('offline')}>
      <ScrollContent>
        <Card>
          <MedicationSummary medication={medication} today={formatIsoDate(now)} />
          <IconText icon="alarm-outline" color="secondary" text={medication.times.join(' · ')} />
        </Card>
        <DoseHistory medication={medication} now={now} />
        <ConfirmButton
          icon="trash-outline"
          label={t('detail.delete')}
          confirmation={{
            title: t('detail.deleteTitle', { name: medication.name }),
            message: t('detail.deleteMessage'),
            confirmLabel: t('detail.deleteConfirm'),
          }}
          onConfirm={confirmDeletion}
        />
      </ScrollContent>
    </Screen>
  );
}
