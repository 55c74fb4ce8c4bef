import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps, PropsWithChildren {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  confirmDisabled?: boolean;
  /** The failure of the confirmed action. */
  error?: unknown;
  /** The caller closes the sheet, so that a failed action can leave it open. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  confirmDisabled,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        loading={loading}
        disabled={confirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="text" onPress={sheetProps.onClose} />
    </>
  );
  return (
    <BottomSheet {...sheetProps} footer={footer}>
      {message ? <Text color="secondary">{message}</Text> : null}
      {children}
    </BottomSheet>
  );
}
