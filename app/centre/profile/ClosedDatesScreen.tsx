import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListGroup, ListRow } from '@/components/ui';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useLanguage } from '@/hooks/useLanguage';
import { useOwnCentre, useUpdateClosedDates } from '@/hooks/useOwnCentre';
import { type DateRange, formatDateRange, groupConsecutiveDates } from '@/utils/openingHours';

import { ClosedDatesSheet } from './ClosedDatesSheet';
import { EditorList } from './EditorLayout';

export function ClosedDatesScreen() {
  const { t } = useTranslation('centreEditor');
  const language = useLanguage();
  const { data: centre } = useOwnCentre();
  const save = useUpdateClosedDates();
  const onError = useErrorToast();
  const [isAdding, setIsAdding] = useState(false);
  const closedDates = centre?.closedDates ?? [];

  function reopenRange({ first, last }: DateRange) {
    save.mutate(
      closedDates.filter((date) => date < first || date > last),
      { onError },
    );
  }

  return (
    <EditorList
      title={t('closedDates.title')}
      addAction={{ label: t('closedDates.add'), onPress: () => setIsAdding(true) }}
    >
      {closedDates.length > 0 ? (
        <ListGroup>
          {groupConsecutiveDates(closedDates).map((range) => (
            <ListRow
              key={range.first}
              title={formatDateRange(range, language)}
              trailing={
                <Button
                  variant="tonal"
                  size="small"
                  label={t('closedDates.reopen')}
                  accessibilityLabel={t('closedDates.reopenLabel', {
                    dates: formatDateRange(range, language),
                  })}
                  disabled={save.isPending}
                  onPress={() => reopenRange(range)}
                />
              }
            />
          ))}
        </ListGroup>
      ) : (
        <EmptyState
          icon="calendar-clear-outline"
          title={t('closedDates.emptyTitle')}
          message={t('closedDates.emptyMessage')}
        />
      )}
      {centre && isAdding && (
        <ClosedDatesSheet centre={centre} onClose={() => setIsAdding(false)} />
      )}
    </EditorList>
  );
}
