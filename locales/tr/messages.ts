import type { Translation } from '@/types/i18n';

import type { messages as english } from '../en/messages';

export const messages: Translation<typeof english> = {
  list: {
    title: 'Mesajlar',
    emptyTitle: 'Henüz mesaj yok',
    emptyPatient:
      'Tedavi, fiyat ya da randevuyla ilgili sorularınızı merkezlere yazın. Yanıtlar buraya gelir.',
    emptyStaff:
      'Hastaların mesajları buraya gelir. Bir talebi açıp ilk mesajı siz de yazabilirsiniz.',
    findCentre: 'Merkez bul',
    openInbox: 'Gelen kutusunu aç',
    unreadCount_one: '{{count}} okunmamış mesaj',
    unreadCount_other: '{{count}} okunmamış mesaj',
    blocked: 'Engellendi',
  },
  kinds: { image: 'Fotoğraf', document: 'Belge', audio: 'Sesli mesaj' },
  status: {
    pending: 'Gönderilmeyi bekliyor',
    failed: 'Gönderilemedi',
    sent: 'Gönderildi',
    read: 'Okundu',
  },
  uploading: 'Yükleniyor %{{percent}}',
  retry: 'Yeniden gönder',
  delete: 'Mesajı sil',
  deleteTitle: 'Mesaj silinsin mi?',
  deleteMessage: 'Bu mesaj gönderilmedi ve telefonunuzdan silinecek.',
  sendFailed: 'Bir mesaj gönderilemedi. Telefonunuzda kayıtlı duruyor.',
  offline: 'mesajlar bağlanınca gönderilir',
  thread: {
    emptyTitle: 'İlk mesajı yazın',
    emptyPatient:
      'Bu sohbeti yalnızca siz ve bu merkezin çalışanları görür. Acil durumda 112’yi arayın.',
    emptyStaff: 'Bu sohbeti yalnızca bu hasta ve merkezinizin çalışanları görür.',
    loadOlder: 'Eski mesajları yükle',
    showLatest: 'Son mesaja git',
    options: 'Sohbet seçenekleri',
    viewCentre: 'Merkezi gör',
  },
  composer: {
    placeholder: 'Mesaj',
    attach: 'Dosya ekle',
    send: 'Gönder',
    tooLong_one: 'Mesajınız sınırı {{count}} karakter aşıyor.',
    tooLong_other: 'Mesajınız sınırı {{count}} karakter aşıyor.',
    confirmTitle_one: 'Bu dosya gönderilsin mi?',
    confirmTitle_other: 'Bu {{count}} dosya gönderilsin mi?',
  },
  voice: {
    record: 'Sesli mesaj kaydet',
    recording: 'Kaydediliyor',
    cancel: 'Kaydı sil',
    send: 'Sesli mesajı gönder',
    stopped: 'Kayıt durdu',
    limitReached: '2 dakikalık süre doldu',
    tooShort: 'Kayıt çok kısa olduğu için gönderilmedi.',
    recordingFailed: 'Mikrofon şu anda kullanılamıyor. Lütfen tekrar deneyin.',
    deniedTitle: 'Mikrofon kapalı',
    deniedMessage: 'Sesli mesaj kaydetmek için Ayarlar’dan izin verin.',
    play: 'Sesli mesajı dinle',
    pause: 'Sesli mesajı duraklat',
    position: 'Dinleme konumu',
    playbackFailed: 'Sesli mesaj çalınamadı. Lütfen tekrar deneyin.',
  },
  block: {
    action: 'Sohbeti engelle',
    title: '{{name}} engellensin mi?',
    message:
      'Engeli kaldırana kadar iki taraf da buraya yazamaz. Talepler ve randevular etkilenmez.',
    confirm: 'Engelle',
    unblock: 'Engeli kaldır',
    blockedBySelf: 'Bu sohbeti engellediniz.',
    closed: 'Bu sohbete mesaj gönderemezsiniz.',
  },
  report: {
    action: 'Bir mesajı bildir',
    instruction: 'Bildirmek istediğiniz mesajın yanındaki bayrağa dokunun.',
    choose: 'Bu mesajı bildir',
  },
};
