import type { Translation } from '@/types/i18n';

import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {
  back: 'Geri',
  cancel: 'Vazgeç',
  close: 'Kapat',
  continue: 'Devam et',
  save: 'Kaydet',
  retry: 'Tekrar dene',
  loading: 'Yükleniyor',
  clearSearch: 'Aramayı temizle',
  openSettings: 'Ayarları aç',
  offline: 'Çevrimdışı',
  offlineDetail: 'kayıtlı bilgiler gösteriliyor',
  offlineTitle: 'Çevrimdışısınız',
  offlineConnect: 'devam etmek için bağlanın',
  offlineMessage: 'Bağlantınız geldiğinde burası kendiliğinden yüklenecek.',
  loadFailed: 'Yüklenemedi',
  unavailableTitle: 'Bu içerik açılamıyor',
  refreshFailed: 'Yenileyemedik; bilgiler güncel olmayabilir.',
  step: 'Adım {{step}}/{{stepCount}}',
  rating: 'Puan',
  ratingValue: '{{rating, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}}',
  ratingLabel: '5 üzerinden {{rating, number(maximumFractionDigits: 1)}} yıldız',
  starCount_one: '{{count}} yıldız',
  starCount_other: '{{count}} yıldız',
  noReviews: 'Henüz yorum yok',
  discardTitle: 'Değişiklikler silinsin mi?',
  discardMessage: 'Buraya girdikleriniz henüz kaydedilmedi.',
  discard: 'Kaydetmeden çık',
  keepEditing: 'Düzenlemeye devam et',
};
