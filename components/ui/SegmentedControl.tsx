import { View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/dimensions';
import { shadows } from '@/constants/palette';
import { fontFamilies, maxFontScales } from '@/constants/typography';
import { createStyleHook } from '@/context/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
/** With more options, large text would break words on a 360-point screen. */
const MAX_LARGE_TEXT_OPTION_COUNT = 3;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const maxFontScale =
    options.length > MAX_LARGE_TEXT_OPTION_COUNT
      ? maxFontScales.fixedContainer
      : maxFontScales.largeText;
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            haptic
            role="tab"
            aria-selected={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              align="center"
              color={isSelected ? 'text' : 'muted'}
              maxFontSizeMultiplier={maxFontScale}
              style={styles.label}
            >
              {option.count ? `${option.label} · ${option.count}` : option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
    backgroundColor: palette.recessed,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.segment,
  },
  selected: { backgroundColor: palette.raised, boxShadow: shadows.card },
  label: { fontFamily: fontFamilies.semibold },
}));
