import { useTranslation } from 'react-i18next';

import { AppointmentSummary } from '@/components/appointments/AppointmentSummary';
import { AppointmentTimeline } from '@/components/appointments/AppointmentTimeline';
import { TitledCard } from '@/components/appointments/TitledCard';
import {
  Avatar,
  BackHeader,
  IconButton,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  SkeletonList,
  Text,
} from '@/components/ui';
import { useAppointment } from '@/hooks/useAppointments';
import { useOpenThread } from '@/hooks/useOpenThread';
import type { AppointmentView } from '@/types/generated';
import type { ScreenProps } from '@/types/navigation';

import { DecisionButtons } from './DecisionButtons';

export function CentreAppointmentScreen({ route }: ScreenProps<'AppointmentDetail'>) {
  const { t } = useTranslation('appointments');
  const query = useAppointment(route.params.appointmentId);
  const footer = query.data?.allowedActions.length ? (
    <DecisionButtons appointment={query.data} />
  ) : null;
  return (
    <Screen header={<BackHeader title={t('detailTitle')} />} footer={footer}>
      <QueryView query={query} skeleton={<SkeletonList count={3} />}>
        {(appointment) => (
          <>
            <AppointmentSummary appointment={appointment} />
            <PatientContactRow appointment={appointment} />
            {appointment.note ? (
              <TitledCard title={t('details.patientNote')}>
                <Text>{appointment.note}</Text>
              </TitledCard>
            ) : null}
            <AppointmentTimeline appointment={appointment} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function PatientContactRow({ appointment }: { appointment: AppointmentView }) {
  const { t } = useTranslation(['calendar', 'inbox']);
  const { openThread, isPending } = useOpenThread();
  const { id, patientName, patientAge: age, patientCity } = appointment;
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={patientName} />}
        title={patientName}
        description={[age !== null && t('inbox:age', { age }), patientCity]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          <IconButton
            variant="tonal"
            icon="chatbubble-outline"
            label={t('messagePatient')}
            disabled={isPending}
            onPress={() => openThread({ appointmentId: id })}
          />
        }
      />
    </ListGroup>
  );
}
