import { View } from 'react-native';

import { radius } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';

import { Icon } from './Icon';

/** The indicator of a radio button, or of a checkbox when `multiple` is true. */
export function SelectionMark({ selected, multiple }: { selected: boolean; multiple?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, multiple && styles.square, selected && styles.selected]}>
      {selected && <Icon name={{ community: 'check-bold' }} size={15} color="onAccent" />}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: palette.outline,
    borderRadius: radius.pill,
  },
  square: { borderRadius: radius.small },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
