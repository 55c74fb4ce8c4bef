import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '@/constants/dimensions';
import { durations } from '@/constants/motion';
import { shadows } from '@/constants/palette';
import { createStyleHook } from '@/context/theme';
import { hideToast, type Toast, useToastStore } from '@/context/toast';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

const TONE_ICONS = { success: 'checkmark-circle', error: 'alert-circle' } as const;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  return toast && <ToastView toast={toast} />;
}

function ToastView({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const { message, tone, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? durations.toastWithAction : durations.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <FadeIn
        role="alert"
        pointerEvents="box-none"
        style={[styles.toast, !hasLargeText && styles.row]}
      >
        <View pointerEvents="none" style={styles.message}>
          {tone && <Icon name={TONE_ICONS[tone]} color="onInverse" />}
          <Text variant="label" color="onInverse">
            {message}
          </Text>
        </View>
        {action && (
          <TextLink
            label={action.label}
            color="inverseAccent"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </FadeIn>
    </KeyboardStickyView>
  );
}

// Only the action takes touches, so a toast never blocks the content under it.
const useStyles = createStyleHook((palette) => ({
  anchor: { position: 'absolute', left: sizes.gutter, right: sizes.gutter },
  toast: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: palette.inverse,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 14,
  },
}));
