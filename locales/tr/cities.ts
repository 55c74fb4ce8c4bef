import type { Translation } from '@/types/i18n';

import type { cities as english } from '../en/cities';

export const cities: Translation<typeof english> = {
  title: 'Şehir seçin',
  search: 'Şehir ara',
  abroadHint: 'Yurt dışında mı yaşıyorsunuz? Şehrinizi yazın.',
  useTyped: '“{{city}}” olarak kullan',
  abroad: 'Türkiye dışında bir şehir',
  noMatch: 'Bu adda bir il yok. Yazımı kontrol edin.',
};
