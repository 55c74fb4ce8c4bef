import { LinearGradient } from 'expo-linear-gradient';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getAreaAppearance } from '@/components/areas';
import { Icon } from '@/components/ui';
import { radius, spacing } from '@/constants/dimensions';
import { createStyleHook, usePalette } from '@/context/theme';
import { useArea } from '@/hooks/useAreas';
import type { ArticlePreview } from '@/types/generated';

const GENERAL_APPEARANCE = { icon: 'book-open-page-variant-outline', tone: 'teal' };
const GRADIENT_END_ALPHA = '47';

interface ArticleCoverProps {
  article: Pick<ArticlePreview, 'areaId' | 'videoUrl'>;
  iconSize: number;
  style: StyleProp<ViewStyle>;
}

/** A drawn cover in the colour of the article's area. */
export function ArticleCover({ article, iconSize, style }: ArticleCoverProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { icon, tone } = getAreaAppearance(useArea(article.areaId) ?? GENERAL_APPEARANCE);
  const tint = palette[`${tone}Tint`];
  return (
    <View style={[styles.cover, { backgroundColor: tint }, style]}>
      <LinearGradient
        colors={[`${palette[tone]}0A`, `${palette[tone]}${GRADIENT_END_ALPHA}`]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Icon name={icon} size={iconSize} color={tone} />
      {article.videoUrl ? (
        <View style={styles.playMark}>
          <Icon name="play" size={14} color={tone} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  playMark: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    paddingLeft: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
}));
