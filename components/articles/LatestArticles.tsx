import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Card,
  QueryView,
  Row,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  Stack,
} from '@/components/ui';
import { sizes, spacing } from '@/constants/dimensions';
import { useArticles, usePrefetchArticles } from '@/hooks/useArticles';

import { ArticleTile, TILE_COVER_HEIGHT, TILE_WIDTH } from './ArticleCard';

const LATEST_COUNT = 5;

/** Home's section. It is absent while nothing is published in the user's language. */
export function LatestArticles() {
  const { t } = useTranslation('articles');
  const navigation = useNavigation();
  const query = useArticles();
  const articles = query.data?.pages[0]?.items.slice(0, LATEST_COUNT) ?? [];
  usePrefetchArticles(articles);
  if (query.data && articles.length === 0) return null;

  const action = {
    label: t('seeAll'),
    accessibilityLabel: t('seeAllLabel'),
    onPress: () => navigation.navigate('Articles'),
  };
  return (
    <Stack gap="xs">
      <SectionHeader title={t('latest')} action={action} />
      <QueryView inline query={query} skeleton={<TileSkeletons />}>
        {() => (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            snapToInterval={TILE_WIDTH + spacing.md}
            decelerationRate="fast"
            style={styles.scroll}
            contentContainerStyle={styles.tiles}
          >
            {articles.map((article) => (
              <ArticleTile key={article.id} article={article} />
            ))}
          </ScrollView>
        )}
      </QueryView>
    </Stack>
  );
}

function TileSkeletons() {
  return (
    <SkeletonGroup>
      <Row style={[styles.scroll, styles.tiles, styles.clipped]}>
        {[0, 1].map((index) => (
          <Card key={index} padded={false} style={styles.skeletonTile}>
            <Skeleton height={TILE_COVER_HEIGHT} borderRadius={0} />
            <Stack style={styles.skeletonText}>
              <Skeleton height={14} />
              <Skeleton width="60%" height={14} />
              <Skeleton width="35%" />
            </Stack>
          </Card>
        ))}
      </Row>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -sizes.gutter },
  // The vertical padding keeps the cards' shadows inside the scroll view.
  tiles: { gap: spacing.md, paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
  clipped: { overflow: 'hidden' },
  skeletonTile: { width: TILE_WIDTH },
  skeletonText: { padding: spacing.md },
});
