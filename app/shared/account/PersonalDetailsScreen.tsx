import { useTranslation } from 'react-i18next';

import { PatientDetailsFields } from '@/components/account/PatientDetailsFields';
import {
  BackHeader,
  Button,
  DiscardGuard,
  ErrorNotice,
  Notice,
  Screen,
  ScrollContent,
} from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { showToast } from '@/context/toast';
import { useUpdateProfile } from '@/hooks/useAccount';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { usePatientDetailsForm } from '@/hooks/usePatientDetailsForm';

export function PersonalDetailsScreen() {
  const { t } = useTranslation(['account', 'common']);
  const form = usePatientDetailsForm();
  const { mutate, isPending, isSuccess, error } = useUpdateProfile();
  useGoBackWhen(isSuccess);

  const saveDetails = form.handleSubmit((body) =>
    mutate({ body }, { onSuccess: () => showToast(t('saved'), { tone: 'success' }) }),
  );

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label={t('common:save')} loading={isPending} onPress={saveDetails} />
    </>
  );
  return (
    <Screen header={<BackHeader title={t('details.title')} />} footer={footer}>
      <ScrollContent contentStyle={{ gap: spacing.lg }}>
        <PatientDetailsFields form={form} />
        <Notice icon="eye-outline" message={t('details.visibility')} />
      </ScrollContent>
      <DiscardGuard active={form.formState.isDirty && !isSuccess} />
    </Screen>
  );
}
