import { Chip } from '@/components/ui';
import { useLocalizedName } from '@/hooks/useAreas';

import { type AreaAppearance, getAreaAppearance } from './appearance';

interface AreaChipProps {
  area: AreaAppearance & { nameEn: string; nameTr: string };
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  onPress: () => void;
}

export function AreaChip({ area, ...chipProps }: AreaChipProps) {
  const { icon, tone } = getAreaAppearance(area);
  const getName = useLocalizedName();
  return <Chip label={getName(area)} icon={icon} iconColor={tone} {...chipProps} />;
}
