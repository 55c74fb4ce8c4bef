import { WORD_CLASSES } from '@/constants/emergency/wordClasses';
import { foldText } from '@/utils/text';

import { Lexicon } from './lexicon';
import type { Token } from './tokens';

/** One word of a phrase, and where it may stand relative to the previous word. */
interface Step {
  slot: string;
  minimumOffset: number;
  maximumOffset: number;
}

export type Phrase = Step[];
/** The token indexes that matched a phrase's steps. */
export type Match = number[];

export interface IndexedText {
  tokens: Token[];
  indexesBySlot: Map<string, number[]>;
}

const ADJACENT_OFFSETS = { minimumOffset: 1, maximumOffset: 1 };
const OPERATOR_OFFSETS = new Map([
  ['..', { minimumOffset: 1, maximumOffset: 4 }],
  ['~', { minimumOffset: -6, maximumOffset: 6 }],
]);

function expandSlot(slot: string): string[] {
  return slot.split('|').flatMap((term) => {
    if (!term.startsWith('@')) return [foldText(term)];
    const wordClass = WORD_CLASSES[term.slice(1)];
    if (!wordClass) throw new Error(`Unknown word class "${term}" in slot "${slot}"`);
    return foldText(wordClass.join('|')).split('|');
  });
}

/** Compiles phrases against one shared lexicon, so that a text is scanned once for all of them. */
export class PhraseCompiler {
  private readonly lexicon = new Lexicon();
  private readonly registeredSlots = new Set<string>();

  compilePhrases(sources: readonly string[] = []): Phrase[] {
    return sources.map((source) =>
      source.split(' ').flatMap((slot, index, parts) => {
        if (OPERATOR_OFFSETS.has(slot)) return [];
        this.registerSlot(slot);
        return [{ slot, ...(OPERATOR_OFFSETS.get(parts[index - 1] ?? '') ?? ADJACENT_OFFSETS) }];
      }),
    );
  }

  indexText(tokens: Token[]): IndexedText {
    return { tokens, indexesBySlot: this.lexicon.indexWords(tokens.map(({ word }) => word)) };
  }

  private registerSlot(slot: string): void {
    if (this.registeredSlots.has(slot)) return;
    this.registeredSlots.add(slot);
    for (const term of expandSlot(slot)) this.lexicon.addTerm(term, slot);
  }
}

function extendMatch(text: IndexedText, match: Match, step: Step): Match[] {
  const previousIndex = match[match.length - 1];
  return (text.indexesBySlot.get(step.slot) ?? [])
    .filter(
      (index) =>
        previousIndex === undefined ||
        (index >= previousIndex + step.minimumOffset &&
          index <= previousIndex + step.maximumOffset &&
          text.tokens[index]?.sentenceIndex === text.tokens[previousIndex]?.sentenceIndex &&
          !match.includes(index)),
    )
    .map((index) => [...match, index]);
}

/** Finds every occurrence of `phrases`. A match stays within one sentence. */
export function findMatches(text: IndexedText, phrases: Phrase[]): Match[] {
  return phrases
    .filter((phrase) => phrase.every(({ slot }) => text.indexesBySlot.has(slot)))
    .flatMap((phrase) =>
      phrase.reduce<Match[]>(
        (matches, step) => matches.flatMap((match) => extendMatch(text, match, step)),
        [[]],
      ),
    );
}
