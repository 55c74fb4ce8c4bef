import { ACUTE_ILLNESS_SIGNS } from '@/constants/emergency/acuteIllnessSigns';
import { BREATHING_SIGNS } from '@/constants/emergency/breathingSigns';
import { CIRCULATION_SIGNS } from '@/constants/emergency/circulationSigns';
import {
  ACUTE_PHRASES,
  IDIOMS,
  LONG_STANDING_PHRASES,
  REMOTE_PAST_PHRASES,
} from '@/constants/emergency/context';
import { INJURY_SIGNS } from '@/constants/emergency/injurySigns';
import { MENTAL_STATE_SIGNS } from '@/constants/emergency/mentalStateSigns';
import { NEUROLOGICAL_SIGNS } from '@/constants/emergency/neurologicalSigns';
import { SELF_HARM_SIGN } from '@/constants/emergency/selfHarmSign';
import { SUPPORTING_SIGNS } from '@/constants/emergency/supportingSigns';
import type { Sign } from '@/types/emergency';

import { type Phrase, PhraseCompiler } from './phrases';

export interface CompiledSign {
  name: string;
  phrases: Phrase[];
  exclusions: Phrase[];
  routineContexts: Phrase[];
  /** Phrases that date a match in their clause to the patient's history. */
  historyPhrases: Phrase[];
}

interface Rules {
  compiler: PhraseCompiler;
  emergencySigns: CompiledSign[];
  supportingSigns: CompiledSign[];
  idioms: Phrase[];
  acutePhrases: Phrase[];
}

function compileSigns(compiler: PhraseCompiler, signs: Record<string, Sign>): CompiledSign[] {
  const remotePastPhrases = compiler.compilePhrases(REMOTE_PAST_PHRASES);
  const chronicPhrases = [...remotePastPhrases, ...compiler.compilePhrases(LONG_STANDING_PHRASES)];
  return Object.entries(signs).map(([name, sign]) => ({
    name,
    phrases: compiler.compilePhrases([...sign.en, ...sign.tr]),
    exclusions: compiler.compilePhrases(sign.exclusions),
    routineContexts: compiler.compilePhrases(sign.routineContexts),
    historyPhrases: sign.canBeChronic ? chronicPhrases : remotePastPhrases,
  }));
}

function compileRules(): Rules {
  const compiler = new PhraseCompiler();
  return {
    compiler,
    emergencySigns: compileSigns(compiler, {
      ...CIRCULATION_SIGNS,
      ...BREATHING_SIGNS,
      ...MENTAL_STATE_SIGNS,
      ...NEUROLOGICAL_SIGNS,
      ...INJURY_SIGNS,
      ...ACUTE_ILLNESS_SIGNS,
      selfHarm: SELF_HARM_SIGN,
    }),
    supportingSigns: compileSigns(compiler, SUPPORTING_SIGNS),
    idioms: compiler.compilePhrases(IDIOMS),
    acutePhrases: compiler.compilePhrases(ACUTE_PHRASES),
  };
}

let cachedRules: Rules | undefined;

/** Compiles the terms on first use, which keeps the work out of app start-up. */
export function getRules(): Rules {
  cachedRules ??= compileRules();
  return cachedRules;
}
