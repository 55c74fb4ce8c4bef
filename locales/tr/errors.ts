import type { Translation } from '@/types/i18n';

import type { errors as english } from '../en/errors';

export const errors: Translation<typeof english> = {
  offline: 'İnternet bağlantınız yok. Bağlanıp tekrar deneyin.',
  timeout: 'Sunucu zamanında yanıt vermedi. Lütfen tekrar deneyin.',
  unreachable: 'Esen’e ulaşılamıyor. Bağlantınızı kontrol edip tekrar deneyin.',
  unexpected: 'Bir sorun oluştu. Lütfen tekrar deneyin.',

  internal_error: 'Bizden kaynaklanan bir sorun oluştu. Lütfen tekrar deneyin.',
  invalid_input: 'Bilgilerden bazıları geçersiz. Kontrol edip tekrar deneyin.',
  not_found: 'Bu içeriğe artık ulaşılamıyor.',
  unauthorized: 'Lütfen yeniden giriş yapın.',
  forbidden: 'Hesabınızın bu işlem için yetkisi yok.',
  rate_limited: 'Çok fazla deneme yapıldı. Biraz bekleyip tekrar deneyin.',
  service_unavailable: 'Esen şu anda hizmet veremiyor. Birazdan tekrar deneyin.',
  action_not_allowed: 'Durum bu arada değiştiği için bu işlem artık yapılamıyor.',

  code_invalid: 'Kod hatalı. E-postanızı kontrol edip tekrar deneyin.',
  code_expired: 'Bu kod artık geçerli değil. Yeni bir kod isteyin.',
  mail_unavailable: 'E-postayı gönderemedik. Birazdan tekrar deneyin.',
  invite_invalid: 'Davet kodu hatalı, kullanılmış ya da süresi dolmuş. Yeni bir kod isteyin.',
  consent_required: 'Merkezlerle bilgi paylaşabilmemiz için açık rızanız gerekiyor.',

  payload_too_large: 'Dosya çok büyük. En fazla 10 MB olabilir.',
  unsupported_file: 'Bu dosya gönderilemiyor. Fotoğraf ya da PDF seçin.',
  audio_too_long: 'Sesli mesaj en fazla 2 dakika olabilir.',
  attachment_unavailable: 'Dosyalardan birine artık ulaşılamıyor. Lütfen yeniden ekleyin.',
  link_expired: 'Dosya bağlantısının süresi doldu. Lütfen yeniden açın.',

  centre_unavailable: 'Bu merkez şu anda hizmet vermiyor.',
  centre_limit_reached: 'Profilinize ekleyebileceğiniz en yüksek sayıya ulaştınız.',
  too_many_requests_active:
    'Zaten 10 açık talebiniz var. Yenisini göndermek için birini iptal edin.',
  too_many_centres: 'Bir talep en fazla 10 merkeze gönderilebilir.',
  request_not_active: 'Bu talep artık açık değil.',
  offer_exists: 'Merkezinizin bu talepte bir teklifi var. Yenisi için önce onu geri çekin.',
  offer_not_active: 'Bu teklifin süresi dolmuş ya da teklif geri çekilmiş.',

  service_not_bookable: 'Bu hizmet için artık randevu alınamıyor.',
  slot_taken: 'Bu saat artık uygun değil.',
  appointment_overlap: 'Bu saatte başka bir randevunuz var.',
  offer_already_booked: 'Bu teklif için zaten bir randevunuz var.',
  review_exists: 'Bu randevuyu zaten değerlendirdiniz.',

  thread_blocked: 'Bu sohbet engellendi.',
};
