import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { Button, Dialog } from 'react-native-paper';

interface PickerDialogProps {
  title: string;
  onConfirm: () => void;
  onDismiss: () => void;
  children: ReactNode;
}

export function PickerDialog(props: PickerDialogProps): ReactElement {
  const { t } = useTranslation('device');
  return (
    <Modal onRequestClose={props.onDismiss} transparent>
      <Dialog onDismiss={props.onDismiss} visible>
        <Dialog.Title>{props.title}</Dialog.Title>
        <Dialog.Content>{props.children}</Dialog.Content>
        <Dialog.Actions>
          <Button onPress={props.onConfirm}>{t('confirm')}</Button>
        </Dialog.Actions>
      </Dialog>
    </Modal>
  );
}
