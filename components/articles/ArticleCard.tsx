import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, Row, Skeleton, SkeletonGroup, Stack, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/dimensions';
import type { ArticlePreview } from '@/types/generated';

import { ArticleCover } from './ArticleCover';
import { useDurationLabel } from './useDurationLabel';

export const TILE_WIDTH = 212;
export const TILE_COVER_HEIGHT = 92;
const ROW_COVER_SIZE = 88;

function useCardProps(article: ArticlePreview) {
  const navigation = useNavigation();
  const durationLabel = useDurationLabel(article);
  return {
    durationLabel,
    accessibilityLabel: `${article.title}, ${durationLabel}`,
    onPress: () => navigation.navigate('Article', { articleId: article.id }),
  };
}

/** A fixed-width card for a horizontal list. */
export function ArticleTile({ article }: { article: ArticlePreview }) {
  const { durationLabel, ...cardProps } = useCardProps(article);
  return (
    <Card {...cardProps} padded={false} style={styles.tile}>
      <ArticleCover article={article} iconSize={64} style={styles.tileCover} />
      <Stack gap="xxs" justify="space-between" style={styles.tileText}>
        <Text variant="cardTitle" numberOfLines={3}>
          {article.title}
        </Text>
        <Text variant="metadata" color="muted">
          {durationLabel}
        </Text>
      </Stack>
    </Card>
  );
}

/** A full-width card with the summary. */
export function ArticleRow({ article }: { article: ArticlePreview }) {
  const { durationLabel, ...cardProps } = useCardProps(article);
  return (
    <Card {...cardProps} padded={false}>
      <Row align="stretch" style={styles.row}>
        <ArticleCover article={article} iconSize={40} style={styles.rowCover} />
        <Stack fill gap="xs" justify="center">
          <Text variant="cardTitle">{article.title}</Text>
          <Text variant="metadata" color="secondary" numberOfLines={2}>
            {article.summary}
          </Text>
          <Text variant="badge" color="muted">
            {durationLabel}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function ArticleRowSkeletons() {
  return (
    <SkeletonGroup>
      {Array.from({ length: 6 }, (_, index) => (
        <Card key={index} padded={false}>
          <Row style={styles.row}>
            <Skeleton width={ROW_COVER_SIZE} height={ROW_COVER_SIZE} borderRadius={radius.tile} />
            <Stack fill gap="sm">
              <Skeleton width="80%" height={14} />
              <Skeleton />
              <Skeleton width="30%" />
            </Stack>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH },
  tileCover: { height: TILE_COVER_HEIGHT, alignItems: 'flex-end', paddingRight: spacing.lg },
  tileText: { flexGrow: 1, padding: spacing.md },
  row: { padding: spacing.md },
  rowCover: { width: ROW_COVER_SIZE, minHeight: ROW_COVER_SIZE, borderRadius: radius.tile },
});
