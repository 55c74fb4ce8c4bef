import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/device/DateTimeField';
import { ConfirmSheet } from '@/components/ui';
import { MAX_CLOSED_DATE_COUNT } from '@/constants/centres';
import { useUpdateClosedDates } from '@/hooks/useOwnCentre';
import type { ManagedCentre } from '@/types/generated';
import { formatIsoDate } from '@/utils/dates';

export function ClosedDatesSheet({
  centre,
  onClose,
}: {
  centre: ManagedCentre;
  onClose: () => void;
}) {
  const { t } = useTranslation('centreEditor');
  const save = useUpdateClosedDates();
  const [first, setFirst] = useState(centre.today);
  const [chosenLast, setLast] = useState(centre.today);
  const last = chosenLast < first ? first : chosenLast;
  const addedDates = eachDayOfInterval({ start: parseISO(first), end: parseISO(last) });
  const closedDates = [...new Set([...centre.closedDates, ...addedDates.map(formatIsoDate)])];
  const isOverLimit = closedDates.length > MAX_CLOSED_DATE_COUNT;

  return (
    <ConfirmSheet
      visible
      title={t('closedDates.add')}
      message={t('keepsBookings')}
      confirmLabel={t('add')}
      confirmDisabled={isOverLimit}
      loading={save.isPending}
      error={save.error}
      onConfirm={() => save.mutate(closedDates, { onSuccess: onClose })}
      onClose={onClose}
    >
      <DateTimeField
        mode="date"
        label={t('closedDates.first')}
        value={first}
        minimumDate={centre.today}
        onChange={setFirst}
      />
      <DateTimeField
        mode="date"
        label={t('closedDates.last')}
        value={last}
        minimumDate={first}
        error={isOverLimit ? t('closedDates.tooMany', { count: MAX_CLOSED_DATE_COUNT }) : undefined}
        onChange={setLast}
      />
    </ConfirmSheet>
  );
}
