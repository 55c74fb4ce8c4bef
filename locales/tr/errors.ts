import type { Translation } from '@/types/i18n';

import type { errors as english } from '../en/errors';

export const errors: Translation<typeof english> = {
  offline: 'İnternet bağlantınız yok. Bağlanıp yeniden deneyin.',
  timeout: 'Sunucu zamanında yanıt vermedi. Lütfen yeniden deneyin.',
  unreachable: 'Esen’e ulaşılamıyor. Bağlantınızı kontrol edip yeniden deneyin.',
  unexpected: 'Bir sorun oluştu. Lütfen yeniden deneyin.',

  internal_error: 'Bizden kaynaklanan bir sorun oluştu. Lütfen yeniden deneyin.',
  invalid_input: 'Bilgilerden bazıları geçersiz. Kontrol edip yeniden deneyin.',
  not_found: 'Bu içeriğe artık ulaşılamıyor.',
  unauthorized: 'Lütfen yeniden giriş yapın.',
  forbidden: 'Hesabınızın bu işlem için yetkisi yok.',
  rate_limited: 'Çok fazla deneme yapıldı. Biraz bekleyip yeniden deneyin.',
  service_unavailable: 'Esen şu anda hizmet veremiyor. Birazdan yeniden deneyin.',
  action_not_allowed: 'Durum bu arada değiştiği için bu işlem artık yapılamıyor.',

  code_invalid: 'Kod hatalı. E-postanızı kontrol edip yeniden deneyin.',
  code_expired: 'Bu kod artık geçerli değil. Yeni bir kod isteyin.',
  mail_unavailable: 'E-postayı gönderemedik. Birazdan yeniden deneyin.',
  invite_invalid: 'Davet kodu hatalı, kullanılmış ya da süresi dolmuş. Yeni bir kod isteyin.',
  consent_required: 'Merkezlerle bilgi paylaşabilmemiz için onayınız gerekiyor.',

  payload_too_large: 'Dosya çok büyük. En fazla 10 MB olabilir.',
  unsupported_file: 'Bu dosya gönderilemiyor. Fotoğraf ya da PDF seçin.',
  audio_too_long: 'Sesli mesaj en fazla 2 dakika olabilir.',
  attachment_unavailable: 'Dosyalardan birine artık ulaşılamıyor. Lütfen yeniden ekleyin.',
  link_expired: 'Dosya bağlantısının süresi doldu. Lütfen yeniden açın.',

  centre_unavailable: 'Bu merkez şu anda hizmet vermiyor.',
  centre_limit_reached: 'Profilinize bunlardan daha fazlası eklenemiyor.',
  too_many_requests_active: 'Zaten 10 açık talebiniz var. Yenisini göndermek için birini kapatın.',
  too_many_centres: 'Bir talep en fazla 10 merkeze gönderilebilir.',
  request_not_active: 'Bu talep artık açık değil.',
  offer_exists: 'Merkezinizin bu talepte bir teklifi var. Yenisi için önce onu geri çekin.',
  offer_not_active: 'Bu teklifin süresi dolmuş ya da teklif geri çekilmiş.',

  service_not_bookable: 'Bu hizmet için artık randevu alınamıyor.',
  slot_taken: 'Bu saat artık uygun değil.',
  appointment_overlap: 'Bu saatte başka bir randevunuz var.',
  offer_already_booked: 'Bu teklif için zaten bir randevunuz var.',
  review_exists: 'Bu ziyareti zaten değerlendirdiniz.',

  thread_blocked: 'Bu sohbet engellendi.',
};
