import { useTranslation } from 'react-i18next';

import { formatWeekdayDate } from '@/utils/dates';
import { type DatedSlot, formatDeviceTime } from '@/utils/slots';

import { useLanguage } from './useLanguage';

export function useCentreTimeText() {
  const { t } = useTranslation('appointments');
  const language = useLanguage();
  return {
    /** `Thursday 14 January at 10:30` */
    formatDateAndTime: ({ localDate, localTime }: Omit<DatedSlot, 'startsAt'>): string =>
      t('dateAndTime', { date: formatWeekdayDate(localDate, language), time: localTime }),

    /** `İstanbul time. 10:30 is 08:30 where you are.` Undefined if the two clocks agree. */
    describeTimeDifference(time: DatedSlot, city: string): string | undefined {
      const deviceTime = formatDeviceTime(time, language);
      return deviceTime ? t('deviceTime', { city, time: time.localTime, deviceTime }) : undefined;
    },
  };
}
