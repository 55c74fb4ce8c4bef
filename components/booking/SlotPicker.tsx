import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, EmptyState, SectionHeader } from '@/components/ui';
import { useLanguage } from '@/hooks/useLanguage';
import type { SlotDay } from '@/types/generated';
import { formatMonthYear, formatWeekdayDate } from '@/utils/dates';
import { type DatedSlot, findNearestFreeDay } from '@/utils/slots';

import { DateStrip } from './DateStrip';
import { MonthGrid } from './MonthGrid';
import { SlotGrid } from './SlotGrid';

interface SlotPickerProps {
  days: SlotDay[];
  /** The day shown until the user picks one. */
  initialDay: SlotDay;
  value: DatedSlot | null;
  onChange: (slot: DatedSlot | null) => void;
}

export function SlotPicker({ days, initialDay, value, onChange }: SlotPickerProps) {
  const { t } = useTranslation('booking');
  const language = useLanguage();
  const [pickedDate, setPickedDate] = useState(initialDay.localDate);
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const day = days.find(({ localDate }) => localDate === pickedDate) ?? initialDay;
  const nearestDate = findNearestFreeDay(days, day.localDate)?.localDate ?? day.localDate;

  function selectDate(date: string): void {
    setPickedDate(date);
    setIsMonthOpen(false);
    if (date !== value?.localDate) onChange(null);
  }

  const dayPickerProps = { days, selectedDate: day.localDate, onSelect: selectDate };
  return (
    <>
      <SectionHeader
        title={formatMonthYear(day.localDate, language)}
        action={{
          label: t('time.month'),
          icon: 'calendar-outline',
          onPress: () => setIsMonthOpen(true),
        }}
      />
      <DateStrip {...dayPickerProps} />
      {day.slots.length > 0 ? (
        <SlotGrid
          slots={day.slots}
          selectedStart={value?.startsAt}
          onSelect={(slot) => onChange({ ...slot, localDate: day.localDate })}
        />
      ) : (
        <EmptyState
          compact
          icon="calendar-clear-outline"
          title={t(day.isOpen ? 'time.fullTitle' : 'time.closedTitle')}
          message={t(day.isOpen ? 'time.fullMessage' : 'time.closedMessage')}
          action={{
            label: t('time.goToDay', { date: formatWeekdayDate(nearestDate, language) }),
            onPress: () => selectDate(nearestDate),
          }}
        />
      )}
      <BottomSheet
        visible={isMonthOpen}
        title={t('time.chooseDay')}
        onClose={() => setIsMonthOpen(false)}
      >
        <MonthGrid {...dayPickerProps} />
      </BottomSheet>
    </>
  );
}
