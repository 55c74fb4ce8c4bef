import type { Translation } from '@/types/i18n';

import type { notifications as english } from '../en/notifications';

export const notifications: Translation<typeof english> = {
  title: 'Bildirimler',
  bellUnread: 'Bildirimler, {{count}} okunmamış',
  unread: 'Okunmadı',
  markAllRead: 'Tümünü okundu olarak işaretle',
  dismiss: 'Bildirimi kapat',
  emptyTitle: 'Henüz bildirim yok',
  emptyPatient: 'Teklifler, randevu güncellemeleri ve merkezlerden gelen mesajlar burada görünür.',
  emptyStaff: 'Yeni talepler, randevular, mesajlar ve yorumlar burada görünür.',
};
