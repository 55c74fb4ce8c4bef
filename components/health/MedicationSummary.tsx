import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, Stack, Text } from '@/components/ui';
import type { Tone } from '@/constants/palette';
import { useLanguage } from '@/hooks/useLanguage';
import type { MedicationRecord } from '@/types/generated';
import type { Language } from '@/types/i18n';
import { formatDayMonth } from '@/utils/dates';
import { hasEnded } from '@/utils/doses';

const TILE_TONES: Tone[] = ['violet', 'rose', 'teal', 'accent'];

function formatSchedule(
  medication: MedicationRecord,
  today: string,
  t: TFunction<'health'>,
  language: Language,
): string {
  const { active, startDate, endDate } = medication;
  const date = endDate === null ? '' : formatDayMonth(endDate, language);
  if (hasEnded(medication, today)) return t('medications.ended', { date });
  if (!active) return t('medications.paused');
  if (startDate > today)
    return t('medications.from', { date: formatDayMonth(startDate, language) });
  return date ? t('medications.until', { date }) : t('medications.everyDay');
}

interface MedicationSummaryProps {
  medication: MedicationRecord;
  today: string;
}

export function MedicationSummary({ medication, today }: MedicationSummaryProps): ReactElement {
  const { t } = useTranslation('health');
  const schedule = formatSchedule(medication, today, t, useLanguage());
  const isCurrent = medication.active && !hasEnded(medication, today);
  // The initial gives a medication the same colour on every phone.
  const tone = isCurrent
    ? TILE_TONES[medication.name.charCodeAt(0) % TILE_TONES.length]
    : 'neutral';
  return (
    <Row>
      <IconTile icon={{ community: 'pill' }} tone={tone} />
      <Stack fill gap={0}>
        <Text variant="cardTitle">{medication.name}</Text>
        <Text variant="metadata" color="muted">
          {medication.dose ? `${medication.dose} · ${schedule}` : schedule}
        </Text>
      </Stack>
    </Row>
  );
}
