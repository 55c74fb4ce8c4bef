import { View } from 'react-native';

import { radius, spacing } from '@/constants/dimensions';
import { shadows, type Tone } from '@/constants/palette';
import { createStyleHook, usePalette } from '@/context/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Layout';
import { Skeleton } from './Skeleton';

const DIAMETER = 184;

export interface IllustrationProps {
  icon: IconName;
  secondaryIcon?: IconName;
  tone?: Tone;
}

/** Two tilted cards on a tinted disc. */
export function Illustration({
  icon,
  tone = 'accent',
  secondaryIcon = 'sparkles',
}: IllustrationProps) {
  const styles = useStyles();
  const backgroundColor = usePalette()[`${tone}Tint`];
  const lines = (
    <Stack fill gap={6}>
      <Skeleton height={7} />
      <Skeleton height={7} width="60%" />
    </Stack>
  );
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor }]}>
      <Row gap="sm" style={[styles.card, styles.backCard]}>
        <IconTile round icon={icon} tone={tone} size={34} />
        {lines}
      </Row>
      <Row gap="sm" style={[styles.card, styles.frontCard]}>
        <IconTile
          round
          icon={secondaryIcon}
          tone={tone === 'accent' ? 'success' : 'neutral'}
          size={34}
        />
        {lines}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  disc: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  card: {
    width: 148,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
    boxShadow: shadows.card,
  },
  backCard: { transform: [{ translateX: -6 }, { rotate: '-6deg' }] },
  frontCard: { transform: [{ translateX: 10 }, { rotate: '4deg' }] },
}));
