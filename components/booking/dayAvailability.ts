import type { TFunction } from 'i18next';

import type { SlotDay } from '@/types/generated';

export interface DayPickerProps {
  days: SlotDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function describeAvailability(t: TFunction<'booking'>, { isOpen, slots }: SlotDay): string {
  return isOpen ? t('time.freeCount', { count: slots.length }) : t('time.closed');
}
