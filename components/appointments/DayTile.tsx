import type { StyleProp, ViewStyle } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/dimensions';
import type { ColorName } from '@/constants/palette';
import { maxFontScales } from '@/constants/typography';
import { createStyleHook } from '@/context/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatPattern, formatWeekdayDate } from '@/utils/dates';

interface DayTileProps {
  date: string;
  caption: string;
  captionColor: ColorName;
  /** Follows the date in the accessible name. */
  description: string;
  selected: boolean;
  muted?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** One radio button of a date strip. */
export function DayTile({ date, selected, muted, onPress, style, ...texts }: DayTileProps) {
  const styles = useStyles();
  const language = useLanguage();
  const getTextProps = (color: ColorName) => ({
    color: selected ? 'onAccent' : color,
    maxFontSizeMultiplier: maxFontScales.fixedContainer,
    numberOfLines: 1,
  });
  return (
    <Touchable
      haptic
      role="radio"
      aria-checked={selected}
      aria-label={`${formatWeekdayDate(date, language)}, ${texts.description}`}
      onPress={() => onPress()}
      style={[styles.tile, muted && styles.muted, selected && styles.selected, style]}
    >
      <Text variant="caption" {...getTextProps('secondary')}>
        {formatPattern(date, 'EEE', language)}
      </Text>
      <Text variant="price" {...getTextProps(muted ? 'muted' : 'text')}>
        {formatPattern(date, 'd', language)}
      </Text>
      <Text variant="tab" {...getTextProps(texts.captionColor)}>
        {texts.caption}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  tile: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  muted: { borderColor: palette.recessed, backgroundColor: palette.recessed },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
