import type { Translation } from '@/types/i18n';

import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  greeting: { morning: 'Günaydın,', afternoon: 'İyi günler,', evening: 'İyi akşamlar,' },
  account: 'Profil',
  describe: 'Şikâyetinizi anlatın',
  describeDetail: 'Yakındaki merkezlerden ücretsiz teklif alın',
  placeholder: 'Arka dişim sızlıyor…',
  resume: 'Talebinizi tamamlayın',
  resumeDetail: 'Taslağınız kayıtlı, henüz gönderilmedi',
  search: 'Merkez veya tedavi arayın',
  steps: {
    title: 'Esen nasıl çalışır?',
    describe: { title: 'İhtiyacınızı yazın', description: 'Kimlerin göreceğini siz seçersiniz' },
    compare: { title: 'Teklifleri karşılaştırın', description: 'Fiyatlar ve puanlar yan yana' },
    book: { title: 'Randevunuzu alın', description: 'Esen’e hiçbir ücret ödemezsiniz' },
  },
};
