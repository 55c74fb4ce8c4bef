import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Icon, Text } from '@/components/ui';
import { durations } from '@/constants/motion';
import { maxFontScales } from '@/constants/typography';
import { usePalette } from '@/context/theme';
import { getProgressPercent } from '@/utils/water';

export const RING_SIZE = 128;
const STROKE_WIDTH = 13;
const CENTRE = RING_SIZE / 2;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function WaterRing({ totalMl, goalMl }: { totalMl: number; goalMl: number }): ReactElement {
  const { t } = useTranslation('health');
  const palette = usePalette();
  const percent = getProgressPercent(totalMl, goalMl);
  const progress = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));
  useEffect(() => {
    progress.set(withTiming(percent / 100, { duration: 2 * durations.transition }));
  }, [percent, progress]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('water.progress', { totalMl, goalMl })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.ring}
    >
      <View style={styles.arc}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={palette.accentTint} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            animatedProps={arcProps}
            stroke={palette.water}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Icon name={percent === 100 ? 'checkmark-circle' : 'water'} size={18} color="water" />
      <Text variant="title" maxFontSizeMultiplier={maxFontScales.fixedContainer}>
        {t('water.percent', { percent })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
