import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, FieldError, Row, Stack, Switch, Text, TextLink } from '@/components/ui';
import { MAX_INTERVALS_PER_DAY } from '@/constants/centres';
import { spacing } from '@/constants/dimensions';
import type { OpeningInterval } from '@/types/generated';
import { type HoursProblem, suggestNextInterval } from '@/utils/openingHours';

import { IntervalRow } from './IntervalRow';

interface DayHoursCardProps {
  day: string;
  intervals: OpeningInterval[];
  problem: HoursProblem | null;
  onChange: (intervals: OpeningInterval[]) => void;
  onCopyToWeekdays?: () => void;
}

export function DayHoursCard({
  day,
  intervals,
  problem,
  onChange,
  onCopyToWeekdays,
}: DayHoursCardProps) {
  const { t } = useTranslation(['centreEditor', 'centres']);
  const isOpen = intervals.length > 0;
  const addInterval = () => onChange([...intervals, suggestNextInterval(intervals)]);

  return (
    <Card accessibilityLabel={day} style={styles.card}>
      <Row>
        <Stack fill>
          <Text variant="cardTitle">{day}</Text>
        </Stack>
        {!isOpen && (
          <Text variant="label" color="muted">
            {t('centres:closed')}
          </Text>
        )}
        <Switch
          label={day}
          value={isOpen}
          onChange={() => (isOpen ? onChange([]) : addInterval())}
        />
      </Row>
      {intervals.map((interval, index) => (
        <IntervalRow
          key={index}
          day={day}
          interval={interval}
          onChange={(changed) =>
            onChange(intervals.map((item, itemIndex) => (itemIndex === index ? changed : item)))
          }
          onRemove={() => onChange(intervals.filter((_, itemIndex) => itemIndex !== index))}
        />
      ))}
      {problem && <FieldError message={t(`hours.problems.${problem}`)} />}
      {isOpen && (
        <Row wrap justify="space-between" gap={0}>
          {intervals.length < MAX_INTERVALS_PER_DAY && (
            <TextLink
              icon="add"
              label={t('hours.addInterval')}
              accessibilityLabel={t('hours.addIntervalLabel', { day })}
              onPress={addInterval}
            />
          )}
          {onCopyToWeekdays && (
            <TextLink label={t('hours.copyToWeekdays')} onPress={onCopyToWeekdays} />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xs },
});
