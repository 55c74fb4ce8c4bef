import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DrugNameOffer } from '@/components/health/DrugNameOffer';
import { ExactAlarmNotice } from '@/components/health/ExactAlarmNotice';
import { MedicationCard } from '@/components/health/MedicationCard';
import { RejectedRecordsNotice, WriteFailureNotice } from '@/components/health/SyncNotices';
import { WaterCard } from '@/components/health/WaterCard';
import { RING_SIZE } from '@/components/health/WaterRing';
import {
  Card,
  EmptyState,
  LargeHeader,
  Notice,
  Row,
  Screen,
  ScrollContent,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  SkeletonList,
  Stack,
  Text,
} from '@/components/ui';
import { radius, sizes } from '@/constants/dimensions';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useHealthRecords, useHealthState } from '@/hooks/useHealthRecords';
import { useHealthSyncQuery } from '@/hooks/useHealthSync';
import { formatIsoDate } from '@/utils/dates';
import { sortMedications } from '@/utils/doses';

export function HealthScreen(): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const loadStatus = useHealthState((state) => state.loadStatus);
  const load = useHealthState((state) => state.load);
  const sync = useHealthSyncQuery();
  return (
    <Screen header={<LargeHeader title={t('title')} />} offlineMessage={t('offline')}>
      <ScrollContent onRefresh={sync.isEnabled ? sync.refetch : undefined}>
        {loadStatus === 'loading' && <WaterSkeleton />}
        {loadStatus === 'loaded' && <HealthContent />}
        {loadStatus === 'failed' && (
          <EmptyState
            icon="alert-circle-outline"
            tone="error"
            title={t('storage.loadFailedTitle')}
            message={t('storage.loadFailedMessage')}
            action={{ label: t('common:retry'), onPress: load }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function HealthContent(): ReactElement {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const now = useCurrentTime();
  const today = formatIsoDate(now);
  const medications = sortMedications(useHealthRecords('medication'), today);
  const openEditor = (): void => navigation.navigate('MedicationEditor', {});

  return (
    <>
      <WriteFailureNotice />
      <RejectedRecordsNotice />
      <WaterCard today={today} />
      <SectionHeader
        title={t('medications.title')}
        action={{
          icon: 'add',
          label: t('medications.add'),
          accessibilityLabel: t('medications.addMedication'),
          onPress: openEditor,
        }}
      />
      {medications.some(({ active }) => active) && <ExactAlarmNotice />}
      {medications.map((medication) => (
        <MedicationCard
          key={medication.id}
          medication={medication}
          now={now}
          onPress={() => navigation.navigate('MedicationDetail', { medicationId: medication.id })}
        />
      ))}
      {medications.length === 0 ? <NoMedications onAdd={openEditor} /> : <DrugNameOffer />}
      <Text variant="caption" color="muted" align="center">
        {t('disclaimer')}
      </Text>
    </>
  );
}

/** On a phone that has never synced, an empty list may only mean that the fetch has not ended. */
function NoMedications({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const sync = useHealthSyncQuery();
  const hasSynced =
    useHealthState(({ data }) => data.lastChangeNumber > 0) || sync.data !== undefined;
  if (!hasSynced && sync.isFetching) return <SkeletonList count={2} lineCount={1} />;
  if (!hasSynced && (sync.isError || sync.isPaused)) {
    const action = sync.isError ? { label: t('common:retry'), onPress: sync.refetch } : undefined;
    return <Notice tone="warning" message={t('medications.loadFailed')} action={action} />;
  }
  return (
    <Card>
      <EmptyState
        compact
        icon={{ community: 'pill' }}
        tone="violet"
        title={t('medications.emptyTitle')}
        message={t('medications.emptyMessage')}
        action={{ icon: 'add', label: t('medications.addFirst'), onPress: onAdd }}
      />
    </Card>
  );
}

function WaterSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Row gap="lg">
          <Skeleton width={RING_SIZE} height={RING_SIZE} borderRadius={radius.pill} />
          <Stack fill>
            <Skeleton width="50%" />
            <Skeleton height={sizes.touchTarget} />
          </Stack>
        </Row>
        <Skeleton height={RING_SIZE} />
      </Card>
    </SkeletonGroup>
  );
}
