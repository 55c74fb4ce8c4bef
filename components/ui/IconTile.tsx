import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes } from '@/constants/dimensions';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/context/theme';

import { Icon, type IconName } from './Icon';

const CORNER_RATIO = radius.tile / sizes.touchTarget;

interface TileProps {
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function Tile({
  tone = 'accent',
  size = sizes.touchTarget,
  round,
  children,
}: PropsWithChildren<TileProps>) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  const borderRadius = round ? radius.pill : size * CORNER_RATIO;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      {children}
    </View>
  );
}

export function IconTile({
  icon,
  tone = 'accent',
  size = sizes.touchTarget,
  round,
}: TileProps & { icon: IconName }) {
  return (
    <Tile tone={tone} size={size} round={round}>
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
