import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmButton, FormTextField } from '@/components/ui';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useDeleteStaff, useSaveStaff } from '@/hooks/useOwnCentre';
import type { CentreStaff } from '@/types/generated';
import type { ScreenProps } from '@/types/navigation';
import { createStaffSchema } from '@/utils/schemas/centres';

import { CentreLoader, EditorForm } from './EditorLayout';

export function StaffFormScreen({ route }: ScreenProps<'CentreStaffForm'>) {
  const { t } = useTranslation('centreEditor');
  const { staffId } = route.params;
  const title = t(staffId ? 'staff.edit' : 'staff.add');
  return (
    <CentreLoader title={title}>
      {({ staff }) => <StaffForm title={title} member={staff.find(({ id }) => id === staffId)} />}
    </CentreLoader>
  );
}

function StaffForm({ title, member }: { title: string; member?: CentreStaff }) {
  const { t } = useTranslation('centreEditor');
  const { createUuid } = useDeviceServices();
  const [newId] = useState(createUuid);
  const save = useSaveStaff(member?.id ?? newId);
  const removal = useDeleteStaff();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createStaffSchema(t)),
    defaultValues: member ?? { fullName: '', title: '', specialty: '' },
  });
  const submit = handleSubmit((values) => save.mutate(values));

  return (
    <EditorForm
      title={title}
      isDirty={formState.isDirty}
      save={save}
      isFinished={removal.isSuccess}
      onSave={submit}
    >
      <FormTextField
        control={control}
        name="fullName"
        label={t('staff.fullName')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('title')}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('staff.professionalTitle')}
        placeholder={t('staff.titlePlaceholder')}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('specialty')}
      />
      <FormTextField
        control={control}
        name="specialty"
        label={t('staff.specialty')}
        returnKeyType="done"
      />
      {member && (
        <ConfirmButton
          size="small"
          icon="trash-outline"
          label={t('staff.remove')}
          confirmation={{
            title: t('staff.removeTitle', { name: member.fullName }),
            message: t('staff.removeMessage'),
            confirmLabel: t('staff.removeConfirm'),
          }}
          mutation={removal}
          onConfirm={() => removal.mutate(member.id)}
        />
      )}
    </EditorForm>
  );
}
