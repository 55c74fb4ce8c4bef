import type { Translation } from '@/types/i18n';

import type { navigation as english } from '../en/navigation';

export const navigation: Translation<typeof english> = {
  Home: 'Ana sayfa',
  Requests: 'Talepler',
  Appointments: 'Randevular',
  Health: 'Sağlık',
  Messages: 'Mesajlar',
  Inbox: 'Gelen kutusu',
  Calendar: 'Takvim',
  CentreAccount: 'Profil',
  tabWithBadge: '{{label}}, {{count}} yeni',
  sessionExpired: 'Oturumunuz sona erdi. Lütfen yeniden giriş yapın.',
  crash: {
    title: 'Bir sorun oluştu',
    message: 'Kayıtlarınız ve gönderilmemiş mesajlarınız bu telefonda güvende.',
    restart: 'Uygulamayı yeniden başlat',
  },
};
