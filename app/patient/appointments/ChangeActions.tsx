import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListGroup, ListRow, Notice } from '@/components/ui';
import { showToast } from '@/context/toast';
import { useCancelAppointment } from '@/hooks/useAppointments';
import { useCentreTimeText } from '@/hooks/useCentreTimeText';
import type { AppointmentView } from '@/types/generated';

interface ActionProps {
  appointment: AppointmentView;
}

/** Reschedule and Cancel, while the server allows them. */
export function ChangeActions({ appointment }: ActionProps) {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  const { id, centreId, serviceId, offerId, note, allowedActions } = appointment;

  function openRescheduling() {
    const params = { centreId, serviceId, note, offerId: offerId ?? undefined };
    navigation.navigate('Booking', { ...params, replacesAppointmentId: id });
  }

  return (
    <>
      {allowedActions.includes('cancel') && (
        <ListGroup>
          {allowedActions.includes('reschedule') && (
            <ListRow
              icon="swap-horizontal"
              title={t('actions.reschedule')}
              onPress={openRescheduling}
            />
          )}
          <ListRow
            destructive
            icon="close-circle-outline"
            title={t('actions.cancel')}
            onPress={() => setIsCancelling(true)}
          />
        </ListGroup>
      )}
      {isCancelling && (
        <CancelSheet appointment={appointment} onClose={() => setIsCancelling(false)} />
      )}
    </>
  );
}

function CancelSheet({ appointment, onClose }: ActionProps & { onClose: () => void }) {
  const { t } = useTranslation('appointments');
  const { formatDateAndTime } = useCentreTimeText();
  const cancellation = useCancelAppointment();
  const { id, centreName: centre, replacement } = appointment;

  function cancelAppointment() {
    cancellation.mutate(
      { path: { appointment_id: id }, body: {} },
      {
        onSuccess() {
          onClose();
          showToast(t('cancelSheet.done'), { tone: 'success' });
        },
      },
    );
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('cancelSheet.title')}
      message={t('cancelSheet.message', { centre, when: formatDateAndTime(appointment) })}
      confirmLabel={t('cancelSheet.confirm')}
      cancelLabel={t('cancelSheet.keep')}
      loading={cancellation.isPending}
      error={cancellation.error}
      onConfirm={cancelAppointment}
      onClose={onClose}
    >
      {replacement && (
        <Notice
          message={t('cancelSheet.replacementMessage', { when: formatDateAndTime(replacement) })}
        />
      )}
    </ConfirmSheet>
  );
}
