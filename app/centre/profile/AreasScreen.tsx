import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaChip } from '@/components/areas';
import { ChipGroup, FieldError, QueryView, Text } from '@/components/ui';
import { showToast } from '@/context/toast';
import { useAreas, useLocalizedName } from '@/hooks/useAreas';
import { useUpdateAreas } from '@/hooks/useOwnCentre';
import type { Area, ManagedCentre } from '@/types/generated';

import { CentreLoader, EditorForm } from './EditorLayout';

export function AreasScreen() {
  const { t } = useTranslation('centreEditor');
  return (
    <CentreLoader title={t('areas.title')}>
      {(centre) => <AreasForm centre={centre} />}
    </CentreLoader>
  );
}

function AreasForm({ centre }: { centre: ManagedCentre }) {
  const { t } = useTranslation('centreEditor');
  const getName = useLocalizedName();
  const areasQuery = useAreas();
  const save = useUpdateAreas();
  const [areaIds, setAreaIds] = useState(centre.areaIds);

  function toggleArea(area: Area) {
    if (!areaIds.includes(area.id)) {
      setAreaIds([...areaIds, area.id]);
    } else if (centre.services.some((service) => service.areaId === area.id)) {
      showToast(t('areas.hasServices', { area: getName(area) }), { tone: 'error' });
    } else {
      setAreaIds(areaIds.filter((id) => id !== area.id));
    }
  }

  return (
    <EditorForm
      title={t('areas.title')}
      isDirty={areaIds.join() !== centre.areaIds.join()}
      save={save}
      onSave={() => areaIds.length > 0 && save.mutate(areaIds)}
    >
      <Text color="secondary">{t('areas.intro')}</Text>
      {areaIds.length === 0 && <FieldError message={t('areas.required')} />}
      <QueryView inline query={areasQuery}>
        {(areas) => (
          <ChipGroup>
            {areas.map((area) => (
              <AreaChip
                key={area.id}
                area={area}
                selected={areaIds.includes(area.id)}
                onPress={() => toggleArea(area)}
              />
            ))}
          </ChipGroup>
        )}
      </QueryView>
    </EditorForm>
  );
}
