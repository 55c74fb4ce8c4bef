import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button } from '@/components/ui';

interface PickerSheetProps extends PropsWithChildren {
  title: string;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function PickerSheet({ onConfirm, onDismiss, ...props }: PickerSheetProps): ReactElement {
  const { t } = useTranslation('device');
  const footer = <Button label={t('confirm')} onPress={onConfirm} />;
  return <BottomSheet visible footer={footer} onClose={onDismiss} {...props} />;
}
