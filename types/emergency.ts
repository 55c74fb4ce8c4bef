/** A symptom or circumstance, recognised by any of its phrases. docs/emergency.md has the syntax. */
export interface Sign {
  en: readonly string[];
  tr: readonly string[];
  /** Phrases that give a match in their clause another meaning, as "nose" does for "can't breathe". */
  exclusions?: readonly string[];
  /** Phrases that mark the sign in their sentence as routine, unless the text has an acute marker. */
  routineContexts?: readonly string[];
  /** Whether a duration in the sign's own clause ("for years") also marks it as routine. */
  canBeChronic?: boolean;
}

export type EmergencyKind = 'medical' | 'selfHarm';
