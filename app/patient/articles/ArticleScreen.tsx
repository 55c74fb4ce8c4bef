import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ArticleCover } from '@/components/articles/ArticleCover';
import { ArticleVideo } from '@/components/articles/ArticleVideo';
import { Markdown } from '@/components/articles/Markdown';
import { useDurationLabel } from '@/components/articles/useDurationLabel';
import {
  BackHeader,
  Divider,
  IconText,
  Notice,
  QueryView,
  Row,
  Screen,
  Skeleton,
  SkeletonGroup,
  Stack,
  Text,
} from '@/components/ui';
import { radius } from '@/constants/dimensions';
import { useArea, useLocalizedName } from '@/hooks/useAreas';
import { useArticle } from '@/hooks/useArticles';
import { useLanguage } from '@/hooks/useLanguage';
import type { ArticleDetail } from '@/types/generated';
import type { ScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/dates';

const COVER_HEIGHT = 148;

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const query = useArticle(route.params.articleId);
  const getName = useLocalizedName();
  const area = useArea(query.data?.areaId);
  return (
    <Screen header={<BackHeader title={getName(area)} />}>
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {(article) => <ArticleContent article={article} />}
      </QueryView>
    </Screen>
  );
}

function ArticleContent({ article }: { article: ArticleDetail }) {
  const { t } = useTranslation('articles');
  const language = useLanguage();
  const durationLabel = useDurationLabel(article);
  return (
    <Stack gap="lg">
      {article.videoUrl ? (
        <ArticleVideo url={article.videoUrl} title={article.title} />
      ) : (
        <ArticleCover article={article} iconSize={84} style={styles.cover} />
      )}
      <Stack gap="sm">
        <Text role="heading" variant="heading">
          {article.title}
        </Text>
        <Text variant="reading" color="secondary">
          {article.summary}
        </Text>
      </Stack>
      <Stack gap="xs">
        <Text variant="metadataStrong">{article.author}</Text>
        <Row wrap>
          <IconText icon="calendar-outline" text={formatDate(article.publishedAt, language)} />
          <IconText icon="time-outline" text={durationLabel} />
        </Row>
      </Stack>
      <Divider />
      <Markdown source={article.body} />
      <Notice tone="warning" message={t('disclaimer')} />
    </Stack>
  );
}

function ArticleSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={COVER_HEIGHT} borderRadius={radius.card} />
      <Skeleton width="80%" height={26} />
      <Skeleton width="45%" />
      {Array.from({ length: 8 }, (_, index) => (
        <Skeleton key={index} width={index % 4 === 3 ? '60%' : '100%'} height={14} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT, borderRadius: radius.card },
});
