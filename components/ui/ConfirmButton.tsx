import { type ComponentProps, useState } from 'react';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'icon' | 'size' | 'fill'
> {
  confirmation: { title: string; message: string; confirmLabel: string };
  mutation?: { isPending: boolean; isSuccess?: boolean; error?: unknown };
  onConfirm: () => void;
}

/** A destructive action that asks first, and keeps its sheet open if `mutation` fails. */
export function ConfirmButton({ confirmation, mutation, onConfirm, ...props }: ConfirmButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="destructiveTonal" onPress={() => setIsConfirming(true)} {...props} />
      <ConfirmSheet
        {...confirmation}
        destructive
        visible={isConfirming && !mutation?.isSuccess}
        loading={mutation?.isPending}
        error={mutation?.error}
        onConfirm={onConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
