import { IconTile } from '@/components/ui';

import { type AreaAppearance, getAreaAppearance } from './appearance';

export function AreaIcon({ area, size }: { area: AreaAppearance | undefined; size?: number }) {
  return <IconTile {...getAreaAppearance(area)} size={size} />;
}
