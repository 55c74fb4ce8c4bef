import type { Translation } from '@/types/i18n';

import type { attachments as english } from '../en/attachments';

export const attachments: Translation<typeof english> = {
  sources: { camera: 'Fotoğraf çek', library: 'Fotoğraf seç', document: 'PDF seç' },
  cameraDenied: 'Esen kamerayı kullanamıyor. Ayarlar’dan izin verebilirsiniz.',
  unreadable: 'Bu dosyayı açamadık. Lütfen başka bir dosya seçin.',
  tooLarge: '“{{name}}” çok büyük. En fazla 10 MB olabilir.',
  openFile: '{{name}} dosyasını aç',
  photoFailed: 'Fotoğraf yüklenemedi.',
  photoPosition: '{{position}} / {{total}}',
  previousPhoto: 'Önceki fotoğraf',
  nextPhoto: 'Sonraki fotoğraf',
  zoomIn: 'Yakınlaştır',
  zoomOut: 'Uzaklaştır',
};
