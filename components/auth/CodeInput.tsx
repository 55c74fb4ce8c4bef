import { StyleSheet, TextInput, View } from 'react-native';

import { Field, Row, Text } from '@/components/ui';
import { radius } from '@/constants/dimensions';
import { textStyles } from '@/constants/typography';
import { createStyleHook } from '@/context/theme';
import { CODE_LENGTH, parseCode } from '@/utils/signInCode';

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  hint: string;
  error?: string;
}

/** One transparent input over the digit cells, so that paste, autofill and backspace stay native. */
export function CodeInput({ value, onChange, ...fieldProps }: CodeInputProps) {
  const styles = useStyles();
  return (
    <Field hideLabel {...fieldProps}>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                Boolean(fieldProps.error) && styles.invalid,
                index === value.length && styles.active,
              ]}
            >
              <Text variant="heading">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={fieldProps.label}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={(text) => onChange(parseCode(text))}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyleHook((palette) => ({
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  active: { borderWidth: 2, borderColor: palette.accent },
  invalid: { borderColor: palette.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    ...StyleSheet.absoluteFill,
    ...textStyles.input,
    color: palette.transparent,
    opacity: 0.02,
  },
}));
