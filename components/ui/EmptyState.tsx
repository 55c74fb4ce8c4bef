import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/dimensions';

import { type Action, Button } from './Button';
import { IconTile } from './IconTile';
import { Illustration, type IllustrationProps } from './Illustration';
import { Stack } from './Layout';
import { Text } from './Text';

interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  action?: Action;
  /** A tile instead of the illustration, for one section of a screen. */
  compact?: boolean;
}

export function EmptyState({ title, message, action, compact, ...illustration }: EmptyStateProps) {
  return (
    <Stack align="center" justify="center" gap={compact ? 'md' : 'xl'} style={styles.container}>
      {compact ? (
        <IconTile icon={illustration.icon} tone={illustration.tone} size={56} />
      ) : (
        <Illustration {...illustration} />
      )}
      <Stack gap={compact ? 'xs' : 'sm'} style={styles.text}>
        <Text
          role="heading"
          aria-level={2}
          variant={compact ? 'cardTitle' : 'section'}
          align="center"
        >
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Stack>
      {action && (
        <Button
          {...action}
          variant={compact ? 'tonal' : 'primary'}
          size={compact ? 'small' : 'regular'}
          style={styles.action}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xl },
  text: { maxWidth: 320 },
  action: { paddingHorizontal: spacing.xxl },
});
