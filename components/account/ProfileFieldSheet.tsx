import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { showToast } from '@/context/toast';
import { useUpdateProfile } from '@/hooks/useAccount';
import type { ProfileUpdate } from '@/types/generated';

interface ProfileFieldSheetProps extends PropsWithChildren {
  title: string;
  /** The form's `handleSubmit`. */
  handleSubmit: (onValid: (update: ProfileUpdate) => void) => () => Promise<unknown>;
  onClose: () => void;
}

/** Saves a one-field form to the profile. */
export function ProfileFieldSheet({ handleSubmit, ...sheetProps }: ProfileFieldSheetProps) {
  const { t } = useTranslation(['account', 'common']);
  const { mutate, isPending, error } = useUpdateProfile();

  function finishSave() {
    sheetProps.onClose();
    showToast(t('saved'), { tone: 'success' });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      visible
      confirmLabel={t('common:save')}
      loading={isPending}
      error={error}
      onConfirm={handleSubmit((body) => mutate({ body }, { onSuccess: finishSave }))}
    />
  );
}
