import type { WaterLogRecord } from '@/types/generated';

/** Digits, optionally in groups of three (`1.500`, `1,500`, `1 500`), and an optional unit. */
const MILLILITRES_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[.,\s]\d{3})+)\s*(?:ml)?$/i;

/** Returns null for anything but a whole number of millilitres. */
export function parseMillilitres(text: string): number | null {
  const digits = MILLILITRES_PATTERN.exec(text.trim())?.[1];
  return digits === undefined ? null : Number(digits.replace(/\D/g, ''));
}

export function getDailyTotalMl(waterLogs: WaterLogRecord[], localDate: string): number {
  return waterLogs
    .filter((waterLog) => waterLog.localDate === localDate)
    .reduce((totalMl, waterLog) => totalMl + waterLog.amountMl, 0);
}

/** Rounds down, so that 100 means that the goal is reached. */
export function getProgressPercent(totalMl: number, goalMl: number): number {
  return Math.min(100, Math.floor((totalMl * 100) / goalMl));
}
