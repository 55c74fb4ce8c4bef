/** A symptom or circumstance, recognised by any of its phrases. docs/emergency.md has the syntax. */
export interface Sign {
  en: readonly string[];
  tr: readonly string[];
  /** Phrases that give a nearby match another meaning, as "nose" does for "can't breathe". */
  exclusions?: readonly string[];
  /** Phrases that mark the sign as long-standing, unless the text also has an acute marker. */
  routineContexts?: readonly string[];
}

export type EmergencyKind = 'medical' | 'selfHarm';
