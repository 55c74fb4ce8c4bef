import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  QueryFallback,
  QueryList,
  Row,
  ScrollContent,
  SkeletonList,
  Stack,
  Text,
} from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { maxFontScales } from '@/constants/typography';
import { useCalendarWeek, useDayAppointments, usePrefetchToday } from '@/hooks/useCentreCalendar';
import type { AppointmentView } from '@/types/generated';

import { StaffAppointmentCard } from './StaffAppointmentCard';
import { WeekStrip } from './WeekStrip';

/** Waits for the server's date: the device may be in another time zone than the centre. */
export function Schedule() {
  const currentWeek = useCalendarWeek();
  usePrefetchToday();
  if (currentWeek.data) return <DaySchedule today={currentWeek.data.today} />;
  return (
    <ScrollContent>
      <QueryFallback query={currentWeek} />
    </ScrollContent>
  );
}

function DaySchedule({ today }: { today: string }) {
  const { t } = useTranslation('calendar');
  const [pickedDate, setPickedDate] = useState<string>();
  const date = pickedDate ?? today;
  const query = useDayAppointments(date);
  return (
    <QueryList
      query={query}
      header={<WeekStrip today={today} selectedDate={date} onSelect={setPickedDate} />}
      renderItem={(appointment) => <ScheduleRow appointment={appointment} />}
      skeleton={<SkeletonList count={3} lineCount={1} />}
      empty={
        <EmptyState
          compact
          icon="calendar-clear-outline"
          title={t('dayEmptyTitle')}
          message={t('dayEmptyMessage')}
        />
      }
    />
  );
}

function ScheduleRow({ appointment }: { appointment: AppointmentView }) {
  const maxFontSizeMultiplier = maxFontScales.fixedContainer;
  return (
    <Row gap="xs" align="flex-start">
      <Stack gap={0} style={styles.timeColumn}>
        <Text variant="metadataStrong" maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {appointment.localTime}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {appointment.localEndTime}
        </Text>
      </Stack>
      <Stack fill>
        <StaffAppointmentCard appointment={appointment} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  timeColumn: { width: 46, paddingTop: spacing.lg },
});
