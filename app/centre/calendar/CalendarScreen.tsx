import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LargeHeader, QueryList, Screen, SegmentedControl } from '@/components/ui';
import { useAwaitingAppointmentCount, useAwaitingAppointments } from '@/hooks/useCentreCalendar';
import { useCurrentUser } from '@/hooks/useSession';

import { Schedule } from './Schedule';
import { StaffAppointmentCard } from './StaffAppointmentCard';

export function CalendarScreen() {
  const { t } = useTranslation('calendar');
  const { centreName } = useCurrentUser();
  const awaitingCount = useAwaitingAppointmentCount();
  const [segment, setSegment] = useState<'schedule' | 'awaiting'>('schedule');
  const header = (
    <LargeHeader title={t('title')} eyebrow={centreName ?? undefined}>
      <SegmentedControl
        options={[
          { value: 'schedule', label: t('schedule') },
          { value: 'awaiting', label: t('awaiting'), count: awaitingCount || undefined },
        ]}
        value={segment}
        onChange={setSegment}
      />
    </LargeHeader>
  );
  return (
    <Screen header={header}>
      {segment === 'schedule' ? (
        <Schedule />
      ) : (
        <AwaitingList onViewSchedule={() => setSegment('schedule')} />
      )}
    </Screen>
  );
}

function AwaitingList({ onViewSchedule }: { onViewSchedule: () => void }) {
  const { t } = useTranslation('calendar');
  const query = useAwaitingAppointments();
  return (
    <QueryList
      query={query}
      renderItem={(appointment) => <StaffAppointmentCard showDate appointment={appointment} />}
      empty={
        <EmptyState
          icon="calendar-outline"
          secondaryIcon="checkmark-circle"
          title={t('awaitingEmptyTitle')}
          message={t('awaitingEmptyMessage')}
          action={{ label: t('viewSchedule'), onPress: onViewSchedule }}
        />
      }
    />
  );
}
