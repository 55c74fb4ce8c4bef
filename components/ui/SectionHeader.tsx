import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/dimensions';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import type { Action } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionHeaderProps {
  title: string;
  action?: Action & { accessibilityLabel?: string };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  const hasLargeText = useHasLargeText();
  return (
    <Row wrap={hasLargeText} justify="space-between" style={styles.header}>
      <Text role="heading" aria-level={2} variant="section">
        {title}
      </Text>
      {action && <TextLink {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm },
  // The touch target overlaps the surrounding gaps instead of making the header taller.
  action: { marginVertical: -10 },
});
