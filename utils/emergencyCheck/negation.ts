import {
  CLAUSE_OPENERS,
  FINITE_VERB_PATTERN,
  LIST_TERMINATORS,
  NEGATION_CANCELLERS,
  NEGATION_GRAMMARS,
} from '@/constants/emergency/context';

import { parseWordSet, type Token } from './tokens';

const MAX_LIST_WORD_COUNT = 10;

const grammars = NEGATION_GRAMMARS.map((grammar) => ({
  direction: grammar.direction,
  negators: parseWordSet(`${grammar.negators}|${grammar.listNegators}`),
  listNegators: parseWordSet(grammar.listNegators),
  listConjunctions: parseWordSet(grammar.listConjunctions),
  fillers: parseWordSet(grammar.fillers),
}));
const cancellers = parseWordSet(NEGATION_CANCELLERS);
const listTerminators = parseWordSet(`${LIST_TERMINATORS}|${CLAUSE_OPENERS}`);

type Grammar = (typeof grammars)[number];

/** Returns the index of the first word past `startIndex`, in its clause, that is not a filler. */
function findHeadIndex(tokens: Token[], startIndex: number, grammar: Grammar): number {
  const clauseIndex = tokens[startIndex]?.clauseIndex;
  for (let index = startIndex + grammar.direction; ; index += grammar.direction) {
    const token = tokens[index];
    if (!token || token.clauseIndex !== clauseIndex) return startIndex;
    if (!grammar.fillers.has(token.word)) return index;
  }
}

/** Returns the index of the last item in a list that starts at `headIndex`. */
function findListEndIndex(tokens: Token[], headIndex: number, grammar: Grammar): number {
  const sentenceIndex = tokens[headIndex]?.sentenceIndex;
  let endIndex = headIndex;
  for (let distance = 1; distance <= MAX_LIST_WORD_COUNT; distance += 1) {
    const index = headIndex + distance * grammar.direction;
    const token = tokens[index];
    if (!token || token.sentenceIndex !== sentenceIndex) break;
    if (listTerminators.has(token.word) || FINITE_VERB_PATTERN.test(token.word)) break;
    if (grammar.listConjunctions.has(token.word)) endIndex = findHeadIndex(tokens, index, grammar);
  }
  return endIndex;
}

/**
 * Maps the index of each negated word to the index of its negator. The scope is narrow on
 * purpose: a scope that is too wide hides an emergency, and a narrow one only adds a banner.
 */
export function findNegations(tokens: Token[]): Map<number, number> {
  const negations = new Map<number, number>();
  const cancelledClauses = new Set(
    tokens.filter((token) => cancellers.has(token.word)).map((token) => token.clauseIndex),
  );
  tokens.forEach(({ word, clauseIndex }, negatorIndex) => {
    const grammar = grammars.find(({ negators }) => negators.has(word));
    if (!grammar || cancelledClauses.has(clauseIndex)) return;
    const headIndex = findHeadIndex(tokens, negatorIndex, grammar);
    const isList = headIndex !== negatorIndex && grammar.listNegators.has(word);
    const endIndex = isList ? findListEndIndex(tokens, headIndex, grammar) : headIndex;
    for (let index = endIndex; index !== negatorIndex; index -= grammar.direction) {
      negations.set(index, negatorIndex);
    }
  });
  return negations;
}
