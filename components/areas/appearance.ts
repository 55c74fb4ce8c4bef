import { type IconName, isCommunityIconName } from '@/components/ui';
import { type Tone, tones } from '@/constants/palette';

export interface AreaAppearance {
  icon: string;
  tone: string;
}

/** The operator can add an area at any time, so an unknown icon or tone gets a default. */
export function getAreaAppearance(area: AreaAppearance | undefined): {
  icon: IconName;
  tone: Tone;
} {
  return {
    icon: { community: area && isCommunityIconName(area.icon) ? area.icon : 'medical-bag' },
    tone: tones.find((tone) => tone === area?.tone) ?? 'accent',
  };
}
