import { View } from 'react-native';

import { Text } from '@/components/ui';
import { radius } from '@/constants/dimensions';
import { maxFontScales } from '@/constants/typography';
import { createStyleHook } from '@/context/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatPattern } from '@/utils/dates';

export function DateTile({ date, muted }: { date: string; muted?: boolean }) {
  const styles = useStyles();
  const language = useLanguage();
  const textProps = {
    color: muted ? 'secondary' : 'accent',
    maxFontSizeMultiplier: maxFontScales.fixedContainer,
  } as const;
  // Only Turkish month abbreviations contain "i", whose capital is "İ".
  const month = formatPattern(date, 'MMM', language).replace('i', 'İ').toUpperCase();
  return (
    <View style={[styles.tile, muted && styles.muted]}>
      <Text variant="tab" {...textProps}>
        {month}
      </Text>
      <Text variant="price" {...textProps}>
        {formatPattern(date, 'd', language)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  tile: {
    width: 52,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: palette.accentTint,
  },
  muted: { backgroundColor: palette.recessed },
}));
