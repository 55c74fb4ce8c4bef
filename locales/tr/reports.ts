import type { Translation } from '@/types/i18n';

import type { reports as english } from '../en/reports';

export const reports: Translation<typeof english> = {
  titles: { message: 'Mesajı bildir', review: 'Yorumu bildir', centre: 'Merkezi bildir' },
  explanation: 'Esen ekibi konuyu inceleyecek. Kimin bildirdiği karşı tarafa söylenmez.',
  messageExplanation: 'Esen ekibi bu mesajı okuyup inceleyecek.',
  reason: 'Neden',
  reasons: {
    spam: 'İstenmeyen içerik ya da reklam',
    abuse: 'Hakaret ya da taciz',
    misleading: 'Yanlış ya da yanıltıcı bilgi',
    privacy: 'Kişisel bilgi içeriyor',
    other: 'Başka bir neden',
  },
  reasonRequired: 'Bir neden seçin.',
  details: 'Açıklama (isteğe bağlı)',
  detailsTooLong: 'En fazla {{limit}} karakter girin.',
  submit: 'Bildir',
  sent: 'Bildirdiğiniz için teşekkürler',
};
