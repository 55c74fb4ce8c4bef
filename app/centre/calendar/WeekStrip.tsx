import { addWeeks } from 'date-fns/addWeeks';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DayTile } from '@/components/appointments/DayTile';
import { IconButton, Row, Stack, Text, TextLink } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { useCalendarWeek } from '@/hooks/useCentreCalendar';
import { useLanguage } from '@/hooks/useLanguage';
import { formatIsoDate, formatMonthYear, formatWeekdayDate } from '@/utils/dates';
import { listWeekDates } from '@/utils/slots';

interface WeekStripProps {
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function WeekStrip({ today, selectedDate, onSelect }: WeekStripProps) {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const dates = listWeekDates(selectedDate);
  const days = useCalendarWeek(dates.includes(today) ? undefined : dates[0]).data?.days;
  const shiftWeek = (weekCount: number) =>
    onSelect(formatIsoDate(addWeeks(parseISO(selectedDate), weekCount)));

  const findDay = (date: string) => days?.find(({ localDate }) => localDate === date);

  function describeDay(date: string): string {
    const day = findDay(date);
    return [
      date === today && t('today'),
      day && t('appointmentCount', { count: day.appointmentCount }),
      day?.pendingCount && t('pendingCount', { count: day.pendingCount }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Stack gap="sm">
      <Row gap={0} style={styles.toolbar}>
        <Stack fill>
          <Text variant="section">{formatMonthYear(selectedDate, language)}</Text>
        </Stack>
        {selectedDate !== today && <TextLink label={t('today')} onPress={() => onSelect(today)} />}
        <IconButton icon="chevron-back" label={t('previousWeek')} onPress={() => shiftWeek(-1)} />
        <IconButton icon="chevron-forward" label={t('nextWeek')} onPress={() => shiftWeek(1)} />
      </Row>
      <Row
        role="radiogroup"
        aria-label={t('schedule')}
        gap="xxs"
        align="stretch"
        justify="space-between"
      >
        {dates.map((date) => {
          const { appointmentCount = 0, pendingCount = 0 } = findDay(date) ?? {};
          return (
            <DayTile
              key={date}
              date={date}
              caption={`${appointmentCount || '–'}${pendingCount > 0 ? ' •' : ''}`}
              captionColor={pendingCount > 0 ? 'warning' : 'muted'}
              description={describeDay(date)}
              selected={date === selectedDate}
              onPress={() => onSelect(date)}
              style={styles.tile}
            />
          );
        })}
      </Row>
      <Stack gap={0} style={styles.dayHeading}>
        <Text role="heading" aria-level={2} variant="cardTitle">
          {formatWeekdayDate(selectedDate, language)}
        </Text>
        <Text variant="metadata" color="muted">
          {describeDay(selectedDate)}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginTop: -spacing.sm, marginRight: -spacing.md },
  tile: { flex: 1, maxWidth: 50 },
  dayHeading: { marginTop: spacing.sm },
});
