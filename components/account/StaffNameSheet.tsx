import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useSession';
import { createNameSchema } from '@/utils/schemas/account';

import { ProfileFieldSheet } from './ProfileFieldSheet';

export function StaffNameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['auth', 'account']);
  const { displayName } = useCurrentUser();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createNameSchema(t)),
    defaultValues: { displayName },
  });
  return (
    <ProfileFieldSheet
      title={t('account:details.title')}
      handleSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('details.name')}
        hint={t('invite.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
    </ProfileFieldSheet>
  );
}
