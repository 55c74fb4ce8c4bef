import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { radius, sizes, spacing } from '@/constants/dimensions';
import type { ColorName } from '@/constants/palette';
import { createStyleHook } from '@/context/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  /** When defined, the chip is a checkbox; otherwise it is a button. */
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  iconColor = 'secondary',
  trailingIcon,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      haptic
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={19} color={selected ? 'onAccent' : iconColor} />}
      <Text variant="label" color={selected ? 'onAccent' : 'text'}>
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={16} color={selected ? 'onAccent' : 'muted'} />
      )}
    </Touchable>
  );
}

/** Wraps its chips, or scrolls them in one line that extends through the screen's gutters. */
export function ChipGroup({ scrollable, children }: PropsWithChildren<{ scrollable?: boolean }>) {
  const styles = useStyles();
  if (!scrollable) {
    return (
      <Row wrap gap="sm">
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  scrollContent: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
}));
