import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations, pressedScale } from '@/constants/motion';
import { playSelectionHaptic } from '@/services/haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  /** Plays the selection haptic, for controls that change a value. */
  haptic?: boolean;
}

/** The base of every control: a button role and press feedback. */
export function Touchable({ style, haptic, onPress, ...props }: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));
  const animatePress = (target: number) =>
    pressProgress.set(withTiming(target, { duration: durations.press }));

  return (
    <AnimatedPressable
      role="button"
      onPress={(event) => {
        if (haptic) playSelectionHaptic();
        onPress?.(event);
      }}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
