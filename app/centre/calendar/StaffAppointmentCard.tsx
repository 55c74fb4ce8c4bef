import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DateTile } from '@/components/appointments/DateTile';
import { AppointmentStatusBadge } from '@/components/appointments/AppointmentStatusBadge';
import { Badge, Card, IconText, Row, Stack, Text, Touchable } from '@/components/ui';
import { useCentreTimeText } from '@/hooks/useCentreTimeText';
import { useLanguage } from '@/hooks/useLanguage';
import type { AppointmentView } from '@/types/generated';
import { formatPattern } from '@/utils/dates';

import { DecisionButtons } from './DecisionButtons';

interface StaffAppointmentCardProps {
  appointment: AppointmentView;
  /** For the list of requests, which spans days and has one status. */
  showDate?: boolean;
}

export function StaffAppointmentCard({ appointment, showDate }: StaffAppointmentCardProps) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatDateAndTime } = useCentreTimeText();
  const { id, localDate, localTime, localEndTime, note, replaces, allowedActions } = appointment;
  const weekday = formatPattern(localDate, 'EEEE', language);
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: id })}>
        <Stack gap="sm">
          <Row>
            {showDate && <DateTile date={localDate} />}
            <Stack fill gap="xxs">
              <Row wrap gap="xs" justify="space-between">
                <Text variant="cardTitle">{appointment.patientName}</Text>
                {!showDate && <AppointmentStatusBadge appointment={appointment} />}
              </Row>
              <Text variant="metadata" color="muted">
                {appointment.serviceName}
              </Text>
              {showDate && (
                <Text variant="metadataStrong" color="secondary">
                  {`${weekday} ${localTime}–${localEndTime}`}
                </Text>
              )}
            </Stack>
          </Row>
          {note ? (
            <Text variant="label" color="secondary" numberOfLines={2}>
              {`“${note}”`}
            </Text>
          ) : null}
          {appointment.offerId !== null && <Badge icon="pricetag-outline" label={t('hasOffer')} />}
          {replaces && (
            <IconText
              icon="swap-horizontal"
              color="accent"
              text={t('movesFrom', { when: formatDateAndTime(replaces) })}
            />
          )}
        </Stack>
      </Touchable>
      {/* Cancelling is rare, so it is on the appointment's own screen only. */}
      {!allowedActions.includes('cancel') && (
        // The list recycles cards, and the key keeps an open sheet from passing to another one.
        <DecisionButtons key={id} size="small" appointment={appointment} />
      )}
    </Card>
  );
}
