import { z } from 'zod';

import { countCodePoints } from '../text';
import { parseMillilitres } from '../water';

/** Trimmed text of at most `maxLength` code points, which is how the server counts. */
export function createTextSchema(maxLength: number, tooLongMessage: string) {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, tooLongMessage);
}

export function createMillilitresSchema(
  { min, max }: { min: number; max: number },
  message: string,
) {
  return z.string().transform(parseMillilitres).pipe(z.number(message).min(min).max(max));
}
