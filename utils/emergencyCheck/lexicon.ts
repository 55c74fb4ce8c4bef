import { NEGATIVE_SUFFIX_PATTERN } from '@/constants/emergency/context';

const NUMBER_RANGE_PATTERN = /^([\d.]+?)\.\.([\d.]+)$/;
const MAX_STEM_LENGTH = 16;
const MIN_TRANSPOSITION_LENGTH = 5;
const MIN_OMISSION_LENGTH = 7;
// A stem matches a negative verb only if it spells out this much of the negative suffix.
const NEGATIVE_SUFFIX_LENGTH = 3;

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

/** Lists `term` with two inner letters transposed or one omitted. */
function listMisspellings(term: string): string[] {
  const letterCount = term.endsWith('*') ? term.length - 1 : term.length;
  const misspellings: string[] = [];
  if (letterCount < MIN_TRANSPOSITION_LENGTH) return misspellings;
  for (let index = 1; index < letterCount - 1; index += 1) {
    const prefix = term.slice(0, index);
    misspellings.push(`${prefix}${term[index + 1]}${term[index]}${term.slice(index + 2)}`);
    if (letterCount >= MIN_OMISSION_LENGTH) misspellings.push(prefix + term.slice(index + 1));
  }
  return misspellings;
}

/** Lists the terms that could match `word`: the word itself and each prefix as a stem. */
function listCandidateTerms(word: string): string[] {
  const suffixIndex = word.search(NEGATIVE_SUFFIX_PATTERN);
  const minimumLength = suffixIndex > 1 ? suffixIndex + NEGATIVE_SUFFIX_LENGTH : 2;
  const terms = [word];
  for (let length = minimumLength; length <= Math.min(word.length, MAX_STEM_LENGTH); length += 1) {
    terms.push(`${word.slice(0, length)}*`);
  }
  return terms;
}

/** An inverted index from terms (words, stems and number ranges) to the slots that accept them. */
export class Lexicon {
  private readonly slotsByTerm = new Map<string, string[]>();
  private readonly termsByMisspelling = new Map<string, string[]>();
  private readonly numberRanges: { minimum: number; maximum: number; slot: string }[] = [];

  addTerm(term: string, slot: string): void {
    const range = NUMBER_RANGE_PATTERN.exec(term);
    if (range) {
      this.numberRanges.push({ minimum: Number(range[1]), maximum: Number(range[2]), slot });
      return;
    }
    if (!this.slotsByTerm.has(term)) {
      for (const misspelling of listMisspellings(term)) {
        appendValue(this.termsByMisspelling, misspelling, term);
      }
    }
    appendValue(this.slotsByTerm, term, slot);
  }

  /** Maps each slot to the indexes of the words that it accepts. */
  indexWords(words: string[]): Map<string, number[]> {
    const indexesBySlot = new Map<string, number[]>();
    words.forEach((word, index) => {
      for (const slot of this.findSlots(word)) appendValue(indexesBySlot, slot, index);
    });
    return indexesBySlot;
  }

  private findSlots(word: string): Set<string> {
    const value = Number(word.replace(',', '.'));
    const rangeSlots = Number.isNaN(value)
      ? []
      : this.numberRanges
          .filter(({ minimum, maximum }) => minimum <= value && value <= maximum)
          .map(({ slot }) => slot);
    const termSlots = this.findTerms(word).flatMap((term) => this.slotsByTerm.get(term) ?? []);
    return new Set([...rangeSlots, ...termSlots]);
  }

  private findTerms(word: string): string[] {
    const candidates = listCandidateTerms(word);
    const exactTerms = candidates.filter((term) => this.slotsByTerm.has(term));
    if (exactTerms.length > 0) return exactTerms;
    return candidates.flatMap((term) => this.termsByMisspelling.get(term) ?? []);
  }
}
