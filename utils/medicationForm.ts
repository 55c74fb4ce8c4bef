import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MEDICATION_DOSE_MAX_LENGTH, MEDICATION_NAME_MAX_LENGTH } from '@/constants/health';
import type { MedicationDetails } from '@/types/health';

import { formatIsoDate } from './dates';
import { shiftDate } from './doses';
import { countCodePoints } from './text';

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
  const createTextSchema = (max: number) =>
    z
      .string()
      .trim()
      .refine((text) => countCodePoints(text) <= max, t('editor.tooLong', { max }));

  return z
    .object({
      name: createTextSchema(MEDICATION_NAME_MAX_LENGTH).min(1, t('editor.nameRequired')),
      rxcui: z.string().nullable(),
      dose: createTextSchema(MEDICATION_DOSE_MAX_LENGTH),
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
