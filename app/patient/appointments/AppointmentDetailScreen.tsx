import { useTranslation } from 'react-i18next';

import { AppointmentSummary } from '@/components/appointments/AppointmentSummary';
import { AppointmentTimeline } from '@/components/appointments/AppointmentTimeline';
import { TitledCard } from '@/components/appointments/TitledCard';
import { LocationCard } from '@/components/centres/LocationCard';
import { BackHeader, QueryView, RatingStars, Screen, SkeletonList, Text } from '@/components/ui';
import { useAppointment } from '@/hooks/useAppointments';
import type { AppointmentView } from '@/types/generated';
import type { ScreenProps } from '@/types/navigation';
import { isActiveAppointment } from '@/utils/appointments';

import { CentreRow } from './CentreRow';
import { ChangeActions } from './ChangeActions';
import { renderMainAction } from './MainAction';

export function AppointmentDetailScreen({ route }: ScreenProps<'AppointmentDetail'>) {
  const { t } = useTranslation('appointments');
  const query = useAppointment(route.params.appointmentId);
  return (
    <Screen
      header={<BackHeader title={t('detailTitle')} />}
      footer={query.data && renderMainAction(query.data)}
    >
      <QueryView query={query} skeleton={<SkeletonList count={3} />}>
        {(appointment) => <AppointmentDetails appointment={appointment} />}
      </QueryView>
    </Screen>
  );
}

function AppointmentDetails({ appointment }: { appointment: AppointmentView }) {
  const { t } = useTranslation('appointments');
  const { note, reviewRating, reviewText } = appointment;
  const centre = {
    name: appointment.centreName,
    address: appointment.centreAddress,
    district: appointment.centreDistrict,
    city: appointment.centreCity,
    lat: appointment.centreLat,
    lng: appointment.centreLng,
  };
  return (
    <>
      <AppointmentSummary appointment={appointment} />
      <CentreRow appointment={appointment} />
      {reviewRating !== null && (
        <TitledCard title={t('details.ownReview')}>
          <RatingStars rating={reviewRating} size={20} />
          {reviewText ? <Text>{reviewText}</Text> : null}
        </TitledCard>
      )}
      {isActiveAppointment(appointment) && <LocationCard centre={centre} />}
      <ChangeActions appointment={appointment} />
      <AppointmentTimeline appointment={appointment} />
      {note ? (
        <TitledCard title={t('details.ownNote')}>
          <Text>{note}</Text>
        </TitledCard>
      ) : null}
    </>
  );
}
