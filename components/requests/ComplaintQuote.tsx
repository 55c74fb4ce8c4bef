import { View } from 'react-native';

import { Text } from '@/components/ui';
import { radius, spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';

/** The start of a complaint, as context for the choice or form below it. */
export function ComplaintQuote({ complaint }: { complaint: string }) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Text color="secondary" numberOfLines={3}>{`“${complaint.trim()}”`}</Text>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  quote: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: palette.recessed,
  },
}));
