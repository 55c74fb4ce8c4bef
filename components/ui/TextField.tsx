import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { maxFontScales } from '@/constants/typography';
import { usePalette } from '@/context/theme';
import { countCodePoints } from '@/utils/text';

import { Field, type FieldProps, useFieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** A unit, such as "ml". */
  suffix?: string;
  trailing?: ReactNode;
  /** Shows a counter. Longer input is kept, so that validation can refuse it without data loss. */
  characterLimit?: number;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  suffix,
  trailing,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const counter = characterLimit
    ? { count: countCodePoints(inputProps.value ?? ''), limit: characterLimit }
    : undefined;

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} counter={counter}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={maxFontScales.text}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
        {trailing}
      </View>
    </Field>
  );
}
