import type { Translation } from '@/types/i18n';

import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {
  welcome: {
    headline: 'İhtiyacınızı anlatın.\nTeklifler gelsin.',
    freeQuotes: 'En fazla 10 merkezden ücretsiz teklif',
    privacy: 'Talebinizi kimin göreceğini siz seçin',
    signIn: 'E-posta ile giriş yap',
    disclaimer:
      'Esen bir aracı platformdur. Tıbbi tavsiye, tanı veya tedavi sunmaz. Bir hekime danışın.',
  },
  email: {
    title: 'E-posta adresiniz nedir?',
    description:
      'Size altı haneli bir kod göndereceğiz. İlk kez geliyorsanız hesabınız da bu kodla açılır.',
    label: 'E-posta',
    placeholder: 'ad@ornek.com',
    invalid: 'ad@ornek.com biçiminde bir adres girin.',
    privacy: 'Merkezler e-posta adresinizi asla görmez.',
    submit: 'Kod gönder',
    haveCode: 'Zaten bir kodum var',
  },
  code: {
    title: 'Gelen kutunuza bakın',
    description: 'Altı haneli kodu şu adrese gönderdik:',
    label: 'Kod',
    hint: 'Kod 10 dakika geçerlidir. Bulamadıysanız gereksiz e-posta klasörüne bakın.',
    submit: 'Giriş yap',
    resend: 'Yeni kod gönder',
    resendIn: 'Yeni kod için {{time}}',
    resent: 'Yeni kod gönderildi',
  },
  role: {
    title: 'Esen’i nasıl kullanacaksınız?',
    description: 'Hesabınızın türü sonradan değiştirilemez.',
    patient: 'Tedavi arıyorum',
    patientDetail: 'Teklif alın, randevu oluşturun, günlük sağlığınızı takip edin',
    staff: 'Bir sağlık merkezinde çalışıyorum',
    staffDetail: 'Davet kodunuzla talepleri yanıtlayın, randevuları yönetin',
    signedInAs: '{{email}} ile giriş yaptınız',
    switchAccount: 'Başka bir e-posta kullan',
  },
  invite: {
    title: 'Merkezinize katılın',
    description: 'Merkezinize iletilen davet kodunu girin.',
    label: 'Davet kodu',
    hint: 'Kod tek kullanımlıktır ve 7 gün geçerlidir.',
    required: 'Davet kodunuzu girin.',
    nameHint: 'Hastalar mesajlarınızda bu adı görür.',
    submit: 'Merkeze katıl',
  },
  onboarding: {
    title: 'Sizi tanıyalım',
    submit: 'Başla',
  },
  details: {
    name: 'Adınız',
    nameHint: 'Soyadınızı yazmanız gerekmez.',
    nameRequired: 'Adınızı girin.',
    nameTooLong: 'En fazla {{max}} karakter girin.',
    birthYear: 'Doğum yılı (isteğe bağlı)',
    birthYearPlaceholder: 'ör. 1990',
    birthYearInvalid: '{{min}} ile {{max}} arasında bir yıl girin.',
    city: 'Şehir',
    cityRequired: 'Şehrinizi seçin.',
  },
};
