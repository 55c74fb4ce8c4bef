import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, EmptyState, ListGroup, Row, SectionHeader, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { useHealthRecords } from '@/hooks/useHealthRecords';
import { useLanguage } from '@/hooks/useLanguage';
import type { MedicationRecord } from '@/types/generated';
import { formatDayMonth, formatIsoDate, formatPattern } from '@/utils/dates';
import { getDoseInstant, getDoses, getRecentDates } from '@/utils/doses';

import { DoseChips } from './DoseChips';

const DAY_COLUMN_WIDTH = 42;

export function DoseHistory(props: { medication: MedicationRecord; now: Date }): ReactElement {
  const { medication, now } = props;
  const { t } = useTranslation('health');
  const language = useLanguage();
  const doseLogs = useHealthRecords('dose_log');
  const today = formatIsoDate(now);
  const days = getRecentDates(today)
    .reverse()
    .map((date) => ({ date, doses: getDoses(medication, doseLogs, date) }))
    .filter(({ doses }) => doses.length > 0);
  const dueDoses = days
    .flatMap(({ doses }) => doses)
    .filter((dose) => dose.status !== null || getDoseInstant(dose) <= now);
  const takenCount = dueDoses.filter(({ status }) => status === 'taken').length;

  return (
    <>
      <Row wrap align="baseline" justify="space-between">
        <SectionHeader title={t('detail.history')} />
        {dueDoses.length > 0 && (
          <Text variant="metadata" color="muted">
            {t('detail.takenCount', { takenCount, dueCount: dueDoses.length })}
          </Text>
        )}
      </Row>
      {days.length === 0 ? (
        <Card>
          <EmptyState
            compact
            icon="calendar-outline"
            title={t('detail.noHistoryTitle')}
            message={t('detail.noHistoryMessage')}
          />
        </Card>
      ) : (
        <ListGroup>
          {days.map(({ date, doses }) => (
            <Row key={date} gap="sm" style={styles.day}>
              <Stack gap={0} style={styles.date}>
                <Text variant="metadataStrong">
                  {date === today ? t('today') : formatPattern(date, 'EEE', language)}
                </Text>
                <Text variant="caption" color="muted">
                  {formatDayMonth(date, language)}
                </Text>
              </Stack>
              <DoseChips doses={doses} now={now} />
            </Row>
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: spacing.xs },
  date: { minWidth: DAY_COLUMN_WIDTH },
});
