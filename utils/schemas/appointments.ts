import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MAX_TEXT_LENGTHS } from '@/constants/appointments';

import { createTextSchema } from './fields';

export function createNoteSchema(t: TFunction<'booking'>) {
  const max = MAX_TEXT_LENGTHS.note;
  return z.object({ note: createTextSchema(max, t('summary.noteTooLong', { max })) });
}

export function createReasonSchema(t: TFunction<'calendar'>) {
  const max = MAX_TEXT_LENGTHS.reason;
  return z.object({
    reason: createTextSchema(max, t('reasonTooLong', { max })).min(1, t('reasonRequired')),
  });
}

export function createReviewSchema(t: TFunction<'appointments'>) {
  const max = MAX_TEXT_LENGTHS.review;
  return z.object({
    rating: z.number().min(1, t('review.ratingRequired')),
    text: createTextSchema(max, t('review.textTooLong', { max })),
  });
}
