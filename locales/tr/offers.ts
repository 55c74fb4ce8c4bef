import type { Translation } from '@/types/i18n';

import type { offers as english } from '../en/offers';

export const offers: Translation<typeof english> = {
  offerFrom: '{{name}} teklifi',
  viewCentre: '{{name}} sayfasını aç',
  validUntil: 'Son gün: {{date}}',
  lowest: 'En düşük',
  topRated: 'En yüksek puan',
  status: {
    active: 'Geçerli',
    accepted: 'Kabul edildi',
    expired: 'Sona erdi',
    withdrawn: 'Geri çekildi',
  },
  message: 'Mesaj yaz',
  accept: 'Kabul et',
  acceptedTitle: 'Seçtiğiniz teklif',
  endedTitle: 'Sona eren teklifler',
  currencyGroup: { TRY: 'Türk lirası', EUR: 'Euro', USD: 'ABD doları' },
  mixedCurrencies: 'Farklı para birimlerindeki fiyatlar birbiriyle kıyaslanmaz.',
  sortTitle: 'Teklifleri sırala',
  sortedBy: 'Teklifleri sırala: {{sort}}',
  sort: {
    price: 'En düşük fiyat',
    rating: 'En yüksek puan',
    distance: 'En yakın',
    newest: 'En yeni',
  },
  views: { cards: 'Teklifler', table: 'Karşılaştır' },
  table: {
    label: 'Teklif karşılaştırması',
    price: 'Toplam fiyat',
    rating: 'Puan',
    validity: 'Son gün',
    included: 'dahil',
    notIncluded: 'dahil değil',
    footnote:
      'Çizgiyle gösterilen kalemler o teklifte belirtilmemiştir. Kabul etmeden önce merkeze sorabilirsiniz.',
  },
  confirm: {
    title: 'Teklifi kabul ediyor musunuz?',
    othersExpire: 'Diğer merkezler talebinizi artık göremez ve teklifleri sona erer.',
    noPayment: 'Esen’de ödeme yapmazsınız. Kesin fiyatı merkez muayenede bildirir.',
    action: 'Kabul et ve randevu al',
  },
};
