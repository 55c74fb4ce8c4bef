import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { radius, sizes, spacing } from '@/constants/dimensions';
import { maxFontScales, textStyles } from '@/constants/typography';
import { createStyleHook, usePalette } from '@/context/theme';

export function ComposerInput(props: Pick<TextInputProps, 'value' | 'onChangeText'>) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      multiline
      aria-label={t('composer.placeholder')}
      placeholder={t('composer.placeholder')}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      maxFontSizeMultiplier={maxFontScales.text}
      style={styles.input}
      {...props}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  input: {
    ...textStyles.input,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 124,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.card,
    backgroundColor: palette.background,
    color: palette.text,
  },
}));
