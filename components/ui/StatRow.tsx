import { spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export function StatRow({ stats }: { stats: { value: string; label: string; icon?: IconName }[] }) {
  const styles = useStyles();
  return (
    <Card padded={false} style={styles.card}>
      {stats.map(({ value, label, icon }, index) => (
        <Stack
          key={label}
          accessible
          fill
          align="center"
          gap={0}
          style={[styles.stat, index > 0 && styles.divided]}
        >
          <Row gap="xs">
            {icon && <Icon name={icon} size={16} color={icon === 'star' ? 'star' : 'text'} />}
            <Text variant="section" align="center">
              {value}
            </Text>
          </Row>
          <Text variant="metadata" color="muted" align="center">
            {label}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { flexDirection: 'row', paddingVertical: spacing.md },
  stat: { paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: palette.border },
}));
