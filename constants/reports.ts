import type { ReportReason } from '@/types/generated';

export const MAX_REPORT_LENGTH = 500;
export const REPORT_REASONS = [
  'spam',
  'abuse',
  'misleading',
  'privacy',
  'other',
] satisfies ReportReason[];
