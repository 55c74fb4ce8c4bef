import { CLAUSE_OPENERS, FINITE_VERB_PATTERN } from '@/constants/emergency/context';
import { foldText } from '@/utils/text';

export interface Token {
  word: string;
  sentenceIndex: number;
  clauseIndex: number;
}

const TOKEN_PATTERN = /\d+(?:[.,]\d+)?|[a-z]+|[.!?;,:\n]/g;
const SENTENCE_TERMINATORS = '.!?;';
// People break lines in mid-sentence, so a line break ends only the clause.
const CLAUSE_TERMINATORS = ',:\n';

/** Parses "a|b|c" into a set of folded words. */
export function parseWordSet(words: string): Set<string> {
  return new Set(foldText(words).split('|'));
}

const clauseOpeners = parseWordSet(CLAUSE_OPENERS);

function normaliseText(text: string): string {
  return foldText(text)
    .replace(/['’‘`´]/g, '')
    .replace(/\.{2,}|…/g, ',')
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(/\bcan not\b/g, 'cannot')
    .replace(/\b(could|do|does|have|has) not\b/g, '$1nt')
    .replace(/\bwill not\b/g, 'wont')
    .replace(/\bnot able\b/g, 'unable');
}

/** Splits text into folded words and numbers, each with its sentence and clause. */
export function tokeniseText(text: string): Token[] {
  const tokens: Token[] = [];
  let sentenceIndex = 0;
  let clauseIndex = 0;
  for (const word of normaliseText(text).match(TOKEN_PATTERN) ?? []) {
    if (SENTENCE_TERMINATORS.includes(word)) {
      sentenceIndex += 1;
      clauseIndex += 1;
    } else if (CLAUSE_TERMINATORS.includes(word)) {
      clauseIndex += 1;
    } else {
      if (clauseOpeners.has(word)) clauseIndex += 1;
      tokens.push({ word, sentenceIndex, clauseIndex });
      if (FINITE_VERB_PATTERN.test(word)) clauseIndex += 1;
    }
  }
  return tokens;
}
