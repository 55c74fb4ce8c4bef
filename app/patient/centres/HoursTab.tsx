import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconText, ListGroup, ListRow, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import type { CentreProfile } from '@/types/generated';
import {
  formatDateRange,
  formatInterval,
  formatWeekday,
  groupConsecutiveDates,
  WEEKDAYS,
} from '@/utils/openingHours';

export function HoursTab({ centre }: { centre: CentreProfile }) {
  const { t } = useTranslation('centres');
  const language = useLanguage();
  const currentWeekday = String(getDay(parseISO(centre.today)));
  const isClosedToday = centre.closedDates.includes(centre.today);

  return (
    <>
      <ListGroup>
        {WEEKDAYS.map((weekday) => {
          const isToday = weekday === currentWeekday;
          const intervals = isToday && isClosedToday ? undefined : centre.hours[weekday];
          const dayName = formatWeekday(weekday, language);
          const variant = isToday ? 'cardTitle' : 'body';
          return (
            <Row
              key={weekday}
              accessible
              align="flex-start"
              justify="space-between"
              style={styles.day}
            >
              <Text variant={variant} color={isToday ? 'accent' : 'text'}>
                {isToday ? `${dayName} · ${t('today')}` : dayName}
              </Text>
              <Text
                variant={variant}
                color={intervals ? 'text' : 'muted'}
                align="right"
                style={styles.times}
              >
                {intervals?.map(formatInterval).join('\n') ?? t('closed')}
              </Text>
            </Row>
          );
        })}
      </ListGroup>
      <IconText icon="globe-outline" text={t('profile.localTime', { city: centre.city })} />
      {centre.closedDates.length > 0 && (
        <ListGroup title={t('profile.closedDates')}>
          {groupConsecutiveDates(centre.closedDates).map((range) => (
            <ListRow
              key={range.first}
              icon="calendar-clear-outline"
              tone="warning"
              title={formatDateRange(range, language)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: spacing.md },
  times: { fontVariant: ['tabular-nums'] },
});
