import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { sizes, spacing } from '@/constants/dimensions';
import type { ColorName } from '@/constants/palette';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps extends Action {
  color?: ColorName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** An inline action without horizontal padding, so that it aligns with adjacent text. */
export function TextLink({
  label,
  onPress,
  icon,
  trailingIcon,
  color = 'accent',
  accessibilityLabel = label,
  style,
}: TextLinkProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.link, style]}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="cardTitle" color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
