import { sizes } from '@/constants/dimensions';
import type { Tone } from '@/constants/palette';
import { fontFamilies } from '@/constants/typography';
import { getInitials } from '@/utils/text';

import { Tile } from './IconTile';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['accent', 'violet', 'teal', 'rose'];
const FONT_SIZE_RATIO = 0.35;

/** A name has the same tone on every screen. */
export function getNameTone(name: string): Tone {
  const hash = Array.from(name).reduce(
    (sum, letter) => (sum * 903 + letter.charCodeAt(0)) % 997,
    0,
  );
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'accent';
}

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
  /** Round for the signed-in user; a tile for everyone else. */
  round?: boolean;
}

export function Avatar({
  name,
  size = sizes.touchTarget,
  tone = getNameTone(name),
  round,
}: AvatarProps) {
  const font = {
    fontFamily: fontFamilies.bold,
    fontSize: size * FONT_SIZE_RATIO,
    lineHeight: size / 2,
  };
  return (
    <Tile tone={tone} size={size} round={round}>
      <Text allowFontScaling={false} color={tone} style={font}>
        {getInitials(name)}
      </Text>
    </Tile>
  );
}
