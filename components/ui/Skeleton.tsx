import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, sizes, spacing } from '@/constants/dimensions';
import { durations } from '@/constants/motion';
import { usePalette } from '@/context/theme';

import { Card } from './Card';
import { Row, Stack } from './Layout';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

/** One placeholder block. A SkeletonGroup around it adds the pulse and the accessible name. */
export function Skeleton({
  width = '100%',
  height = 12,
  borderRadius = radius.small,
}: SkeletonProps) {
  return <View style={{ width, height, borderRadius, backgroundColor: usePalette().border }} />;
}

export function SkeletonGroup({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: durations.pulse }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Cards with a tile, two title lines and `lineCount` body lines. */
export function SkeletonList({ count = 4, lineCount = 2 }: { count?: number; lineCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <Row>
            <Skeleton
              width={sizes.touchTarget}
              height={sizes.touchTarget}
              borderRadius={radius.tile}
            />
            <Stack fill gap="sm">
              <Skeleton width="60%" height={14} />
              <Skeleton width="35%" />
            </Stack>
          </Row>
          {Array.from({ length: lineCount }, (_, lineIndex) => (
            <Skeleton key={lineIndex} width={lineIndex === lineCount - 1 ? '70%' : '100%'} />
          ))}
        </Card>
      ))}
    </SkeletonGroup>
  );
}
