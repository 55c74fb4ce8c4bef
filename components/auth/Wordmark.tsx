import Svg, { Path, Rect } from 'react-native-svg';

import { Row, Text } from '@/components/ui';
import { lightPalette } from '@/constants/palette';

const BUBBLE_PATH = 'M50 0a50 50 0 0 1 0 100H11A11 11 0 0 1 0 89V50A50 50 0 0 1 50 0Z';
const PLUS_PATH = 'M50 30v40M30 50h40';

/** The mark and the product name, for the hero gradient. */
export function Wordmark({ compact }: { compact?: boolean }) {
  const size = compact ? 28 : 44;
  return (
    <Row accessible role="img" aria-label="Esen" gap={compact ? 'sm' : 'md'}>
      <Svg width={size} height={size} viewBox="-26 -26 152 152">
        <Rect x={-26} y={-26} width={152} height={152} rx={46} fill={lightPalette.white} />
        <Path d={BUBBLE_PATH} fill={lightPalette.accent} />
        <Path d={PLUS_PATH} stroke={lightPalette.white} strokeWidth={13} strokeLinecap="round" />
      </Svg>
      <Text allowFontScaling={false} variant={compact ? 'section' : 'title'} color="onHero">
        esen
      </Text>
    </Row>
  );
}
