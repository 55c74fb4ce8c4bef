import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Row, Stack, Text, Touchable } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/dimensions';
import { maxFontScales } from '@/constants/typography';
import { createStyleHook } from '@/context/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { SlotDay } from '@/types/generated';
import { formatMonthYear, formatPattern, formatWeekdayDate } from '@/utils/dates';
import { listMonthGridDates } from '@/utils/slots';

import { type DayPickerProps, describeAvailability } from './dayAvailability';

const DAYS_PER_WEEK = 7;
const CELL_TEXT_PROPS = {
  maxFontSizeMultiplier: maxFontScales.fixedContainer,
  align: 'center',
} as const;

const getMonth = (date: string) => date.slice(0, 'yyyy-MM'.length);

export function MonthGrid({ days, selectedDate, onSelect }: DayPickerProps) {
  const { t } = useTranslation('booking');
  const styles = useStyles();
  const language = useLanguage();
  const [month, setMonth] = useState(getMonth(selectedDate));
  const months = [...new Set(days.map((day) => getMonth(day.localDate)))];
  const previousMonth = months[months.indexOf(month) - 1];
  const nextMonth = months[months.indexOf(month) + 1];
  const dates = listMonthGridDates(month);

  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t('time.previousMonth')}
          disabled={!previousMonth}
          onPress={() => setMonth(previousMonth ?? month)}
        />
        <Text variant="navigation">{formatMonthYear(`${month}-01`, language)}</Text>
        <IconButton
          icon="chevron-forward"
          label={t('time.nextMonth')}
          disabled={!nextMonth}
          onPress={() => setMonth(nextMonth ?? month)}
        />
      </Row>
      <Row aria-hidden gap={0}>
        {dates.slice(0, DAYS_PER_WEEK).map((date) => (
          <Text key={date} variant="badge" color="muted" style={styles.column} {...CELL_TEXT_PROPS}>
            {formatPattern(date, 'EEE', language)}
          </Text>
        ))}
      </Row>
      <Row wrap role="radiogroup" aria-label={t('time.days')} gap={0}>
        {dates.map((date) => (
          <View key={date} style={styles.column}>
            {getMonth(date) === month && (
              <DayCell
                date={date}
                day={days.find(({ localDate }) => localDate === date)}
                selected={date === selectedDate}
                onPress={() => onSelect(date)}
              />
            )}
          </View>
        ))}
      </Row>
    </Stack>
  );
}

interface DayCellProps {
  date: string;
  /** Undefined outside the booking window. */
  day: SlotDay | undefined;
  selected: boolean;
  onPress: () => void;
}

function DayCell({ date, day, selected, onPress }: DayCellProps) {
  const { t } = useTranslation('booking');
  const styles = useStyles();
  const language = useLanguage();
  const isFree = day !== undefined && day.slots.length > 0;
  const dateText = formatWeekdayDate(date, language);
  const textColor = isFree ? 'accent' : 'muted';
  return (
    <Touchable
      haptic
      role="radio"
      aria-checked={selected}
      aria-label={day ? `${dateText}, ${describeAvailability(t, day)}` : dateText}
      disabled={!day}
      onPress={() => onPress()}
      style={styles.cell}
    >
      <View style={[styles.disc, isFree && styles.free, selected && styles.selected]}>
        <Text
          variant={isFree ? 'cardTitle' : 'body'}
          color={selected ? 'onAccent' : textColor}
          {...CELL_TEXT_PROPS}
        >
          {formatPattern(date, 'd', language)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  // Just under a seventh, so that rounding never wraps Sunday to the next row.
  column: { width: '14.28%' },
  cell: { alignItems: 'center', paddingVertical: spacing.xs },
  disc: {
    width: sizes.touchTarget - spacing.xs,
    height: sizes.touchTarget - spacing.xs,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  free: { backgroundColor: palette.accentTint },
  selected: { backgroundColor: palette.accent },
}));
