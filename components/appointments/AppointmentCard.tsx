import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconText, RatingStars, Row, Stack, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/useLanguage';
import type { AppointmentView } from '@/types/generated';
import { isActiveAppointment } from '@/utils/appointments';
import { formatPattern } from '@/utils/dates';
import { formatDeviceTime } from '@/utils/slots';

import { DateTile } from './DateTile';
import { AppointmentStatusBadge } from './AppointmentStatusBadge';

interface AppointmentCardProps {
  appointment: AppointmentView;
  onPress?: () => void;
}

/** A patient's appointment in a list. */
export function AppointmentCard({ appointment, onPress }: AppointmentCardProps) {
  const { t } = useTranslation('appointments');
  const language = useLanguage();
  const { localDate, localTime, reviewRating, allowedActions } = appointment;
  const isActive = isActiveAppointment(appointment);
  const deviceTime = isActive && formatDeviceTime(appointment, language);
  const weekday = formatPattern(localDate, 'EEE', language);
  return (
    <Card onPress={onPress}>
      <Row>
        <DateTile date={localDate} muted={!isActive} />
        <Row fill wrap gap="sm" justify="space-between">
          <Stack gap="xxs" style={styles.summary}>
            <Text variant="cardTitle">{appointment.serviceName}</Text>
            <Text variant="metadata" color="muted">
              {`${weekday} ${localTime} · ${appointment.centreName}`}
            </Text>
            {deviceTime ? (
              <IconText icon="globe-outline" text={t('deviceTimeShort', { deviceTime })} />
            ) : null}
            {appointment.replaces && (
              <IconText icon="swap-horizontal" color="accent" text={t('list.newTime')} />
            )}
            {allowedActions.includes('review') && (
              <IconText icon="star-outline" color="accent" text={t('list.reviewPrompt')} />
            )}
            {reviewRating !== null && <RatingStars rating={reviewRating} size={14} />}
          </Stack>
          <AppointmentStatusBadge appointment={appointment} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The badge moves below the text when less than this width would be left beside it.
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
