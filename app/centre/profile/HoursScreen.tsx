import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText, Notice } from '@/components/ui';
import { showToast } from '@/context/toast';
import { useLanguage } from '@/hooks/useLanguage';
import { useUpdateHours } from '@/hooks/useOwnCentre';
import { findHoursProblem, formatWeekday, WEEKDAYS, type WeeklyHours } from '@/utils/openingHours';

import { DayHoursCard } from './DayHoursCard';
import { CentreLoader, EditorForm } from './EditorLayout';

const MONDAY = '1';

export function HoursScreen() {
  const { t } = useTranslation('centreEditor');
  return (
    <CentreLoader title={t('hours.title')}>
      {(centre) => <HoursForm savedHours={centre.hours} />}
    </CentreLoader>
  );
}

function HoursForm({ savedHours }: { savedHours: WeeklyHours }) {
  const { t } = useTranslation('centreEditor');
  const language = useLanguage();
  const save = useUpdateHours();
  const [editedHours, setHours] = useState<WeeklyHours | null>(null);
  const hours = editedHours ?? savedHours;

  function copyMondayToWeekdays() {
    const monday = hours[MONDAY];
    setHours({ ...hours, 2: monday, 3: monday, 4: monday, 5: monday });
  }

  function submit() {
    const invalidDay = WEEKDAYS.find((weekday) => findHoursProblem(hours, weekday));
    if (!invalidDay) return save.mutate(hours);
    // The day's own error may be scrolled out of view.
    showToast(t('hours.invalid', { day: formatWeekday(invalidDay, language) }), { tone: 'error' });
  }

  return (
    <EditorForm title={t('hours.title')} isDirty={editedHours !== null} save={save} onSave={submit}>
      {WEEKDAYS.every((weekday) => !hours[weekday]?.length) && (
        <Notice tone="warning" message={t('hours.allClosed')} />
      )}
      {WEEKDAYS.map((weekday) => (
        <DayHoursCard
          key={weekday}
          day={formatWeekday(weekday, language)}
          intervals={hours[weekday] ?? []}
          problem={findHoursProblem(hours, weekday)}
          onChange={(intervals) => setHours({ ...hours, [weekday]: intervals })}
          onCopyToWeekdays={weekday === MONDAY ? copyMondayToWeekdays : undefined}
        />
      ))}
      <IconText icon="information-circle-outline" text={t('keepsBookings')} />
    </EditorForm>
  );
}
