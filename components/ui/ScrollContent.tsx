import { type PropsWithChildren, useState } from 'react';
import { RefreshControl, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/dimensions';
import { usePalette } from '@/context/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Room between the caret and the keyboard for a field's error and the screen's footer. */
const KEYBOARD_CLEARANCE = 130;

type RefreshHandler = () => Promise<unknown>;

/** The spinner follows the pull gesture only, never a background refetch. */
export function useRefreshControl(onRefresh: RefreshHandler | undefined) {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.surface}
    />
  );
}

export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.sm,
    paddingBottom: insets.bottom + spacing.xxl,
  };
}

interface ScrollContentProps extends PropsWithChildren {
  onRefresh?: RefreshHandler;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A padded column that keeps the focused field above the keyboard. */
export function ScrollContent({ onRefresh, contentStyle, children }: ScrollContentProps) {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, contentPadding, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
