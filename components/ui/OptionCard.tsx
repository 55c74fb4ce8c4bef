import type { PropsWithChildren, ReactNode } from 'react';

import { radius, spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';

import { Row, Stack } from './Layout';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionCardProps extends PropsWithChildren {
  title: string;
  description?: string;
  leading?: ReactNode;
  badge?: ReactNode;
  selected: boolean;
  /** A checkbox instead of a radio button. */
  multiple?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionCard({
  title,
  description,
  leading,
  badge,
  selected,
  multiple,
  disabled,
  onPress,
  children,
}: OptionCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      haptic
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.card, selected && styles.selected]}
    >
      {leading}
      <Stack fill gap="xxs">
        <Row wrap gap="sm" style={styles.titleRow}>
          <Text variant="cardTitle" color={disabled ? 'muted' : 'text'}>
            {title}
          </Text>
          {badge}
        </Row>
        {description ? (
          <Text variant="metadata" color="muted">
            {description}
          </Text>
        ) : null}
        {children}
      </Stack>
      <SelectionMark selected={selected} multiple={multiple} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  // The padding absorbs the wider border, so that selecting does not move the content.
  selected: { padding: spacing.lg - 1, borderWidth: 2, borderColor: palette.accent },
  titleRow: { rowGap: spacing.xxs },
}));
