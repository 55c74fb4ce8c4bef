import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AreaIcon } from '@/components/areas';
import { Card, Divider, IconText, Notice, Row, Stack, Text } from '@/components/ui';
import { useArea } from '@/hooks/useAreas';
import { useCentreTimeText } from '@/hooks/useCentreTimeText';
import { useLanguage } from '@/hooks/useLanguage';
import { useCentreFormat } from '@/hooks/useCentreFormat';
import type { AppointmentView } from '@/types/generated';
import { formatDate, formatPattern } from '@/utils/dates';

import { AppointmentStatusBadge } from './AppointmentStatusBadge';

interface AppointmentProps {
  appointment: AppointmentView;
}

/** The top of an appointment's screen: when, what and its status, then what explains the status. */
export function AppointmentSummary({ appointment }: AppointmentProps) {
  const { t } = useTranslation('appointments');
  const language = useLanguage();
  const { formatServicePrice } = useCentreFormat();
  const area = useArea(appointment.areaId);
  const { localDate, localTime, localEndTime, offerId } = appointment;
  const { describeTimeDifference } = useCentreTimeText();
  const timeDifference = describeTimeDifference(appointment, appointment.centreCity);
  const reason = appointment.declineReason ?? appointment.cancelReason;
  const priceLabel = t(offerId ? 'details.offerPrice' : 'details.listPrice');
  return (
    <>
      <Card>
        <Stack gap="xs">
          <Row wrap gap="sm" justify="space-between">
            <Text variant="label" color="muted">
              {formatPattern(localDate, 'EEEE', language)}
            </Text>
            <AppointmentStatusBadge appointment={appointment} />
          </Row>
          <Text role="heading" aria-level={2} variant="heading">
            {formatDate(localDate, language)}
          </Text>
          <Text variant="section" color="accent">{`${localTime}–${localEndTime}`}</Text>
          {timeDifference && <IconText icon="globe-outline" text={timeDifference} />}
        </Stack>
        <Divider />
        <Row>
          <AreaIcon area={area} />
          <Stack fill gap="xxs">
            <Text variant="cardTitle">{appointment.serviceName}</Text>
            <Text variant="metadata" color="muted">
              {appointment.priceMin === null
                ? formatServicePrice(appointment)
                : `${priceLabel} · ${formatServicePrice(appointment)}`}
            </Text>
          </Stack>
        </Row>
      </Card>
      {reason ? <Notice tone="neutral" title={t('notice.reason')} message={reason} /> : null}
      <ReschedulingNotice appointment={appointment} />
    </>
  );
}

function ReschedulingNotice({ appointment: { status, replaces, replacement } }: AppointmentProps) {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { formatDateAndTime } = useCentreTimeText();
  const linked = replaces ?? replacement;
  if (!linked) return null;

  const when = formatDateAndTime(linked);
  const action = {
    label: t(replaces ? 'notice.viewCurrent' : 'notice.viewNew'),
    onPress: () => navigation.navigate('AppointmentDetail', { appointmentId: linked.id }),
  };
  const kind = replaces ? 'replaces' : 'replacement';
  const texts =
    status === 'cancelled'
      ? { message: t('notice.movedTo', { when }) }
      : { title: t(`notice.${kind}Title`), message: t(`notice.${kind}`, { when }) };
  return <Notice icon="swap-horizontal" action={action} {...texts} />;
}
