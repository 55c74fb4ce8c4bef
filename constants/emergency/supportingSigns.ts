import type { Sign } from '@/types/emergency';

import { CIRCUMSTANCES } from './circumstances';
import { CUES } from './cues';
import { GENERAL_SYMPTOMS } from './generalSymptoms';
import { LOCAL_SYMPTOMS } from './localSymptoms';

/** Signs that count only in a combination or towards the warning score. */
export const SUPPORTING_SIGNS = {
  ...GENERAL_SYMPTOMS,
  ...LOCAL_SYMPTOMS,
  ...CIRCUMSTANCES,
  ...CUES,
} satisfies Record<string, Sign>;

export type SupportingSignName = keyof typeof SUPPORTING_SIGNS;
