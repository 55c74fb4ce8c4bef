import { useTranslation } from 'react-i18next';

import type { ArticlePreview } from '@/types/generated';

/** "4 min read", or "Video · 3 min". */
export function useDurationLabel({ videoUrl, durationMinutes }: ArticlePreview): string {
  const { t } = useTranslation('articles');
  return t(videoUrl ? 'videoTime' : 'readingTime', { minutes: durationMinutes });
}
