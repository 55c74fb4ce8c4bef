import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { CodeInput } from '@/components/auth/CodeInput';
import { Button, ErrorNotice, Stack, Text } from '@/components/ui';
import { showToast } from '@/context/toast';
import { useRequestCode, useVerifyCode } from '@/hooks/useAuth';
import { useCountdown } from '@/hooks/useCountdown';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { toApiError } from '@/services/api/errors';
import type { ScreenProps } from '@/types/navigation';
import { formatDuration } from '@/utils/dates';
import { CODE_LENGTH } from '@/utils/signInCode';

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const { email, resendAfterSeconds } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(resendAfterSeconds);
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();

  function submitCode(completeCode: string) {
    verifyCode.mutate(
      { body: { email, code: completeCode } },
      {
        // A refused code is cleared for retyping; after a network error it stays for a retry.
        onError: (error) => toApiError(error).status === 422 && setCode(''),
      },
    );
  }

  function changeCode(newCode: string) {
    if (verifyCode.isPending || newCode === code) return;
    verifyCode.reset();
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
  }

  function resendCode() {
    requestCode.mutate(
      { body: { email } },
      {
        onSuccess(result) {
          verifyCode.reset();
          setCode('');
          restartCountdown(result.resendAfterSeconds);
          showToast(t('code.resent'), { tone: 'success' });
        },
      },
    );
  }

  const isComplete = code.length === CODE_LENGTH;
  const footer = (
    <Button
      label={verifyCode.isError && isComplete ? t('common:retry') : t('code.submit')}
      disabled={!isComplete}
      loading={verifyCode.isPending}
      onPress={() => submitCode(code)}
    />
  );
  return (
    <AuthLayout title={t('code.title')} footer={footer}>
      <Stack gap={0}>
        <Text color="secondary">{t('code.description')}</Text>
        <Text variant="cardTitle">{email}</Text>
      </Stack>
      <CodeInput
        label={t('code.label')}
        hint={t('code.hint')}
        error={verifyCode.error ? getErrorMessage(verifyCode.error) : undefined}
        value={code}
        onChange={changeCode}
      />
      <ErrorNotice error={requestCode.error} />
      <Button
        variant="text"
        size="small"
        icon="refresh"
        label={
          remainingSeconds > 0
            ? t('code.resendIn', { time: formatDuration(remainingSeconds) })
            : t('code.resend')
        }
        disabled={remainingSeconds > 0}
        loading={requestCode.isPending}
        onPress={resendCode}
      />
    </AuthLayout>
  );
}
