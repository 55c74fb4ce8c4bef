import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';

import { OfflineBar } from './OfflineBar';

interface ScreenProps extends PropsWithChildren {
  /** Without a header, the content starts under the status bar and handles the top inset itself. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Follows "Offline" in the offline bar. */
  offlineMessage?: string;
}

/** The frame of every screen. Its child is a ScrollContent, a QueryList or a QueryView. */
export function Screen({ header, footer, offlineMessage, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offlineBar = <OfflineBar message={offlineMessage} />;
  return (
    <View style={styles.screen}>
      {header ? (
        <View style={{ paddingTop: insets.top }}>
          {header}
          {offlineBar}
        </View>
      ) : null}
      <View style={styles.body}>{children}</View>
      {header ? null : offlineBar}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: sizes.gutter,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
