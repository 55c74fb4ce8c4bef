import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/dimensions';
import type { ColorName } from '@/constants/palette';
import { usePalette } from '@/context/theme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 24;

interface WaveformProps {
  /** Bar heights from 0 to 1. */
  levels: number[];
  color: ColorName;
  /** The share of the bars, from 0 to 1, that is drawn at full strength. */
  progress?: number;
}

export function Waveform({ levels, color, progress = 1 }: WaveformProps) {
  const backgroundColor = usePalette()[color];
  return (
    <View aria-hidden style={styles.bars}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor, height: MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) },
            index >= progress * levels.length && styles.unplayed,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
    height: MAX_BAR_HEIGHT,
    pointerEvents: 'none',
  },
  bar: { flex: 1, maxWidth: 3, borderRadius: radius.pill },
  unplayed: { opacity: 0.5 },
});
