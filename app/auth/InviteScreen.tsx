import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button, ErrorNotice, FormTextField, Text } from '@/components/ui';
import { useAcceptInvite } from '@/hooks/useAuth';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { toApiError } from '@/services/api/errors';
import { createInviteSchema } from '@/utils/schemas/account';

const isInviteError = (error: unknown) => toApiError(error).code === 'invite_invalid';

export function InviteScreen() {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const acceptInvite = useAcceptInvite();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(createInviteSchema(t)),
    defaultValues: { displayName: '', inviteCode: '' },
  });

  const submitInvite = handleSubmit((body) => {
    if (acceptInvite.isPending) return;
    acceptInvite.mutate(
      { body },
      {
        onError: (error) =>
          isInviteError(error) && setError('inviteCode', { message: getErrorMessage(error) }),
      },
    );
  });

  const footer = (
    <>
      <ErrorNotice error={isInviteError(acceptInvite.error) ? null : acceptInvite.error} />
      <Button label={t('invite.submit')} loading={acceptInvite.isPending} onPress={submitInvite} />
    </>
  );
  return (
    <AuthLayout title={t('invite.title')} footer={footer}>
      <Text color="secondary">{t('invite.description')}</Text>
      <FormTextField
        control={control}
        name="displayName"
        label={t('details.name')}
        hint={t('invite.nameHint')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('inviteCode')}
      />
      <FormTextField
        control={control}
        name="inviteCode"
        label={t('invite.label')}
        hint={t('invite.hint')}
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={40}
        returnKeyType="join"
        onSubmitEditing={() => void submitInvite()}
      />
    </AuthLayout>
  );
}
