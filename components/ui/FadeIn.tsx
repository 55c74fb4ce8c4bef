import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { spacing } from '@/constants/dimensions';
import { durations } from '@/constants/motion';

interface FadeInProps extends ViewProps {
  delayMs?: number;
  /** The initial vertical offset; negative slides down from above. */
  offset?: number;
}

export function FadeIn({ delayMs = 0, offset = spacing.lg, style, ...props }: FadeInProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: durations.transition })));
  }, [delayMs, progress]);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offset }],
  }));
  return <Animated.View style={[style, entryStyle]} {...props} />;
}
