import type { Translation } from '@/types/i18n';

import type { consent as english } from '../en/consent';

export const consent: Translation<typeof english> = {
  title: 'Sağlık verilerinizin paylaşımı',
  reason: 'Yazdıklarınızı merkezlere iletebilmemiz için açık rızanız gerekiyor.',
  shared: 'Seçtiğiniz merkezler adınızı, yaşınızı, şehrinizi ve onlara gönderdiklerinizi görür.',
  neverShared: 'E-postanızı, ilaçlarınızı ve su kayıtlarınızı asla görmezler.',
  stored:
    'Esen sağlık verilerinizi şifreli saklar. Rızanızı dilediğiniz zaman Profil’den geri çekebilirsiniz.',
  agree:
    'Sağlık verilerimin Esen’de saklanmasına ve seçtiğim merkezlerle paylaşılmasına açık rıza veriyorum.',
  optional:
    'Daha sonra da karar verebilirsiniz. O zamana kadar merkezleri inceleyebilir ve sağlığınızı bu telefonda takip edebilirsiniz, ancak bir şey gönderemezsiniz.',
  confirm: 'Rıza ver',
  later: 'Şimdi değil',
  saved: 'Rızanız kaydedildi. Devam edebilirsiniz.',
};
