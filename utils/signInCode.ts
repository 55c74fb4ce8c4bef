export const CODE_LENGTH = 6;

/**
 * Extracts the code from typed or pasted `text`. A complete code wins over other digits, such as
 * those typed before the paste or the "10 minutes" of the email's sentence.
 */
export function parseCode(text: string): string {
  const completeCode = /\d{3}[\s-]?\d{3}(?!\d)/.exec(text)?.[0];
  const digits = text.replace(/\D/g, '');
  // A seventh keystroke must not shift the code that is already complete.
  if (text === digits && digits.length === CODE_LENGTH + 1) return digits.slice(0, CODE_LENGTH);
  return (completeCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
