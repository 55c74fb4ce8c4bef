import { useState } from 'react';

import { Button, ConfirmSheet, type IconName } from '@/components/ui';

interface RemovalButtonProps {
  label: string;
  icon: IconName;
  confirmation: { title: string; message: string; confirmLabel: string };
  removal: { isPending: boolean; isSuccess: boolean; error: unknown };
  onConfirm: () => void;
}

/** A destructive action that asks first, and keeps its sheet open if it fails. */
export function RemovalButton({
  label,
  icon,
  confirmation,
  removal,
  onConfirm,
}: RemovalButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructiveTonal"
        size="small"
        icon={icon}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        {...confirmation}
        destructive
        visible={isConfirming && !removal.isSuccess}
        loading={removal.isPending}
        error={removal.error}
        onConfirm={onConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
