import { minutesInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import type { CentreOpenState, CentreService, CentreTime } from '@/types/generated';
import { formatPattern } from '@/utils/dates';
import { formatPriceRange } from '@/utils/money';

import { useLanguage } from './useLanguage';

type ServicePrice = Pick<CentreService, 'priceMin' | 'priceMax' | 'currency'>;

/** Formatters for a centre's figures, in the current language. */
export function useCentreFormat() {
  const { t } = useTranslation('centres');
  const language = useLanguage();

  /** The origin is accurate to about 1 km, so a smaller distance has no figure. */
  function formatDistance(distanceKm: number): string {
    // Search results arrive with one decimal; rounding alike keeps every screen in agreement.
    const distance = Math.round(distanceKm * 10) / 10;
    if (distance < 1) return t('distanceNearby');
    return t('distance', { distance: distance < 10 ? distance : Math.round(distance) });
  }

  function formatMinutes(minuteCount: number): string {
    if (minuteCount < 120) return t('minutes', { minutes: minuteCount });
    const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
    return minutes === 0 ? t('hours', { hours }) : t('hoursAndMinutes', { hours, minutes });
  }

  /** `~45 min`, `~2 h`, `~1 day` */
  function formatReplyTime(minuteCount: number): string {
    if (minuteCount <= 55) return `~${formatMinutes(Math.max(Math.ceil(minuteCount / 5), 1) * 5)}`;
    const hours = Math.round(minuteCount / 60);
    if (hours < 24) return `~${t('hours', { hours })}`;
    return `~${t('days', { count: Math.round(minuteCount / minutesInDay) })}`;
  }

  function formatServicePrice({ priceMin, priceMax, currency }: ServicePrice): string {
    if (priceMin === null) return t('priceOnRequest');
    if (Number(priceMax ?? priceMin) === 0) return t('free');
    return formatPriceRange(priceMin, priceMax ?? priceMin, currency, language);
  }

  /** `Today 14:30`, `Thu 09:00`, `25 Jan 09:00` */
  function formatCentreTime({ localDate, localTime, daysAhead }: CentreTime): string {
    const relativeDay = [t('today'), t('tomorrow')][daysAhead];
    const day = relativeDay ?? formatPattern(localDate, daysAhead < 7 ? 'EEE' : 'd MMM', language);
    return `${day} ${localTime}`;
  }

  function formatOpenState({ isOpen, changesAt }: CentreOpenState): string {
    if (!changesAt) return t(isOpen ? 'openState.open' : 'closed');
    const time = changesAt.daysAhead === 0 ? changesAt.localTime : formatCentreTime(changesAt);
    return t(isOpen ? 'openState.openUntil' : 'openState.opensAt', { time });
  }

  function formatLocality({ district, city }: { district: string; city: string }): string {
    return district ? `${district}, ${city}` : city;
  }

  return {
    formatDistance,
    formatMinutes,
    formatReplyTime,
    formatServicePrice,
    formatCentreTime,
    formatOpenState,
    formatLocality,
  };
}
