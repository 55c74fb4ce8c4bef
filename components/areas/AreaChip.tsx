import { Chip } from '@/components/ui';
import { useLanguage } from '@/hooks/useLanguage';

import { type AreaAppearance, getAreaAppearance } from './appearance';

interface AreaChipProps {
  area: AreaAppearance & { nameEn: string; nameTr: string };
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  onPress: () => void;
}

export function AreaChip({ area, ...chipProps }: AreaChipProps) {
  const { icon, tone } = getAreaAppearance(area);
  const label = useLanguage() === 'tr' ? area.nameTr : area.nameEn;
  return <Chip label={label} icon={icon} iconColor={tone} {...chipProps} />;
}
