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
};
