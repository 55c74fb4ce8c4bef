import { StyleSheet, View } from 'react-native';

import { radius, sizes } from '@/constants/dimensions';
import type { ColorName } from '@/constants/palette';
import { usePalette } from '@/context/theme';

import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  plain: { background: 'transparent', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  tonal: { background: 'accentTint', foreground: 'accent' },
  primary: { background: 'accent', foreground: 'onAccent' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** `square` has the height and corners of a Button, to stand beside one. */
  shape?: 'round' | 'square';
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  shape = 'round',
  color,
  badgeCount = 0,
  disabled,
}: IconButtonProps) {
  const palette = usePalette();
  const colors = VARIANT_COLORS[variant];
  const background = disabled && variant !== 'plain' ? 'recessed' : colors.background;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[shape], { backgroundColor: palette[background] }]}
    >
      <Icon name={icon} size={24} color={disabled ? 'outline' : (color ?? colors.foreground)} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  round: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.pill },
  square: { width: sizes.control, height: sizes.control, borderRadius: radius.control },
  badge: { position: 'absolute', top: 2, right: 0 },
});
