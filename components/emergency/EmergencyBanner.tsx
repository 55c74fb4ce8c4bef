import { useDeferredValue, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Button, Icon, Row, Stack, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/dimensions';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { usePalette } from '@/context/theme';
import { showToast } from '@/context/toast';
import type { EmergencyKind } from '@/types/emergency';
import { classifyEmergency } from '@/utils/emergency';

const EMERGENCY_NUMBER = '112';

const APPEARANCES = {
  medical: { tone: 'error', icon: 'warning', buttonVariant: 'destructive' },
  selfHarm: { tone: 'accent', icon: 'heart', buttonVariant: 'primary' },
} as const;

interface EmergencyBannerProps {
  text: string;
  /** Omits the footnote, for a composer that shares the screen with the keyboard. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Offers a call to 112 when `text` may describe an emergency. It never blocks the patient. */
export function EmergencyBanner({ text, ...props }: EmergencyBannerProps) {
  // Deferring lets the keystroke render before the check runs.
  const deferredText = useDeferredValue(text);
  const kind = useMemo(() => classifyEmergency(deferredText), [deferredText]);
  return kind && <EmergencyNotice kind={kind} {...props} />;
}

type EmergencyNoticeProps = Omit<EmergencyBannerProps, 'text'> & { kind: EmergencyKind };

function EmergencyNotice({ kind, compact, style }: EmergencyNoticeProps) {
  const { t } = useTranslation('emergency');
  const { links } = useDeviceServices();
  const { tone, icon, buttonVariant } = APPEARANCES[kind];
  const backgroundColor = usePalette()[`${tone}Tint`];
  const title = t(`${kind}.title`);
  const message = t(`${kind}.message`);

  // Focus stays in the text field, and VoiceOver does not announce live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  const callEmergencyNumber = () => {
    links.openDialler(EMERGENCY_NUMBER).catch(() => showToast(t('callFailed'), { tone: 'error' }));
  };

  return (
    <Stack role="alert" gap="sm" style={[styles.banner, { backgroundColor }, style]}>
      <Row gap="sm">
        <Icon name={icon} color={tone} />
        <Text variant="cardTitle" color={tone}>
          {title}
        </Text>
      </Row>
      <Text variant="metadata">{message}</Text>
      <Button
        size="small"
        variant={buttonVariant}
        icon="call"
        label={t('call')}
        onPress={callEmergencyNumber}
      />
      {!compact && (
        <Text variant="metadata" color="secondary">
          {t('abroad')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radius.control },
});
