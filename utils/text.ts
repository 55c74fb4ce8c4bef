/**
 * Folds case and diacritics for searching: `İstanbul`, `ISTANBUL` and `ıstanbul` all give
 * `istanbul`. `toLowerCase` alone is wrong for the dotted and dotless i of Turkish.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i')
    .toLowerCase();
}

/** The length that the server checks: code points after trimming, not UTF-16 units. */
export function countCodePoints(text: string): number {
  return [...text.trim()].length;
}

/** The first letters of the first two words, with `i` capitalised to `İ` as in Turkish. */
export function getInitials(name: string): string {
  const words = name.normalize('NFC').match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .replace(/i/g, 'İ')
    .toUpperCase();
}
