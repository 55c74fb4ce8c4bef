import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button, ErrorNotice, FormTextField, IconText, Text } from '@/components/ui';
import { useRequestCode } from '@/hooks/useAuth';
import { toApiError } from '@/services/api/errors';
import type { ScreenProps } from '@/types/navigation';
import { createEmailSchema } from '@/utils/schemas/account';

export function EmailScreen({ navigation }: ScreenProps<'Email'>) {
  const { t } = useTranslation(['auth', 'common']);
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createEmailSchema(t)),
    defaultValues: { email: '' },
  });

  const submitEmail = handleSubmit(({ email }) => {
    if (requestCode.isPending) return;
    requestCode.mutate(
      { body: { email } },
      {
        onSuccess: ({ resendAfterSeconds }) =>
          navigation.navigate('Code', { email, resendAfterSeconds }),
      },
    );
  });
  const enterExistingCode = handleSubmit(({ email }) =>
    navigation.navigate('Code', { email, resendAfterSeconds: 0 }),
  );
  const isRateLimited = toApiError(requestCode.error).code === 'rate_limited';

  const footer = (
    <Button
      label={requestCode.isError ? t('common:retry') : t('email.submit')}
      loading={requestCode.isPending}
      onPress={submitEmail}
    />
  );
  return (
    <AuthLayout title={t('email.title')} footer={footer}>
      <Text color="secondary">{t('email.description')}</Text>
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => void submitEmail()}
      />
      <ErrorNotice
        error={requestCode.error}
        action={
          isRateLimited ? { label: t('email.haveCode'), onPress: enterExistingCode } : undefined
        }
      />
      <IconText icon="lock-closed-outline" text={t('email.privacy')} />
    </AuthLayout>
  );
}
