import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/constants/dimensions';
import { shadows } from '@/constants/palette';
import { createStyleHook } from '@/context/theme';

import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button, so it must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** False for content that reaches the card's edges. */
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, accessibilityLabel, padded = true, style, children }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, padded ? styles.padded : styles.clipped, style];
  if (onPress) {
    return (
      <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {children}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
    boxShadow: shadows.card,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  clipped: { overflow: 'hidden' },
}));
