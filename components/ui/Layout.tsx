import { View, type ViewProps, type ViewStyle } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

import { spacing } from '@/constants/dimensions';

interface StackProps extends ViewProps {
  /** A spacing token name, or its value. */
  gap?: keyof typeof spacing | number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Stack({ gap = 'md', align, justify, fill, style, ...props }: StackProps) {
  const layout: ViewStyle = {
    gap: typeof gap === 'number' ? gap : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack align={align} style={[layout, style]} {...props} />;
}

export function Divider() {
  return <PaperDivider bold />;
}
