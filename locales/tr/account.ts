import type { Translation } from '@/types/i18n';

import type { account as english } from '../en/account';

export const account: Translation<typeof english> = {
  title: 'Profil',
  account: 'Hesap',
  saved: 'Kaydedildi',
  details: {
    title: 'Kişisel bilgiler',
    edit: 'Bilgileri düzenle',
    visibility: 'Adınızı, yaşınızı ve şehrinizi yalnızca iletişime geçtiğiniz merkezler görür.',
  },
  preferences: 'Tercihler',
  waterGoal: {
    title: 'Günlük su hedefi',
    value: '{{amount, number}} ml',
    label: 'Günlük miktar',
    range: '{{min, number}} ile {{max, number}} ml arasında bir miktar girin.',
  },
  language: { title: 'Dil', device: 'Telefonun dili', en: 'English', tr: 'Türkçe' },
  notifications: {
    title: 'Bildirimler',
    marketplace: 'Teklifler, randevular ve mesajlar',
    marketplaceDetail: 'Bildirim ve e-posta ile',
    reminders: 'İlaç hatırlatıcıları',
    drugNames: 'İlaç adlarını göster',
    drugNamesDetail: 'Adlar kilit ekranınızda görünebilir',
  },
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message:
      'Verileriniz ve hatırlatıcılarınız bu telefondan silinir. Yeniden giriş yaptığınızda geri gelir.',
    staffMessage: 'Merkezinizin verileri, siz yeniden giriş yapana kadar bu telefondan kaldırılır.',
    unsyncedTitle: 'Bazı değişiklikler yalnızca bu telefonda',
    unsynced: 'Gönderilmemiş mesajlar ve eşitlenmemiş sağlık kayıtları kalıcı olarak silinir.',
    confirmUnsynced: 'Yine de çıkış yap',
  },
  deletion: {
    action: 'Hesabı sil',
    title: 'Hesabınız silinsin mi?',
    patient:
      'Yaklaşan randevularınız iptal edilir. Talepleriniz, mesajlarınız, dosyalarınız, yorumlarınız ve sağlık kayıtlarınız silinir.',
    staff: 'Merkezinize erişiminiz sona erer. Mesajlarınız adınız olmadan merkezde kalır.',
    acknowledge: 'Bu işlemin geri alınamayacağını anlıyorum.',
    confirm: 'Hesabımı sil',
    done: 'Hesabınız silindi',
  },
};
