import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadeIn, IconButton, Stack, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/dimensions';
import { durations } from '@/constants/motion';
import { shadows } from '@/constants/palette';
import { createStyleHook } from '@/context/theme';
import type { PushNewEvent } from '@/types/generated';

import { NotificationIcon } from './NotificationIcon';

interface NotificationBannerProps {
  push: PushNewEvent;
  onPress: () => void;
  onDismiss: () => void;
}

export function NotificationBanner({ push, onPress, onDismiss }: NotificationBannerProps) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${push.title}. ${push.body}`);
    const timer = setTimeout(onDismiss, durations.toast);
    return () => clearTimeout(timer);
  }, [push, onDismiss]);

  return (
    <FadeIn
      role="alert"
      offset={-spacing.xxl}
      style={[styles.banner, { top: insets.top + spacing.sm }]}
    >
      <Touchable onPress={onPress} style={styles.content}>
        <NotificationIcon kind={push.link.kind} />
        <Stack fill gap={0}>
          <Text variant="cardTitle">{push.title}</Text>
          <Text variant="metadata" color="secondary">
            {push.body}
          </Text>
        </Stack>
      </Touchable>
      <IconButton icon="close" color="secondary" label={t('dismiss')} onPress={onDismiss} />
    </FadeIn>
  );
}

const useStyles = createStyleHook((palette) => ({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.card,
    backgroundColor: palette.raised,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
}));
