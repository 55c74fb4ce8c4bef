import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { usePalette } from '@/context/theme';

/** The navy backdrop with a glow in its top right corner. Text on it uses `onHero`. */
export function HeroGradient({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const palette = usePalette();
  const glowId = useId();
  return (
    <LinearGradient
      colors={[palette.heroStart, palette.heroEnd]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.hero, style]}
    >
      <View aria-hidden style={styles.glow}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={glowId} cx="100%" cy="0%" r="100%" fx="100%" fy="0%">
              <Stop offset={0} stopColor={palette.heroGlow} stopOpacity={0.4} />
              <Stop offset={1} stopColor={palette.heroGlow} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${glowId})`} />
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden' },
  glow: { position: 'absolute', top: 0, right: 0, width: 280, height: 240 },
});
