import type { Translation } from '@/types/i18n';

import type { privacy as english } from '../en/privacy';

export const privacy: Translation<typeof english> = {
  group: 'Verileriniz',
  consent: {
    title: 'Açık rıza',
    given: '{{date}} tarihinde verildi',
    missing: 'Verilmedi',
    givenDetail: 'Talep gönderebilir, randevu alabilir ve merkezlerle yazışabilirsiniz.',
    missingDetail:
      'Merkezleri inceleyebilir ve sağlığınızı bu telefonda takip edebilirsiniz. Merkezlere hiçbir şey gönderilmez.',
    withdraw: 'Rızamı geri çek',
    withdrawTitle: 'Rızanız geri çekilsin mi?',
    closesRequests: 'Açık talepleriniz kapatılır.',
    cancelsAppointments: 'Yaklaşan randevularınız iptal edilir ve merkezlere bildirilir.',
    endsAccess: 'Merkezler şikâyetlerinizi, dosyalarınızı ve mesajlarınızı artık açamaz.',
    withdrawn: 'Rızanız geri çekildi',
  },
  access: {
    title: 'Verilerimi kim gördü',
    detail: 'Merkezlerin erişimini görün ve sonlandırın',
    history: 'Geçmiş',
    current: 'Erişimi olanlar',
    request: '{{area}} talebi',
    kind: {
      preview: 'Gelen kutusunda önizlemeyi gördü',
      request: 'Talebinizi açtı',
      file: 'Bir dosyanızı açtı',
    },
    emptyHistoryTitle: 'Verilerinizi henüz kimse görmedi',
    emptyHistory: 'Bir merkez talebinizi veya dosyanızı her açtığında burada listelenir.',
    emptyCurrentTitle: 'Erişimi olan merkez yok',
    emptyCurrent: 'Bir merkez, talebinizi yalnızca siz paylaştığınız sürece okuyabilir.',
    until: 'Son gün: {{date}}',
    revoke: 'Erişimi sonlandır',
    revokeLabel: '{{centre}} için erişimi sonlandır',
    revokeTitle: 'Merkezin erişimi sonlandırılsın mı?',
    revokeMessage:
      '{{centre}} bu talebi ve dosyalarını artık açamayacak. Açık bir teklifi varsa geri çekilir.',
    revoked: '{{centre}} artık erişemiyor',
  },
  export: {
    title: 'Verilerimi dışa aktar',
    detail: 'Tüm kayıt ve dosyalarınız tek arşivde',
    message:
      'Esen’in sizinle ilgili sakladığı her şeyi bir ZIP arşivi olarak alırsınız. Arşiv şifreli değildir; güvenli bir yerde saklayın.',
    unsynced: 'Bu telefondan henüz eşitlenmemiş kayıtlar arşivde yer almaz.',
    confirm: 'Arşivi oluştur',
    fileName: 'esen-verilerim.zip',
  },
};
