import type { PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';

import { radius, sizes, spacing } from '@/constants/dimensions';
import { textStyles } from '@/constants/typography';
import { createStyleHook } from '@/context/theme';

import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only, for a field under its own heading. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }) {
  return (
    <Row role="alert" aria-live="polite" align="flex-start" gap="xs">
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="metadata" color="error">
        {message}
      </Text>
    </Row>
  );
}

/** The label above a control and the hint, error and counter below it. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  counter,
  children,
}: PropsWithChildren<FieldProps & { counter?: { count: number; limit: number } }>) {
  return (
    <Stack gap={6}>
      {!hideLabel && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {error || hint || counter ? (
        <Row align="flex-start">
          <Stack fill>
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="metadata" color="muted">
                {hint}
              </Text>
            )}
          </Stack>
          {counter && (
            <Text variant="metadata" color={counter.count > counter.limit ? 'error' : 'muted'}>
              {`${counter.count} / ${counter.limit}`}
            </Text>
          )}
        </Row>
      ) : null}
    </Stack>
  );
}

interface SelectFieldProps extends FieldProps {
  value?: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const styles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={value ? `${fieldProps.label}: ${value}` : fieldProps.label}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, Boolean(fieldProps.error) && styles.invalid]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <Text variant="input" color={value ? 'text' : 'muted'} style={styles.value}>
          {value || placeholder}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = createStyleHook((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalid: { borderColor: palette.error, boxShadow: `0 0 0 1px ${palette.error}` },
  value: { flex: 1, paddingVertical: spacing.md },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    color: palette.text,
    // The enclosing box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
}));
