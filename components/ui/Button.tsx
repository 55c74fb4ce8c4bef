import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { radius, sizes, spacing } from '@/constants/dimensions';
import type { ColorName } from '@/constants/palette';
import { maxFontScales } from '@/constants/typography';
import { usePalette } from '@/context/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'accentTint', foreground: 'accent' },
  text: { background: 'transparent', foreground: 'accent' },
  destructive: { background: 'error', foreground: 'onAccent' },
  destructiveTonal: { background: 'errorTint', foreground: 'error' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

/** What a component needs to render a button on its caller's behalf. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
  /** Lower for a button that shares a row, where a word must still fit. */
  maxFontScale?: number;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  trailingIcon,
  variant = 'primary',
  size = 'regular',
  loading = false,
  disabled = false,
  fill,
  maxFontScale = fill ? maxFontScales.largeText : maxFontScales.text,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const colors = VARIANT_COLORS[variant];
  const foreground = disabled ? 'muted' : colors.foreground;
  const background = disabled && variant !== 'text' ? 'recessed' : colors.background;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        fill && styles.fill,
        { backgroundColor: palette[background] },
        style,
      ]}
    >
      {loading ? (
        <View aria-hidden>
          <ActivityIndicator size={18} color={palette[foreground]} />
        </View>
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <Text
        variant={size === 'small' ? 'cardTitle' : 'button'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
      {trailingIcon && !loading && <Icon name={trailingIcon} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  fill: { flex: 1 },
});
