import type { TFunction } from 'i18next';
import { z } from 'zod';

import { maxTextLengths } from '@/constants/appointments';

import { countCodePoints } from './text';

function createLimitedText(max: number, message: string) {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= max, message);
}

export function createNoteSchema(t: TFunction<'booking'>) {
  const max = maxTextLengths.note;
  return z.object({ note: createLimitedText(max, t('summary.noteTooLong', { max })) });
}

export function createReasonSchema(t: TFunction<'calendar'>) {
  const max = maxTextLengths.reason;
  return z.object({
    reason: createLimitedText(max, t('reasonTooLong', { max })).min(1, t('reasonRequired')),
  });
}

export function createReviewSchema(t: TFunction<'appointments'>) {
  const max = maxTextLengths.review;
  return z.object({
    rating: z.number().min(1, t('review.ratingRequired')),
    text: createLimitedText(max, t('review.textTooLong', { max })),
  });
}
