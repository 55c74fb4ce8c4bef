import type { ArticleDetail } from '@/types/generated';

export function createArticle(overrides: Partial<ArticleDetail> = {}): ArticleDetail {
  return {
    id: 'implants',
    areaId: 'dental',
    title: 'Before an implant',
    summary: 'What to ask.',
    author: 'Esen editors',
    body: 'Ask first.',
    videoUrl: null,
    durationMinutes: 4,
    publishedAt: '2026-09-28T12:00:00Z',
    ...overrides,
  };
}
