import type { Translation } from '@/types/i18n';

import type { device as english } from '../en/device';

export const device: Translation<typeof english> = {
  confirm: 'Tamam',
  taken: 'Aldım',
  skipped: 'Atla',
  remindersChannel: 'Hatırlatıcılar',
  updatesChannel: 'Teklifler, randevular ve mesajlar',
  exactAlarms: {
    missingTitle: 'Hatırlatıcılar gecikebilir',
    missingMessage: 'Tam saatinde gelmeleri için Esen’e “Alarmlar ve hatırlatıcılar” iznini verin.',
    setting: 'Alarmlar ve hatırlatıcılar',
    settingDetail: 'Hatırlatıcıların gecikmemesi için açık tutun',
  },
};
