import { View } from 'react-native';

import { radius, spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';

/** A price range between the lowest and highest price of the offers, as fractions from 0 to 1. */
export function PriceBar({ start, end }: { start: number; end: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={{ flexGrow: start }} />
      <View style={[styles.range, { flexGrow: end - start }]} />
      <View style={{ flexGrow: 1 - end }} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    flexDirection: 'row',
    height: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: palette.recessed,
  },
  // A fixed price has no range, and still needs a mark.
  range: { flexBasis: spacing.md, borderRadius: radius.pill, backgroundColor: palette.accent },
}));
