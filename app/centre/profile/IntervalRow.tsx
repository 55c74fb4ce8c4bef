import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, IconButton, IconText, Row, Stack, Text } from '@/components/ui';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import type { OpeningInterval } from '@/types/generated';
import { formatInterval } from '@/utils/openingHours';

interface IntervalRowProps {
  day: string;
  interval: OpeningInterval;
  onChange: (interval: OpeningInterval) => void;
  onRemove: () => void;
}

export function IntervalRow({ day, interval, onChange, onRemove }: IntervalRowProps) {
  const { t } = useTranslation('centreEditor');
  const { DateTimePicker } = useDeviceServices();
  const [editedBound, setEditedBound] = useState<keyof OpeningInterval | null>(null);
  const labels = { open: t('hours.opens', { day }), close: t('hours.closes', { day }) };

  function renderBound(bound: keyof OpeningInterval) {
    return (
      <Chip
        label={interval[bound]}
        accessibilityLabel={`${labels[bound]}: ${interval[bound]}`}
        trailingIcon="chevron-down"
        onPress={() => setEditedBound(bound)}
      />
    );
  }

  return (
    <Stack gap="xs">
      <Row gap="sm">
        <Row fill wrap gap="sm">
          {renderBound('open')}
          <Text color="muted">–</Text>
          {renderBound('close')}
        </Row>
        <IconButton
          icon="close"
          color="muted"
          label={t('hours.removeInterval', { day, interval: formatInterval(interval) })}
          onPress={onRemove}
        />
      </Row>
      {interval.close < interval.open && <IconText icon="moon-outline" text={t('hours.nextDay')} />}
      {editedBound && (
        // A picker has no 24:00, so midnight is converted in both directions.
        <DateTimePicker
          mode="time"
          title={labels[editedBound]}
          value={interval[editedBound].replace('24:00', '00:00')}
          onDismiss={() => setEditedBound(null)}
          onConfirm={(time) => {
            const closesAtMidnight = editedBound === 'close' && time === '00:00';
            setEditedBound(null);
            onChange({ ...interval, [editedBound]: closesAtMidnight ? '24:00' : time });
          }}
        />
      )}
    </Stack>
  );
}
