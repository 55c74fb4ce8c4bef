import type { TFunction } from 'i18next';
import { z } from 'zod';

import { DISPLAY_NAME_LENGTH, MIN_BIRTH_YEAR, WATER_GOAL_ML } from '@/constants/account';

import { countCodePoints } from '../text';
import { createMillilitresSchema, createTextSchema } from './fields';

type Translate = TFunction<'auth'>;

export function createEmailSchema(t: Translate) {
  // A Turkish keyboard capitalises "i" to "İ", whose default lower case is two code points.
  const normalizeEmail = (text: string) => text.trim().replace(/İ/g, 'i').toLowerCase();
  return z.object({
    email: z
      .string()
      .transform(normalizeEmail)
      .pipe(z.email(t('email.invalid'))),
  });
}

export function createNameSchema(t: Translate) {
  const { min, max } = DISPLAY_NAME_LENGTH;
  return z.object({
    displayName: createTextSchema(max, t('details.nameTooLong', { max })).refine(
      (name) => countCodePoints(name) >= min,
      t('details.nameRequired'),
    ),
  });
}

export function createInviteSchema(t: Translate) {
  return createNameSchema(t).extend({ inviteCode: z.string().trim().min(1, t('invite.required')) });
}

export function createPatientDetailsSchema(t: Translate) {
  const currentYear = new Date().getFullYear();
  const isValidYear = (year: number) =>
    Number.isInteger(year) && year >= MIN_BIRTH_YEAR && year <= currentYear;
  return createNameSchema(t).extend({
    birthYear: z
      .string()
      .trim()
      .transform((text) => (text === '' ? null : Number(text)))
      .refine(
        (year) => year === null || isValidYear(year),
        t('details.birthYearInvalid', { min: MIN_BIRTH_YEAR, max: currentYear }),
      ),
    city: z.string().min(1, t('details.cityRequired')),
  });
}

export function createWaterGoalSchema(rangeMessage: string) {
  return z.object({ waterGoalMl: createMillilitresSchema(WATER_GOAL_ML, rangeMessage) });
}
