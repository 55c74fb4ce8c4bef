import { sizes } from '@/constants/dimensions';
import type { Tone } from '@/constants/palette';
import { fontFamilies } from '@/constants/typography';
import { getInitials } from '@/utils/text';

import { Tile } from './IconTile';
import { Text } from './Text';

const avatarTones: Tone[] = ['accent', 'teal', 'violet', 'rose'];
const fontSizeRatio = 0.35;

/** A name has the same tone on every screen. */
export function getNameTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return avatarTones[checksum % avatarTones.length] ?? 'accent';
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
    fontSize: size * fontSizeRatio,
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
