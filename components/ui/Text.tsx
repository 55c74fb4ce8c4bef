import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { ColorName } from '@/constants/palette';
import { maxFontScales, textStyles, type TextVariant } from '@/constants/typography';
import { usePalette } from '@/context/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...props
}: TextProps) {
  const palette = usePalette();
  const isLarge = textStyles[variant].fontSize >= textStyles.heading.fontSize;
  return (
    <PaperText
      maxFontSizeMultiplier={isLarge ? maxFontScales.largeText : maxFontScales.text}
      style={[
        textStyles[variant],
        { color: palette[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    >
      {children}
    </PaperText>
  );
}
