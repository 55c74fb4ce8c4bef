import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentCard } from '@/components/appointments/AppointmentCard';
import {
  EmptyState,
  LargeHeader,
  QueryList,
  Screen,
  SegmentedControl,
  SkeletonList,
  Stack,
  Text,
} from '@/components/ui';
import { useAppointments } from '@/hooks/useAppointments';
import { useLanguage } from '@/hooks/useLanguage';
import type { AppointmentSegment, AppointmentView } from '@/types/generated';
import { formatMonthYear } from '@/utils/dates';

const SEGMENTS = ['upcoming', 'past'] as const;

export function AppointmentsScreen() {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const language = useLanguage();
  const [segment, setSegment] = useState<AppointmentSegment>('upcoming');
  const query = useAppointments(segment);

  function renderAppointment(appointment: AppointmentView, index: number, all: AppointmentView[]) {
    const previous = all[index - 1];
    const month = formatMonthYear(appointment.localDate, language);
    const startsMonth = !previous || formatMonthYear(previous.localDate, language) !== month;
    return (
      <Stack gap="sm">
        {startsMonth && (
          <Text role="heading" aria-level={2} variant="metadataStrong" color="muted">
            {month}
          </Text>
        )}
        <AppointmentCard
          appointment={appointment}
          onPress={() =>
            navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })
          }
        />
      </Stack>
    );
  }

  const header = (
    <LargeHeader title={t('title')}>
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`list.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
    </LargeHeader>
  );
  return (
    <Screen header={header}>
      <QueryList
        key={segment}
        query={query}
        renderItem={renderAppointment}
        skeleton={<SkeletonList lineCount={0} />}
        empty={
          <EmptyState
            icon="calendar-outline"
            secondaryIcon={segment === 'upcoming' ? 'time' : 'star'}
            title={t(`list.${segment}EmptyTitle`)}
            message={t(`list.${segment}EmptyMessage`)}
            action={{
              icon: 'search',
              label: t('list.findCentre'),
              onPress: () => navigation.navigate('CentreSearch', {}),
            }}
          />
        }
      />
    </Screen>
  );
}
