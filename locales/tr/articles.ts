import type { Translation } from '@/types/i18n';

import type { articles as english } from '../en/articles';

export const articles: Translation<typeof english> = {
  latest: 'Son yazılar',
  seeAll: 'Tümü',
  seeAllLabel: 'Tüm yazı ve videoları gör',
  title: 'Yazılar ve videolar',
  allAreas: 'Tümü',
  readingTime: '{{minutes}} dk okuma',
  videoTime: 'Video · {{minutes}} dk',
  emptyTitle: 'Henüz yazı yok',
  emptyMessage: 'Tedaviler ve günlük sağlıkla ilgili rehberler burada yer alacak.',
  showAll: 'Tüm yazıları göster',
  disclaimer:
    'Bu içerik genel bilgi amaçlıdır; tıbbi tavsiye, tanı ya da tedavi yerine geçmez. Bir hekime danışın.',
  videoFailedTitle: 'Video oynatılamadı',
  videoFailedMessage:
    'Bağlantınızı kontrol edip tekrar deneyin. Aşağıdaki metni yine de okuyabilirsiniz.',
  linkFailed: 'Bağlantı açılamadı.',
};
