import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaChip } from '@/components/areas';
import { ArticleRow, ArticleRowSkeletons } from '@/components/articles/ArticleCard';
import { BackHeader, Chip, ChipGroup, EmptyState, QueryList, Screen } from '@/components/ui';
import { useArticleAreas, useArticles } from '@/hooks/useArticles';

export function ArticlesScreen() {
  const { t } = useTranslation('articles');
  const [areaId, setAreaId] = useState<string>();
  const areas = useArticleAreas();
  const query = useArticles(areaId);
  const clearFilter = () => setAreaId(undefined);

  const filters = areas.length > 0 && (
    <ChipGroup scrollable>
      <Chip role="radio" label={t('allAreas')} selected={!areaId} onPress={clearFilter} />
      {areas.map((area) => (
        <AreaChip
          key={area.id}
          role="radio"
          area={area}
          selected={area.id === areaId}
          onPress={() => setAreaId(area.id)}
        />
      ))}
    </ChipGroup>
  );
  return (
    <Screen header={<BackHeader title={t('title')}>{filters}</BackHeader>}>
      <QueryList
        key={areaId}
        query={query}
        renderItem={(article) => <ArticleRow article={article} />}
        skeleton={<ArticleRowSkeletons />}
        empty={
          <EmptyState
            icon="book-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={areaId ? { label: t('showAll'), onPress: clearFilter } : undefined}
          />
        }
      />
    </Screen>
  );
}
