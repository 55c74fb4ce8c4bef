import { View } from 'react-native';

import { radius, spacing } from '@/constants/dimensions';
import type { Tone } from '@/constants/palette';
import { maxFontScales } from '@/constants/typography';
import { createStyleHook, usePalette } from '@/context/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.frame}>
      <View style={[styles.badge, { backgroundColor: palette[`${tone}Tint`] }]}>
        {icon && <Icon name={icon} size={13} color={tone} />}
        <Text variant="badge" color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** An unread counter. The enclosing control states the count in its accessible name. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.counter}>
      <Text variant="tab" color="white" maxFontSizeMultiplier={maxFontScales.fixedContainer}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  // The frame keeps the pill at its content width in a column without overriding a row's alignment.
  frame: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  counter: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.counter,
  },
}));
