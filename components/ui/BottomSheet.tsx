import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '@/constants/dimensions';
import { durations } from '@/constants/motion';
import { registerOpenSheet } from '@/context/openSheetStore';
import { createStyleHook } from '@/context/theme';
import { hideToast } from '@/context/toast';

import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const SLIDE_DISTANCE = 120;

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps, PropsWithChildren {
  title: string;
  /** Stays above the scrolling content, such as a search field. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the full height while the content changes, such as search results. */
  tall?: boolean;
}

/**
 * Renders through a portal, because iOS cannot present a native modal or picker while another is
 * closing. Children see the app-wide providers, but no context or route of the calling screen.
 */
export function BottomSheet({ visible, ...props }: BottomSheetProps) {
  if (!visible) return null;
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

function SheetPanel({
  title,
  header,
  footer,
  tall,
  onClose,
  children,
}: Omit<BottomSheetProps, 'visible'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.transition }));
    // An earlier toast would cover the sheet's buttons.
    hideToast();
    return registerOpenSheet();
  }, [progress]);

  // Typing must not go to a field behind the sheet. This runs before the sheet's own autofocus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // The latest subscriber gets the press, so subscribing once keeps stacked sheets in order.
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable
          tabIndex={-1}
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
          style={styles.tall}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          tall && styles.tall,
          { marginTop: insets.top + spacing.xxl, paddingBottom: insets.bottom + spacing.md },
          slideStyle,
        ]}
      >
        <Row style={styles.titleRow}>
          <Stack fill>
            <Text role="heading" aria-level={2} variant="section">
              {title}
            </Text>
          </Stack>
          <IconButton icon="close" color="muted" label={t('close')} onPress={onClose} />
        </Row>
        {header ? <View style={styles.fixed}>{header}</View> : null}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.fixed}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  tall: { flex: 1 },
  titleRow: { paddingTop: spacing.md, paddingLeft: sizes.gutter, paddingRight: spacing.sm },
  fixed: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingVertical: spacing.xs },
  content: {
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
}));
