import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AreaChip } from '@/components/areas';
import { ChipGroup, ConfirmButton, Field, FormTextField } from '@/components/ui';
import { DEFAULT_CURRENCY } from '@/constants/money';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useAreas } from '@/hooks/useAreas';
import { useLanguage } from '@/hooks/useLanguage';
import { useArchiveService, useSaveService } from '@/hooks/useOwnCentre';
import type { ManagedCentre } from '@/types/generated';
import type { ScreenProps } from '@/types/navigation';
import { createServiceSchema, type ServiceFields, toServiceFields } from '@/utils/schemas/centres';

import { CentreLoader, EditorForm } from './EditorLayout';
import { PriceFields } from './PriceFields';

const NEW_SERVICE: Omit<ServiceFields, 'areaId'> = {
  name: '',
  duration: '30',
  pricing: 'range',
  priceMin: '',
  priceMax: '',
  currency: DEFAULT_CURRENCY,
};

export function ServiceFormScreen({ route }: ScreenProps<'CentreServiceForm'>) {
  const { t } = useTranslation('centreEditor');
  const { serviceId } = route.params;
  const title = t(serviceId ? 'services.edit' : 'services.add');
  return (
    <CentreLoader title={title}>
      {(centre) => <ServiceForm title={title} centre={centre} serviceId={serviceId} />}
    </CentreLoader>
  );
}

interface ServiceFormProps {
  title: string;
  centre: ManagedCentre;
  serviceId?: string;
}

function ServiceForm({ title, centre, serviceId }: ServiceFormProps) {
  const { t } = useTranslation('centreEditor');
  const language = useLanguage();
  const { createUuid } = useDeviceServices();
  const [newId] = useState(createUuid);
  const save = useSaveService(serviceId ?? newId);
  const archive = useArchiveService();
  const areas = useAreas().data?.filter(({ id }) => centre.areaIds.includes(id)) ?? [];
  const service = centre.services.find(({ id }) => id === serviceId);
  const form = useForm({
    resolver: zodResolver(createServiceSchema(t)),
    defaultValues: service
      ? toServiceFields(service, language)
      : { ...NEW_SERVICE, areaId: centre.areaIds[0] ?? '' },
  });
  const { control, formState, handleSubmit, setFocus } = form;

  return (
    <EditorForm
      title={title}
      isDirty={formState.isDirty}
      save={save}
      isFinished={archive.isSuccess}
      onSave={handleSubmit((values) => save.mutate(values))}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('services.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('duration')}
      />
      {areas.length > 1 && (
        <Field label={t('services.area')}>
          <Controller
            control={control}
            name="areaId"
            render={({ field }) => (
              <ChipGroup>
                {areas.map((area) => (
                  <AreaChip
                    key={area.id}
                    role="radio"
                    area={area}
                    selected={area.id === field.value}
                    onPress={() => field.onChange(area.id)}
                  />
                ))}
              </ChipGroup>
            )}
          />
        </Field>
      )}
      <FormTextField
        control={control}
        name="duration"
        label={t('services.duration')}
        suffix={t('services.durationUnit')}
        inputMode="numeric"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('priceMin')}
      />
      <PriceFields form={form} />
      {service && (
        <ConfirmButton
          size="small"
          icon="archive-outline"
          label={t('services.archive')}
          confirmation={{
            title: t('services.archiveTitle', { name: service.name }),
            message: t(
              centre.services.length > 1
                ? 'services.archiveMessage'
                : 'services.archiveLastMessage',
            ),
            confirmLabel: t('services.archiveConfirm'),
          }}
          mutation={archive}
          onConfirm={() => archive.mutate(service.id)}
        />
      )}
    </EditorForm>
  );
}
