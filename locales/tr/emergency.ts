import type { Translation } from '@/types/i18n';

import type { emergency as english } from '../en/emergency';

export const emergency: Translation<typeof english> = {
  medical: {
    title: 'Bu acil bir durum olabilir',
    message:
      'Şu anda yaşanıyorsa merkezin yanıtını beklemeyin. 112’yi arayın ya da en yakın acil servise gidin.',
  },
  selfHarm: {
    title: 'Yalnız değilsiniz',
    message:
      'Kendinize zarar vermeyi düşünüyorsanız lütfen hemen 112’yi arayın ya da güvendiğiniz birinden yanınızda kalmasını isteyin. Günün her saatinde destek alabilirsiniz.',
  },
  call: '112’yi ara',
  abroad: 'Türkiye ve Avrupa dışındaysanız yerel acil numarayı arayın.',
  callFailed: 'Bu cihaz arama yapamıyor. Herhangi bir telefondan 112’yi arayın.',
};
