import { COMBINATIONS } from '@/constants/emergency/combinations';
import {
  SIGN_WEIGHTS,
  THRESHOLD_STEP_WORD_COUNTS,
  WARNING_SCORE_THRESHOLD,
} from '@/constants/emergency/warningScore';
import type { EmergencyKind } from '@/types/emergency';

import { findNegations } from './emergencyCheck/negation';
import { findMatches, type IndexedText, type Match } from './emergencyCheck/phrases';
import { type CompiledSign, getRules } from './emergencyCheck/rules';
import { tokeniseText } from './emergencyCheck/tokens';

const MAX_EXCLUSION_DISTANCE = 5;

interface AnalysedText extends IndexedText {
  negations: Map<number, number>;
  idioms: Match[];
}

function analyseText(text: string): AnalysedText {
  const { compiler, idioms } = getRules();
  const indexedText = compiler.indexText(tokeniseText(text));
  return {
    ...indexedText,
    negations: findNegations(indexedText.tokens),
    idioms: findMatches(indexedText, idioms),
  };
}

/** A phrase that contains the negator ("not breathing") is not negated by it. */
function isNegated(text: AnalysedText, match: Match): boolean {
  return match.some((index) => {
    const negatorIndex = text.negations.get(index);
    return negatorIndex !== undefined && !match.includes(negatorIndex);
  });
}

/** Whether the match uses only part of an idiom, such as "blood" in "blood test". */
function isIdiomatic(text: AnalysedText, match: Match): boolean {
  const isMatched = (index: number) => match.includes(index);
  return text.idioms.some((idiom) => idiom.some(isMatched) && !idiom.every(isMatched));
}

function areNearby({ tokens }: AnalysedText, first: Match, second: Match): boolean {
  return first.some((firstIndex) =>
    second.some(
      (secondIndex) =>
        Math.abs(firstIndex - secondIndex) <= MAX_EXCLUSION_DISTANCE &&
        tokens[firstIndex]?.clauseIndex === tokens[secondIndex]?.clauseIndex,
    ),
  );
}

function partitionMatches(text: AnalysedText, sign: CompiledSign) {
  const matches = findMatches(text, sign.phrases);
  const exclusions = matches.length > 0 ? findMatches(text, sign.exclusions) : [];
  const isDismissed = (match: Match) =>
    isNegated(text, match) ||
    isIdiomatic(text, match) ||
    exclusions.some((exclusion) => areNearby(text, match, exclusion));
  return {
    affirmed: matches.filter((match) => !isDismissed(match)),
    dismissed: matches.filter(isDismissed),
  };
}

/**
 * Context applies only to its own clause or sentence. In "diabetic for years, his face is
 * drooping", the duration says nothing about the face.
 */
function hasCurrentMatch(text: AnalysedText, sign: CompiledSign, matches: Match[]): boolean {
  const getTokens = (match: Match) => match.flatMap((index) => text.tokens[index] ?? []);
  const historyTokens = findMatches(text, sign.historyPhrases).flatMap(getTokens);
  const routineTokens = findMatches(text, sign.routineContexts).flatMap(getTokens);
  return matches
    .flatMap(getTokens)
    .some(
      ({ clauseIndex, sentenceIndex }) =>
        !historyTokens.some((token) => token.clauseIndex === clauseIndex) &&
        !routineTokens.some((token) => token.sentenceIndex === sentenceIndex),
    );
}

function findEmergencySigns(text: AnalysedText): string[] {
  const { emergencySigns, acutePhrases } = getRules();
  const isAcute = findMatches(text, acutePhrases).some((match) => !isNegated(text, match));
  return emergencySigns
    .filter((sign) => {
      const matches = partitionMatches(text, sign).affirmed;
      return matches.length > 0 && (isAcute || hasCurrentMatch(text, sign, matches));
    })
    .map(({ name }) => name);
}

/** Words of a dismissed sign ("no chest pain", "can't breathe through my nose") are not cues. */
function findSupportingSigns(text: AnalysedText): Set<string> {
  const { emergencySigns, supportingSigns } = getRules();
  const dismissedIndexes = new Set(
    emergencySigns.flatMap((sign) => partitionMatches(text, sign).dismissed).flat(),
  );
  const isReported = (match: Match) => match.some((index) => !dismissedIndexes.has(index));
  return new Set(
    supportingSigns
      .filter((sign) => partitionMatches(text, sign).affirmed.some(isReported))
      .map(({ name }) => name),
  );
}

function findCombinations(signNames: Set<string>): string[] {
  return Object.entries(COMBINATIONS)
    .filter(([, groups]) => groups.every((group) => group.some((name) => signNames.has(name))))
    .map(([name]) => name);
}

function reachesWarningScore(signNames: Set<string>, wordCount: number): boolean {
  const score = Object.entries(SIGN_WEIGHTS)
    .filter(([name]) => signNames.has(name))
    .reduce((total, [, weight]) => total + weight, 0);
  const stepCount = THRESHOLD_STEP_WORD_COUNTS.filter((limit) => wordCount > limit).length;
  return score >= WARNING_SCORE_THRESHOLD + stepCount;
}

/** Names the rules that `text` triggers. The names are for scoring, never for patients. */
export function findEmergencyRules(text: string): string[] {
  const analysedText = analyseText(text);
  const supportingSignNames = findSupportingSigns(analysedText);
  const isAboveThreshold = reachesWarningScore(supportingSignNames, analysedText.tokens.length);
  return [
    ...findEmergencySigns(analysedText),
    ...findCombinations(supportingSignNames),
    ...(isAboveThreshold ? ['warningScore'] : []),
  ];
}

/** Tells self-harm apart from other emergencies, so that the banner can choose its wording. */
export function classifyEmergency(text: string): EmergencyKind | null {
  const ruleNames = findEmergencyRules(text);
  if (ruleNames.length === 0) return null;
  return ruleNames.includes('selfHarm') ? 'selfHarm' : 'medical';
}

/** Whether Turkish or English `text` may describe an emergency. In doubt, it returns true. */
export function detectEmergency(text: string): boolean {
  return classifyEmergency(text) !== null;
}
