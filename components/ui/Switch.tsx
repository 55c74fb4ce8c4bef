import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius, sizes } from '@/constants/dimensions';
import { durations } from '@/constants/motion';
import { createStyleHook } from '@/context/theme';

import { Touchable } from './Touchable';

const thumbSize = 24;
const thumbTravel = 20;
const trackPadding = 3;

export interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? thumbTravel : 0, { duration: durations.press }) }],
  }));
  return (
    <Touchable
      haptic
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.activeTrack, disabled && styles.disabled]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: thumbSize + thumbTravel + 2 * trackPadding,
    padding: trackPadding,
    borderRadius: radius.pill,
    backgroundColor: palette.outline,
  },
  activeTrack: { backgroundColor: palette.accent },
  disabled: { opacity: 0.5 },
  thumb: {
    width: thumbSize,
    height: thumbSize,
    borderRadius: radius.pill,
    backgroundColor: palette.white,
  },
}));
