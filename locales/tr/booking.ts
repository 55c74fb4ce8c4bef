import type { Translation } from '@/types/i18n';

import type { booking as english } from '../en/booking';

export const booking: Translation<typeof english> = {
  title: 'Randevu al',
  rescheduleTitle: 'Saati değiştir',
  steps: { service: 'Hizmet', time: 'Tarih ve saat', summary: 'Özet' },
  offerPrice: 'teklif {{price}}',
  service: {
    heading: 'Hangi hizmet için geleceksiniz?',
    offerTitle: 'Kabul ettiğiniz teklif: {{price}}',
    offerMessage: 'Teklif tüm tedaviyi kapsar. İlk randevunuz için bir hizmet seçin.',
  },
  time: {
    month: 'Aylık',
    days: 'Günler',
    chooseDay: 'Gün seçin',
    previousMonth: 'Önceki ay',
    nextMonth: 'Sonraki ay',
    freeCount: '{{count}} boş',
    closed: 'Kapalı',
    night: 'Gece',
    morning: 'Sabah',
    afternoon: 'Öğleden sonra',
    evening: 'Akşam',
    closedTitle: 'Merkez bu tarihte kapalı',
    fullTitle: 'Bu tarihte boş saat yok',
    closedMessage: 'Boş saatleri görmek için başka bir gün seçin.',
    fullMessage: 'En erken 2 saat, en geç 90 gün sonrasına randevu alabilirsiniz.',
    goToDay: '{{date}} gününe geç',
    noSlotsTitle: 'Boş saat yok',
    noSlotsMessage: 'Bu hizmet için 90 gün boyunca boş saat yok. Merkeze danışabilirsiniz.',
    chooseAnother: 'Lütfen başka bir saat seçin. Notunuz silinmedi.',
    prompt: 'Bir saat seçin',
  },
  summary: {
    heading: 'Bilgiler doğru mu?',
    change: 'Değiştir',
    changeTime: 'Tarih ve saati değiştir',
    noteLabel: 'Merkeze notunuz (isteğe bağlı)',
    notePlaceholder: 'Randevudan önce bilinmesini istedikleriniz',
    noteTooLong: 'Not en fazla {{max}} karakter olabilir.',
    sharing:
      '{{centre}} adınızı, yaşınızı, şehrinizi ve bu notu görecek. Randevu almak ücretsizdir; merkez onayladığında saat size ayrılır.',
    rescheduling: 'Merkez yeni saati onaylayana kadar mevcut randevunuz geçerli kalır.',
    send: 'Talebi gönder',
  },
  sent: {
    title: 'Talebiniz gönderildi',
    message: '{{centre}} yanıt verir vermez size haber vereceğiz.',
    view: 'Randevuyu gör',
    done: 'Tamam',
  },
};
