import type { Language } from '@/types/i18n';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** `340 KB`, `1.8 MB`; `1,8 MB` in Turkish. */
export function formatFileSize(sizeBytes: number, language: Language): string {
  const kilobyteCount = Math.ceil(sizeBytes / KILOBYTE);
  if (kilobyteCount < 1000) return `${kilobyteCount} KB`;
  const megabytes = (sizeBytes / MEGABYTE).toFixed(1);
  return `${language === 'tr' ? megabytes.replace('.', ',') : megabytes} MB`;
}
