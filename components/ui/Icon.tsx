import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorName } from '@/constants/palette';
import { usePalette } from '@/context/theme';

type CommunityIconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An Ionicons name, or a Material Community name for subjects that Ionicons lacks. */
export type IconName = keyof typeof Ionicons.glyphMap | { community: CommunityIconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function isCommunityIconName(name: string): name is CommunityIconName {
  return name in MaterialCommunityIcons.glyphMap;
}

/** Decorative: the enclosing control or adjacent text carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const glyphProps = { size, color: usePalette()[color], 'aria-hidden': true };
  return typeof name === 'string' ? (
    <Ionicons name={name} {...glyphProps} />
  ) : (
    <MaterialCommunityIcons name={name.community} {...glyphProps} />
  );
}
