import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MAX_REPORT_LENGTH, REPORT_REASONS } from '@/constants/reports';

import { createTextSchema } from './fields';

export function createReportSchema(t: TFunction<'reports'>) {
  return z.object({
    reason: z.enum(REPORT_REASONS, t('reasonRequired')),
    text: createTextSchema(MAX_REPORT_LENGTH, t('detailsTooLong', { limit: MAX_REPORT_LENGTH })),
  });
}
