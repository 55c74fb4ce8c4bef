import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  MAX_MEDICATION_DOSE_LENGTH,
  MAX_MEDICATION_NAME_LENGTH,
  WATER_AMOUNT_ML,
} from '@/constants/health';
import type { MedicationDetails } from '@/types/health';

import { formatIsoDate, shiftDate } from '../dates';
import { createMillilitresSchema, createTextSchema } from './fields';

/** Offered in this order as times are added, until the patient picks their own. */
const DEFAULT_TIMES = ['08:00', '20:00', '14:00', '23:00', '11:00', '17:00'] as const;

export function getUnusedTime(times: string[]): string {
  return DEFAULT_TIMES.find((time) => !times.includes(time)) ?? DEFAULT_TIMES[0];
}

/** A week after the later of the start and today, so that the default never ends a course. */
export function getDefaultEndDate(startDate: string): string {
  const today = formatIsoDate(new Date());
  return shiftDate(startDate > today ? startDate : today, 6);
}

export function createDefaultMedication(today: string): MedicationDetails {
  const times = [getUnusedTime([])];
  return { name: '', rxcui: null, dose: '', times, startDate: today, endDate: null, active: true };
}

export function createMedicationSchema(
  t: TFunction<'health'>,
): z.ZodType<MedicationDetails, MedicationDetails> {
  const createLimitedText = (max: number) => createTextSchema(max, t('editor.tooLong', { max }));

  return z
    .object({
      name: createLimitedText(MAX_MEDICATION_NAME_LENGTH).min(1, t('editor.nameRequired')),
      rxcui: z.string().nullable(),
      dose: createLimitedText(MAX_MEDICATION_DOSE_LENGTH),
      times: z.array(z.string()),
      startDate: z.string(),
      endDate: z.string().nullable(),
      active: z.boolean(),
    })
    .superRefine(({ times, startDate, endDate }, context) => {
      const addIssue = (path: (string | number)[], message: string): void =>
        context.addIssue({ code: 'custom', path, message });
      times.forEach((time, index) => {
        if (times.indexOf(time) < index) addIssue(['times', index], t('editor.duplicateTime'));
      });
      if (endDate !== null && endDate < startDate)
        addIssue(['endDate'], t('editor.endBeforeStart'));
    })
    .transform((details) => ({ ...details, times: [...details.times].sort() }));
}

export function createWaterAmountSchema(t: TFunction<'health'>) {
  const message = t('water.customError', WATER_AMOUNT_ML);
  return z.object({ amountMl: createMillilitresSchema(WATER_AMOUNT_ML, message) });
}
