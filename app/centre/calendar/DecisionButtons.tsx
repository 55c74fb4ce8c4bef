import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconText, Row } from '@/components/ui';
import { useStaffDecision } from '@/hooks/useCentreCalendar';
import { useErrorToast } from '@/hooks/useErrorToast';
import type { AppointmentView } from '@/types/generated';

import { DecisionSheet, type SheetDecision } from './DecisionSheet';

/** In display order: the usual answer comes last, under the thumb. */
const BUTTONS = [
  { action: 'cancel', variant: 'destructiveTonal' },
  { action: 'decline', variant: 'tonal' },
  { action: 'confirm', variant: 'primary' },
  { action: 'mark_no_show', variant: 'tonal' },
  { action: 'complete', variant: 'primary' },
] as const;

interface DecisionButtonsProps extends Pick<ComponentProps<typeof Button>, 'size'> {
  appointment: AppointmentView;
}

/** One button for each action that the server allows. */
export function DecisionButtons({ appointment, size }: DecisionButtonsProps) {
  const { t } = useTranslation('calendar');
  const onError = useErrorToast();
  const confirmation = useStaffDecision(appointment.id);
  const [sheetAction, setSheetAction] = useState<SheetDecision | null>(null);
  const allowedButtons = BUTTONS.filter(({ action }) =>
    appointment.allowedActions.includes(action),
  );
  if (allowedButtons.length === 0) return null;
  return (
    <>
      {appointment.isSlotTaken && <IconText icon="warning" color="warning" text={t('slotTaken')} />}
      <Row wrap gap="sm">
        {allowedButtons.map(({ action, variant }) => (
          <Button
            key={action}
            size={size}
            variant={variant}
            label={t(`${action}.label`)}
            loading={action === 'confirm' && confirmation.isPending}
            onPress={() =>
              action === 'confirm'
                ? confirmation.mutate({ action }, { onError })
                : setSheetAction(action)
            }
            style={styles.button}
          />
        ))}
      </Row>
      {sheetAction && (
        <DecisionSheet
          appointment={appointment}
          action={sheetAction}
          onClose={() => setSheetAction(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '40%' },
});
