import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaChip, AreaIcon } from '@/components/areas';
import { Badge, Chip, ChipGroup, Notice, OptionCard, Stack, Text } from '@/components/ui';
import { useLocalizedName } from '@/hooks/useAreas';
import { useDraftActions, useRequestDraft } from '@/hooks/useRequestDraft';
import type { Area } from '@/types/generated';

const COLLAPSED_CHIP_COUNT = 5;

/** The suggested areas as cards, and every other area as a chip. */
export function AreaOptions({ areas }: { areas: Area[] }) {
  const { t } = useTranslation('newRequest');
  const getName = useLocalizedName();
  const { suggestions, areaId } = useRequestDraft();
  const { editDraft } = useDraftActions();
  const hasSuggestions = suggestions.length > 0;
  const [isExpanded, setIsExpanded] = useState(!hasSuggestions);
  const otherAreas = areas
    .filter((area) => !suggestions.some((suggestion) => suggestion.areaId === area.id))
    .filter((area, index) => isExpanded || index < COLLAPSED_CHIP_COUNT || area.id === areaId);

  return (
    <>
      {hasSuggestions ? (
        <Stack role="radiogroup" aria-label={t('area.suggestions')}>
          {suggestions.map((suggestion, index) => {
            const area = areas.find(({ id }) => id === suggestion.areaId);
            return (
              area && (
                <OptionCard
                  key={area.id}
                  title={getName(area)}
                  description={suggestion.reason}
                  leading={<AreaIcon area={area} />}
                  badge={index === 0 && <Badge tone="accent" label={t('area.bestMatch')} />}
                  selected={area.id === areaId}
                  onPress={() => editDraft({ areaId: area.id })}
                />
              )
            );
          })}
        </Stack>
      ) : (
        <Notice message={t('area.noMatch')} />
      )}
      <Notice tone="warning" message={t('area.disclaimer')} />
      <Stack>
        <Text role="heading" aria-level={3} variant="cardTitle">
          {t(hasSuggestions ? 'area.chooseOther' : 'area.choose')}
        </Text>
        <ChipGroup>
          {otherAreas.map((area) => (
            <AreaChip
              key={area.id}
              area={area}
              role="radio"
              selected={area.id === areaId}
              onPress={() => editDraft({ areaId: area.id })}
            />
          ))}
          {!isExpanded && (
            <Chip
              label={t('area.showAll')}
              trailingIcon="chevron-down"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </ChipGroup>
      </Stack>
    </>
  );
}
