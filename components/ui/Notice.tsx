import { StyleSheet } from 'react-native';

import { radius, spacing } from '@/constants/dimensions';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/context/theme';
import { useOpenSettingsAction } from '@/hooks/useOpenSettingsAction';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { TextLink } from './TextLink';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  error: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Notice({ message, title, tone = 'accent', icon, action }: NoticeProps) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      aria-live={tone === 'error' ? 'assertive' : undefined}
      align="flex-start"
      gap="sm"
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} color={tone} />
      <Stack fill gap="xxs" align="flex-start">
        {title ? (
          <Text variant="cardTitle" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" color={tone}>
          {message}
        </Text>
        {action && (
          <TextLink trailingIcon="chevron-forward" {...action} color={tone} style={styles.action} />
        )}
      </Stack>
    </Row>
  );
}

/** Explains a denied permission and opens the app's page in the system settings. */
export function PermissionNotice(props: Pick<NoticeProps, 'title' | 'message' | 'icon'>) {
  const action = useOpenSettingsAction();
  return <Notice tone="warning" action={action} {...props} />;
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
  action: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
