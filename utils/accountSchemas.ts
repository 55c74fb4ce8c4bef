import type { TFunction } from 'i18next';
import { z } from 'zod';

import { displayNameLength, minBirthYear, waterGoalRangeMl } from '@/constants/account';

import { countCodePoints } from './text';
import { parseMillilitres } from './water';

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
  const { min, max } = displayNameLength;
  return z.object({
    displayName: z
      .string()
      .trim()
      .refine((name) => countCodePoints(name) >= min, t('details.nameRequired'))
      .refine((name) => countCodePoints(name) <= max, t('details.nameTooLong', { max })),
  });
}

export function createInviteSchema(t: Translate) {
  return createNameSchema(t).extend({ inviteCode: z.string().trim().min(1, t('invite.required')) });
}

export function createPatientDetailsSchema(t: Translate) {
  const currentYear = new Date().getFullYear();
  const isValidYear = (year: number) =>
    Number.isInteger(year) && year >= minBirthYear && year <= currentYear;
  return createNameSchema(t).extend({
    birthYear: z
      .string()
      .trim()
      .transform((text) => (text === '' ? null : Number(text)))
      .refine(
        (year) => year === null || isValidYear(year),
        t('details.birthYearInvalid', { min: minBirthYear, max: currentYear }),
      ),
    city: z.string().min(1, t('details.cityRequired')),
  });
}

export function createWaterGoalSchema(rangeMessage: string) {
  const { min, max } = waterGoalRangeMl;
  return z.object({
    waterGoalMl: z
      .string()
      .transform(parseMillilitres)
      .pipe(z.number(rangeMessage).min(min, rangeMessage).max(max, rangeMessage)),
  });
}
