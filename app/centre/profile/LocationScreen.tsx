import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocationCard } from '@/components/centres/LocationCard';
import { CityField } from '@/components/cities/CityField';
import { FormTextField } from '@/components/ui';
import { useUpdateLocation } from '@/hooks/useOwnCentre';
import type { ManagedCentre } from '@/types/generated';
import { createLocationSchema } from '@/utils/schemas/centres';
import { formatPosition } from '@/utils/geo';

import { CurrentLocationButton } from './CurrentLocationButton';
import { CentreLoader, EditorForm } from './EditorLayout';

export function LocationScreen() {
  const { t } = useTranslation('centreEditor');
  return (
    <CentreLoader title={t('location.title')}>
      {(centre) => <LocationForm centre={centre} />}
    </CentreLoader>
  );
}

function LocationForm({ centre }: { centre: ManagedCentre }) {
  const { t } = useTranslation('centreEditor');
  const save = useUpdateLocation();
  const schema = createLocationSchema(t);
  const { address, district, city } = centre;
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { address, district, city, coordinates: formatPosition(centre) },
  });
  const { data: preview } = schema.safeParse(useWatch({ control }));

  return (
    <EditorForm
      title={t('location.title')}
      isDirty={formState.isDirty}
      save={save}
      onSave={handleSubmit((values) => save.mutate(values))}
    >
      <FormTextField
        control={control}
        name="address"
        label={t('location.address')}
        autoComplete="street-address"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('district')}
      />
      <FormTextField
        control={control}
        name="district"
        label={t('location.district')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('coordinates')}
      />
      <Controller
        control={control}
        name="city"
        render={({ field }) => (
          <CityField label={t('location.city')} value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="coordinates"
        label={t('location.coordinates')}
        hint={t('location.coordinatesHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
      />
      <CurrentLocationButton
        onLocated={(coordinates) =>
          setValue('coordinates', coordinates, { shouldDirty: true, shouldValidate: true })
        }
      />
      {preview && <LocationCard centre={{ ...centre, ...preview }} />}
    </EditorForm>
  );
}
